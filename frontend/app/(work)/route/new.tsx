import { NewRouteScreen } from '@/src/features/field/routes/route-form-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(NewRouteScreen);
