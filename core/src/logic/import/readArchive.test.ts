import { IMPORT_OPTIONS } from '@dayfern/test/support/importFiles';
import { strToU8, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { runJob } from './job';
import { readImportBytes } from './readImport';

const PROJECT = strToU8('TYPE,CONTENT\ntask,Alpha');

function importArchive(bytes) {
  return runJob(readImportBytes('Todoist backup.zip', bytes, IMPORT_OPTIONS));
}

function expectRefusal(bytes, code) {
  expect(() => importArchive(bytes)).toThrow(expect.objectContaining({ code }));
}

test('each CSV file becomes a list', () => {
  const { lists, tasks } = importArchive(
    zipSync({ 'Home [1].csv': PROJECT, 'Café [2].csv': PROJECT }),
  );
  expect(lists).toMatchObject([{ name: 'Home' }, { name: 'Café' }]);
  expect(tasks.map((task) => task.listId)).toEqual(lists.map((list) => list.id));
});

test('other files are named, except those that macOS adds', () => {
  const otherText = strToU8('Name,Email');
  const entries = {
    'Home.csv': PROJECT,
    'people.csv': otherText,
    'photo.jpg': otherText,
    '__MACOSX/._Home.csv': otherText,
  };
  expect(importArchive(zipSync(entries)).skipped).toEqual([
    { reason: 'unreadableFile', name: 'people.csv' },
    { reason: 'unreadableFile', name: 'photo.jpg' },
  ]);
});

test('an archive without a project is refused', () => {
  expectRefusal(zipSync({ 'photo.jpg': PROJECT }), 'unknownArchive');
});

test('a truncated archive is refused', () => {
  expectRefusal(zipSync({ 'Home.csv': PROJECT }).slice(0, 40), 'damagedArchive');
});

test('an archive that declares over 100 MB is refused without being unpacked', () => {
  const UNPACKED_SIZE_OFFSET = 24;
  const bytes = Buffer.from(zipSync({ 'Home.csv': PROJECT }, { level: 0 }));
  bytes.writeUInt32LE(100_000_001, bytes.indexOf('PK\x01\x02') + UNPACKED_SIZE_OFFSET);
  expectRefusal(bytes, 'fileTooLarge');
});
