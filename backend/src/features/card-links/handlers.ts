// The endpoints of card links.
import { implement } from '../../http/route.ts';

export const cardLinkHandlers = implement({}, {});
