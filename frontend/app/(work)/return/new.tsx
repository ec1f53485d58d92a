import { NewReturnScreen } from '@/src/features/returns/new-return-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(NewReturnScreen);
