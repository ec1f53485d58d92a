import { NewReturnScreen } from '@/src/features/store/returns/new-return-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(NewReturnScreen);
