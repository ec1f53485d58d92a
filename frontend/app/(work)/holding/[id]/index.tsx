import { HoldingScreen } from '@/src/features/field/containers/holding-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(HoldingScreen);
