import { TrailScreen } from '@/src/features/field/tracking/trail-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(TrailScreen);
