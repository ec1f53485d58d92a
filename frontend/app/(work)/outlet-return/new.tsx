import { NewOutletReturnScreen } from '@/src/features/field/outlet-returns/new-outlet-return-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(NewOutletReturnScreen);
