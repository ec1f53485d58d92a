// The endpoints of passkeys.
import { implement } from '../../http/route.ts';

export const passkeyHandlers = implement({}, {});
