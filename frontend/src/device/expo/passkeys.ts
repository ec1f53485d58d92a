// Passkeys by react-native-passkey.
import type { Passkeys } from '../passkeys';

export const passkeys: Passkeys = {};
