import { LoadSheetScreen } from '@/src/features/field/deliveries/load-sheet-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(LoadSheetScreen);
