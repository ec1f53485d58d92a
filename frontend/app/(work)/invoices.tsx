import { InvoicesScreen } from '@/src/features/billing/invoices/invoices-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(InvoicesScreen);
