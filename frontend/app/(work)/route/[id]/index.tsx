import { RouteScreen } from '@/src/features/routes/route-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(RouteScreen);
