// The endpoints of documents.
import { implement } from '../../http/route.ts';

export const documentHandlers = implement({}, {});
