import { NewInvoiceScreen } from '@/src/features/invoices/new-invoice-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(NewInvoiceScreen);
