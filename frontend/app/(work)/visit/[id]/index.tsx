import { VisitScreen } from '@/src/features/field/my-day/visit-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(VisitScreen);
