// The endpoints of stock.
import { implement } from '../../http/route.ts';

export const stockHandlers = implement({}, {});
