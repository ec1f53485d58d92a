import { NewInvoiceScreen } from '@/src/features/billing/invoices/new-invoice-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(NewInvoiceScreen);
