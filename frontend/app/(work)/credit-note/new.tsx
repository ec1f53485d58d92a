import { NewCreditNoteScreen } from '@/src/features/billing/credit-notes/new-credit-note-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(NewCreditNoteScreen);
