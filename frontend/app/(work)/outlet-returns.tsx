import { OutletReturnsScreen } from '@/src/features/field/outlet-returns/outlet-returns-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(OutletReturnsScreen);
