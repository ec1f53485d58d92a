// The session token, in the keychain or keystore.
import * as SecureStore from 'expo-secure-store';
import type { TokenStore } from '../token-store';

const KEY = 'pedhi.token';
// Readable with the screen locked, when location pings are sent.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore: TokenStore = {
  read: () => SecureStore.getItemAsync(KEY, OPTIONS),
  write: (token) => SecureStore.setItemAsync(KEY, token, OPTIONS),
  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
