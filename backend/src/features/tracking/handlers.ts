// The endpoints of tracking.
import { implement } from '../../http/route.ts';

export const trackingHandlers = implement({}, {});
