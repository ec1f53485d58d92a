// The endpoints of standing orders.
import { implement } from '../../http/route.ts';

export const standingOrderHandlers = implement({}, {});
