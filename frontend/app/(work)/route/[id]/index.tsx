import { RouteScreen } from '@/src/features/field/routes/route-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(RouteScreen);
