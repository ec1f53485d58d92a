import { TrailScreen } from '@/src/features/tracking/trail-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(TrailScreen);
