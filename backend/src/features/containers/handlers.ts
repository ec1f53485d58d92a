// The endpoints of containers.
import { implement } from '../../http/route.ts';

export const containerHandlers = implement({}, {});
