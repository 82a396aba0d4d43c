import { AFTER_FIRST_UNLOCK, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { ReactNativeAsyncStorage } from 'firebase/auth';

// A notification action can start the app while the device is locked.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK };

/** SecureStore accepts only `[\w.-]` in keys, and Firebase's keys contain colons and brackets. */
function encodeKey(key: string): string {
  return key.replace(/[^\w-]/g, (character) => `.${character.charCodeAt(0)}.`);
}

export const secureAuthStorage: ReactNativeAsyncStorage = {
  getItem: (key) => getItemAsync(encodeKey(key), OPTIONS),
  setItem: (key, value) => setItemAsync(encodeKey(key), value, OPTIONS),
  removeItem: (key) => deleteItemAsync(encodeKey(key), OPTIONS),
};
