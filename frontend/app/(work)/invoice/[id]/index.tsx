import { InvoiceScreen } from '@/src/features/billing/invoices/invoice-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(InvoiceScreen);
