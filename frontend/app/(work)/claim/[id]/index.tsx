import { ClaimScreen } from '@/src/features/buying/claims/claim-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(ClaimScreen);
