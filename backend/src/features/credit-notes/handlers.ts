// The endpoints of credit notes.
import { implement } from '../../http/route.ts';

export const creditNoteHandlers = implement({}, {});
