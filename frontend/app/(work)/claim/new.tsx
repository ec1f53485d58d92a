import { ClaimFormScreen } from '@/src/features/buying/claims/claim-form-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(ClaimFormScreen);
