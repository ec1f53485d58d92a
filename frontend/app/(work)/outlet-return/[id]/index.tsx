import { OutletReturnScreen } from '@/src/features/field/outlet-returns/outlet-return-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(OutletReturnScreen);
