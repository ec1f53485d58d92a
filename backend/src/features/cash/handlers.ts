// The endpoints of cash.
import { implement } from '../../http/route.ts';

export const cashHandlers = implement({}, {});
