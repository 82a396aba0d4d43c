import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';
import type { ReactNativeAsyncStorage } from 'firebase/auth';

// A notification action can start the app while the device is locked. A phone that is restored
// from a backup must not share the session of the original.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

// The iOS keychain outlives an uninstall. AsyncStorage does not, so a credential without a
// marker there belongs to a previous installation, and a new guest must not inherit it.
const MARKER_KEY_PREFIX = 'secureStore/';

/** SecureStore accepts only `[\w.-]` in keys, and Firebase's keys contain colons and brackets. */
function encodeKey(key: string): string {
  return key.replace(/[^\w-]/g, (character) => `.${character.charCodeAt(0)}.`);
}

export const secureAuthStorage: ReactNativeAsyncStorage = {
  async getItem(key) {
    const marker = await AsyncStorage.getItem(MARKER_KEY_PREFIX + key);
    return marker === null ? null : getItemAsync(encodeKey(key), OPTIONS);
  },
  async setItem(key, value) {
    await setItemAsync(encodeKey(key), value, OPTIONS);
    await AsyncStorage.setItem(MARKER_KEY_PREFIX + key, 'true');
  },
  removeItem: (key) => deleteItemAsync(encodeKey(key), OPTIONS),
};
