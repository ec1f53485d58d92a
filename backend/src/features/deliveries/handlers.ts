// The endpoints of deliveries.
import { implement } from '../../http/route.ts';

export const deliveryHandlers = implement({}, {});
