import { ChoicesFormScreen } from '@/src/features/store/choices/choices-form-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(ChoicesFormScreen);
