// The endpoints of customer prices.
import { implement } from '../../http/route.ts';

export const customerPriceHandlers = implement({}, {});
