import { CreditNoteScreen } from '@/src/features/billing/credit-notes/credit-note-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(CreditNoteScreen);
