import { SchemeFormScreen } from '@/src/features/selling/schemes/scheme-form-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(SchemeFormScreen);
