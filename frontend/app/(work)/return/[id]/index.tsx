import { ReturnScreen } from '@/src/features/store/returns/return-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(ReturnScreen);
