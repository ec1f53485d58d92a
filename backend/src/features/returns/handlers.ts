// The endpoints of returns.
import { implement } from '../../http/route.ts';

export const returnHandlers = implement({}, {});
