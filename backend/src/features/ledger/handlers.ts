// The endpoints of ledger.
import { implement } from '../../http/route.ts';

export const ledgerHandlers = implement({}, {});
