// Passkeys by react-native-passkey.
import { Passkey, type PasskeyError } from 'react-native-passkey';
import type { Passkeys } from '../passkeys';

function nullIfCancelled(fault: PasskeyError): null {
  if (fault.error === 'UserCancelled') return null;
  throw new Error(fault.message);
}

export const passkeys: Passkeys = {
  supported: Passkey.isSupported(),
  create: (options) => Passkey.create(options).catch(nullIfCancelled),
  get: (options) => Passkey.get(options).catch(nullIfCancelled),
};
