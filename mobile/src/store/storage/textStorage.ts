import { hashText } from '@dayfern/core/logic/storage/hashText';
import type { KeyValueStorage } from '@dayfern/core/ports/keyValueStorage';

/** Texts of any length under the app's key prefix. A write to one key is atomic. */
export interface TextStorage {
  readTexts(keys: readonly string[]): Promise<(string | null)[]>;
  writeText(key: string, text: string): Promise<void>;
  removeTexts(keys: readonly string[]): Promise<void>;
  listKeys(): Promise<string[]>;
}

const KEY_PREFIX = 'dayfern/';
const PART_SEPARATOR = '#';
const PART_LIST_PREFIX = 'parts:';

/**
 * iOS keeps values of up to 1,024 characters in one shared manifest. When a value shrinks into
 * that range, it deletes the value's file before it saves the manifest, and a kill loses the value.
 */
const MIN_VALUE_LENGTH = 1025;

/** Android cannot read a row over 2 MB. A UTF-16 code unit takes at most 3 bytes in UTF-8. */
const MAX_VALUE_LENGTH = 600_000;

function splitText(text: string): string[] {
  const parts: string[] = [];
  let startIndex = 0;
  while (startIndex < text.length) {
    const maxEndIndex = startIndex + MAX_VALUE_LENGTH;
    const splitsSurrogatePair = (text.codePointAt(maxEndIndex - 1) ?? 0) > 0xffff;
    const endIndex = splitsSurrogatePair ? maxEndIndex - 1 : maxEndIndex;
    parts.push(text.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return parts;
}

/** The key of the text that `storageKey` holds, or holds a part of. */
function toTextKey(storageKey: string): string {
  const separatorIndex = storageKey.indexOf(PART_SEPARATOR);
  return storageKey.slice(KEY_PREFIX.length, separatorIndex < 0 ? undefined : separatorIndex);
}

export function createTextStorage(storage: KeyValueStorage): TextStorage {
  const splitKeys = new Set<string>();

  function writePadded(storageKey: string, text: string): Promise<void> {
    return storage.setItem(storageKey, text.padEnd(MIN_VALUE_LENGTH));
  }

  async function listStorageKeys(prefix: string): Promise<string[]> {
    return (await storage.getAllKeys()).filter((storageKey) => storageKey.startsWith(prefix));
  }

  async function readParts(key: string, partList: string): Promise<string> {
    splitKeys.add(key);
    const partKeys = partList.slice(PART_LIST_PREFIX.length).trimEnd().split('\n');
    return (await storage.multiGet(partKeys)).map(([, part]) => part ?? '').join('');
  }

  /** Parts go under new keys and the list of them goes last, so a kill leaves the old text. */
  async function writeParts(key: string, text: string): Promise<string[]> {
    splitKeys.add(key);
    const partKeyPrefix = `${KEY_PREFIX}${key}${PART_SEPARATOR}${hashText(text)}.`;
    const partKeys: string[] = [];
    for (const part of splitText(text)) {
      const partKey = partKeyPrefix + partKeys.length;
      await writePadded(partKey, part);
      partKeys.push(partKey);
    }
    await writePadded(KEY_PREFIX + key, PART_LIST_PREFIX + partKeys.join('\n'));
    return partKeys;
  }

  async function removeStaleParts(key: string, currentPartKeys: string[]): Promise<void> {
    const partKeys = await listStorageKeys(KEY_PREFIX + key + PART_SEPARATOR);
    await removeStorageKeys(partKeys.filter((partKey) => !currentPartKeys.includes(partKey)));
  }

  async function removeStorageKeys(storageKeys: string[]): Promise<void> {
    // Android rejects an empty list of keys.
    if (storageKeys.length > 0) await storage.multiRemove(storageKeys);
  }

  return {
    async readTexts(keys) {
      if (keys.length === 0) return [];
      const entries = await storage.multiGet(keys.map((key) => KEY_PREFIX + key));
      return Promise.all(
        entries.map(([storageKey, text]) =>
          text?.startsWith(PART_LIST_PREFIX) ? readParts(toTextKey(storageKey), text) : text,
        ),
      );
    },
    async writeText(key, text) {
      if (text.length > MAX_VALUE_LENGTH) return removeStaleParts(key, await writeParts(key, text));
      await writePadded(KEY_PREFIX + key, text);
      if (splitKeys.delete(key)) await removeStaleParts(key, []);
    },
    async removeTexts(keys) {
      const removedKeys = new Set(keys);
      const storageKeys = await listStorageKeys(KEY_PREFIX);
      await removeStorageKeys(
        storageKeys.filter((storageKey) => removedKeys.has(toTextKey(storageKey))),
      );
    },
    listKeys: async () => (await listStorageKeys(KEY_PREFIX)).map(toTextKey),
  };
}
