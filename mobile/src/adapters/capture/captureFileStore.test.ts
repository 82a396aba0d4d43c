import { Paths } from 'expo-file-system';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createCaptureFileStore } from './captureFileStore';

// As in expo-file-system, deleting or listing a missing entry throws, and so does creating an
// existing directory without `idempotent`.
vi.mock('expo-file-system', () => {
  class Entry {
    constructor(...segments) {
      this.uri = path.join(...segments.map((segment) => segment.uri ?? segment));
      this.name = path.basename(this.uri);
    }
    get exists() {
      return fs.existsSync(this.uri);
    }
    create = (options) => fs.mkdirSync(this.uri, { recursive: options?.idempotent ?? false });
    list = () => fs.readdirSync(this.uri).map((name) => new Entry(this, name));
    move = (destination) => fs.promises.rename(this.uri, destination.uri);
    base64 = () => fs.promises.readFile(this.uri, 'base64');
    delete = () => fs.rmSync(this.uri);
  }
  return { File: Entry, Directory: Entry, Paths: {} };
});

const store = createCaptureFileStore();
let rootDirectory;

beforeEach(() => {
  rootDirectory = fs.mkdtempSync(path.join(tmpdir(), 'dayfern-captures-'));
  Paths.document = path.join(rootDirectory, 'container');
  fs.mkdirSync(Paths.document);
});

afterEach(() => fs.rmSync(rootDirectory, { recursive: true }));

function writeTemporaryFile() {
  const temporaryUri = path.join(rootDirectory, 'recording.m4a');
  fs.writeFileSync(temporaryUri, 'audio');
  return temporaryUri;
}

test('the store is empty before the first file', async () => {
  expect(await store.listFileNames()).toEqual([]);
});

test('storeFile moves each temporary file into the store', async () => {
  await store.storeFile(writeTemporaryFile(), 'a.m4a');
  await store.storeFile(writeTemporaryFile(), 'b.m4a');
  expect(await store.listFileNames()).toEqual(['a.m4a', 'b.m4a']);
  expect(fs.readdirSync(rootDirectory)).toEqual(['container']);
});

test('a file is readable after an app update moves the container', async () => {
  await store.storeFile(writeTemporaryFile(), 'a.m4a');
  const movedDirectory = path.join(rootDirectory, 'moved-container');
  fs.renameSync(Paths.document, movedDirectory);
  Paths.document = movedDirectory;
  expect(await store.readBase64('a.m4a')).toBe(btoa('audio'));
});

test('deleteFile is idempotent', async () => {
  await store.storeFile(writeTemporaryFile(), 'a.m4a');
  await store.deleteFile('a.m4a');
  await store.deleteFile('a.m4a');
  expect(await store.listFileNames()).toEqual([]);
});
