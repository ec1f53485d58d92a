// The endpoints of invoices.
import { implement } from '../../http/route.ts';

export const invoiceHandlers = implement({}, {});
