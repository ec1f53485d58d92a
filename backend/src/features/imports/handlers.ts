// The endpoints of imports.
import { implement } from '../../http/route.ts';

export const importHandlers = implement({}, {});
