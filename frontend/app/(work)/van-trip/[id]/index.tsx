import { TripScreen } from '@/src/features/field/van-sales/trip-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(TripScreen);
