// The endpoints of payments.
import { implement } from '../../http/route.ts';

export const paymentHandlers = implement({}, {});
