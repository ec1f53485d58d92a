import { AppScreen } from '@/src/features/team/app-shop/app-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(AppScreen);
