import { createMemoryStorage } from '@dayfern/test/support/testRuntime';
import { Buffer } from 'node:buffer';
import { expect, test, vi } from 'vitest';
import { createTextStorage } from './textStorage';

const ANDROID_ROW_BYTES = 2_000_000;
const IOS_MANIFEST_VALUE_LENGTH = 1024;
const LONG_TEXT = '蕨'.repeat(1_500_000);

async function setUpStorage(text) {
  const storage = createMemoryStorage();
  await createTextStorage(storage).writeText('key', text);
  return storage;
}

async function readText(textStorage) {
  return (await textStorage.readTexts(['key']))[0].trimEnd();
}

test('pads a short text, so that iOS keeps it out of the manifest', async () => {
  const { values } = await setUpStorage('short');

  expect(values.get('dayfern/key').length).toBeGreaterThan(IOS_MANIFEST_VALUE_LENGTH);
});

test('splits a long text into values that Android can read', async () => {
  const storage = await setUpStorage(LONG_TEXT);

  const byteCounts = [...storage.values.values()].map((value) => Buffer.byteLength(value));
  expect(Math.max(...byteCounts)).toBeLessThan(ANDROID_ROW_BYTES);
  expect(await readText(createTextStorage(storage))).toBe(LONG_TEXT);
});

test('never splits a surrogate pair', async () => {
  const { values } = await setUpStorage(`a${'🌿'.repeat(400_000)}`);

  expect([...values.values()].map((value) => value.isWellFormed())).toEqual([true, true, true]);
});

test('keeps the previous long text when a write stops between two parts', async () => {
  const storage = await setUpStorage(LONG_TEXT);
  const { setItem } = storage;
  vi.spyOn(storage, 'setItem')
    .mockImplementationOnce(setItem)
    .mockRejectedValue(new Error('Killed'));

  await expect(createTextStorage(storage).writeText('key', `new ${LONG_TEXT}`)).rejects.toThrow(
    'Killed',
  );
  expect(await readText(createTextStorage(storage))).toBe(LONG_TEXT);
});

test('removes the parts when a long text becomes short', async () => {
  const storage = await setUpStorage(LONG_TEXT);
  const textStorage = createTextStorage(storage);
  await readText(textStorage);
  await textStorage.writeText('key', 'short');

  expect([...storage.values.keys()]).toEqual(['dayfern/key']);
});

test('removes the parts with their text', async () => {
  const storage = await setUpStorage(LONG_TEXT);
  await createTextStorage(storage).removeTexts(['key']);

  expect(storage.values.size).toBe(0);
});
