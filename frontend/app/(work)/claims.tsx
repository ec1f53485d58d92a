import { ClaimsScreen } from '@/src/features/buying/claims/claims-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(ClaimsScreen);
