import { NewDebitNoteScreen } from '@/src/features/billing/credit-notes/new-debit-note-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(NewDebitNoteScreen);
