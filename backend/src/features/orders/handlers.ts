// The endpoints of orders.
import { implement } from '../../http/route.ts';

export const orderHandlers = implement({}, {});
