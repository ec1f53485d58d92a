// The endpoints of reports.
import { implement } from '../../http/route.ts';

export const reportHandlers = implement({}, {});
