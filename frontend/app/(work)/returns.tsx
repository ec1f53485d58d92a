import { ReturnsScreen } from '@/src/features/store/returns/returns-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(ReturnsScreen);
