// The endpoints of sync.
import { implement } from '../../http/route.ts';

export const syncHandlers = implement({}, {});
