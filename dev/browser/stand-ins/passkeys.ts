// The browser's own passkeys.
import type { Passkeys } from '@/src/device/passkeys';

export const passkeys: Passkeys = {};
