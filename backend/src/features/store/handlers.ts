// The endpoints of store.
import { implement } from '../../http/route.ts';

export const storeHandlers = implement({}, {});
