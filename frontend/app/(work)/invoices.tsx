import { InvoicesScreen } from '@/src/features/invoices/invoices-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(InvoicesScreen);
