// The endpoints of audit.
import { implement } from '../../http/route.ts';

export const auditHandlers = implement({}, {});
