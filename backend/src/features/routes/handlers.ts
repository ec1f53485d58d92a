// The endpoints of routes.
import { implement } from '../../http/route.ts';

export const routeHandlers = implement({}, {});
