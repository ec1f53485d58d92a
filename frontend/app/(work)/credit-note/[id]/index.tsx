import { CreditNoteScreen } from '@/src/features/credit-notes/credit-note-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(CreditNoteScreen);
