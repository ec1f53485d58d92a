// The endpoints of shipments.
import { implement } from '../../http/route.ts';

export const shipmentHandlers = implement({}, {});
