// The endpoints of home.
import { implement } from '../../http/route.ts';

export const homeHandlers = implement({}, {});
