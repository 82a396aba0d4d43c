import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { beforeEach, expect, test, vi } from 'vitest';
import { deleteTemporaryFiles } from '../temporaryFiles';
import { createTransferServices } from './createTransferServices';

const contentByUri = vi.hoisted(() => new Map());

vi.mock('expo-document-picker', () => ({ getDocumentAsync: vi.fn() }));
vi.mock('expo-sharing', () => ({ shareAsync: vi.fn() }));
// As in expo-file-system, creating an existing entry throws, and deleting a directory is recursive.
vi.mock('expo-file-system', () => {
  class Entry {
    constructor(parent, name) {
      this.uri = name ? `${parent.uri}/${name}` : parent;
      this.exists = [...contentByUri.keys()].some((uri) => uri.startsWith(this.uri));
      this.size = contentByUri.get(this.uri)?.length ?? 0;
    }
    create() {
      if (contentByUri.has(this.uri)) throw new Error(`${this.uri} already exists`);
      contentByUri.set(this.uri, '');
    }
    delete() {
      for (const uri of contentByUri.keys()) if (uri.startsWith(this.uri)) contentByUri.delete(uri);
    }
    write = (text) => void contentByUri.set(this.uri, text);
    bytes = async () => Buffer.from(contentByUri.get(this.uri));
  }
  return { File: Entry, Directory: Entry, Paths: { cache: { uri: 'file:///cache' } } };
});

const services = createTransferServices();

beforeEach(() => contentByUri.clear());

function pickListFile(copyName = '1234.txt') {
  const uri = `file:///cache/DocumentPicker/${copyName}`;
  getDocumentAsync.mockImplementation(async () => {
    contentByUri.set(uri, 'Alpha');
    return { canceled: false, assets: [{ uri, name: 'list.txt' }] };
  });
  return services.pickFile();
}

test('pickFile gives the original name, the size and the content', async () => {
  const file = await pickListFile();
  expect(file).toMatchObject({ name: 'list.txt', byteCount: 5 });
  expect(String(await file.readBytes())).toBe('Alpha');
});

test("reading a picked file removes the picker's copy", async () => {
  await (await pickListFile()).readBytes();
  expect(contentByUri.size).toBe(0);
});

test('pickFile gives undefined when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await services.pickFile()).toBeUndefined();
});

test('shareJsonFile shares a file that holds the JSON', async () => {
  await services.shareJsonFile('backup.json', '{}');
  const [uri, options] = shareAsync.mock.lastCall;
  expect(contentByUri.get(uri)).toBe('{}');
  expect(options.mimeType).toBe('application/json');
});

test('an export removes the file of the one before', async () => {
  await services.shareJsonFile('first.json', '{}');
  await services.shareJsonFile('second.json', '{}');
  expect([...contentByUri.keys()]).toEqual([
    'file:///cache/exports',
    'file:///cache/exports/second.json',
  ]);
});

test('picking a file removes the unread copy of the one before', async () => {
  await pickListFile('first.txt');
  await pickListFile('second.txt');
  expect([...contentByUri.keys()]).toEqual(['file:///cache/DocumentPicker/second.txt']);
});

test('deleteTemporaryFiles removes exports, picked files and media, and no other file', async () => {
  await services.shareJsonFile('backup.json', '{}');
  await pickListFile();
  contentByUri.set('file:///cache/ImagePicker/photo.jpg', '').set('file:///cache/font.ttf', '');
  deleteTemporaryFiles();
  expect([...contentByUri.keys()]).toEqual(['file:///cache/font.ttf']);
});
