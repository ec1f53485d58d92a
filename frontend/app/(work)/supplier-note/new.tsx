import { SupplierCreditNoteFormScreen } from '@/src/features/buying/supplier-notes/credit-note-form-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(SupplierCreditNoteFormScreen);
