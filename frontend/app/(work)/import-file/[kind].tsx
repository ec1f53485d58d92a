import { ImportFileScreen } from '@/src/features/office/imports/import-file-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(ImportFileScreen);
