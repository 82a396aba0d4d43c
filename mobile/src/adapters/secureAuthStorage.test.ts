import { beforeEach, expect, test, vi } from 'vitest';
import { secureAuthStorage } from './secureAuthStorage';

const { keychain, appData } = vi.hoisted(() => ({ keychain: new Map(), appData: new Map() }));

vi.mock('expo-secure-store', () => {
  function validateKey(key) {
    if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore');
    return key;
  }
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 0,
    getItemAsync: async (key) => keychain.get(validateKey(key)) ?? null,
    setItemAsync: async (key, value) => void keychain.set(validateKey(key), value),
    deleteItemAsync: async (key) => void keychain.delete(validateKey(key)),
  };
});
vi.mock('@react-native-async-storage/async-storage', () => ({
  default: {
    getItem: async (key) => appData.get(key) ?? null,
    setItem: async (key, value) => void appData.set(key, value),
  },
}));

const FIREBASE_KEY = 'firebase:authUser:api-key:[DEFAULT]';

beforeEach(async () => {
  keychain.clear();
  appData.clear();
  await secureAuthStorage.setItem(FIREBASE_KEY, 'credential');
});

test('a value is read back under a key with colons and brackets', async () => {
  expect(await secureAuthStorage.getItem(FIREBASE_KEY)).toBe('credential');
});

test('the value is not written to AsyncStorage', () => {
  expect([...appData.values()]).not.toContain('credential');
});

test('removal deletes the value from the keychain', async () => {
  await secureAuthStorage.removeItem(FIREBASE_KEY);
  expect(keychain.size).toBe(0);
});

test('a value from a previous installation is ignored', async () => {
  appData.clear();
  expect(await secureAuthStorage.getItem(FIREBASE_KEY)).toBeNull();
});
