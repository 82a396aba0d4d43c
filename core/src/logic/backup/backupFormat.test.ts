import { IMPORT_OPTIONS, importText } from '@dayfern/test/support/importFiles';
import { SAMPLE_RECORDS } from '@dayfern/test/support/sampleRecords';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { buildRecordBatch } from '../../domain/collections';
import { runJob } from '../import/job';
import { writeBackup } from './writeBackup';

// Users keep backups for years. Never edit this file: add one for each new version.
const GOLDEN_TEXT = readFileSync(new URL('golden/version1.json', import.meta.url), 'utf8');
const GOLDEN_BACKUP = JSON.parse(GOLDEN_TEXT);

function importBackup(changes) {
  return importText('backup.json', JSON.stringify({ ...GOLDEN_BACKUP, ...changes }));
}

test('the golden version 1 backup is read whole', () => {
  expect(importText('backup.json', GOLDEN_TEXT).backup).toEqual(
    buildRecordBatch((name) => [SAMPLE_RECORDS[name]]),
  );
});

test('a new backup has the golden format', () => {
  const stored = Object.fromEntries(
    Object.entries(SAMPLE_RECORDS).map(([name, record]) => [name, new Map([[record.id, record]])]),
  );
  expect(JSON.parse(runJob(writeBackup(stored, IMPORT_OPTIONS.now.getTime())))).toEqual(
    GOLDEN_BACKUP,
  );
});

test('a backup is recognized with a byte order mark and a .txt name', () => {
  expect(importText('backup.txt', `\uFEFF${GOLDEN_TEXT}`).tasks).toEqual([SAMPLE_RECORDS.tasks]);
});

test('a damaged record is named, and the others are read', () => {
  const damagedTask = { ...SAMPLE_RECORDS.tasks, title: 'Damaged', dueDate: '2027-02-30' };
  expect(importBackup({ tasks: [damagedTask, null, SAMPLE_RECORDS.tasks] })).toMatchObject({
    tasks: [SAMPLE_RECORDS.tasks],
    skipped: [
      { reason: 'damagedRecord', name: 'Damaged' },
      { reason: 'damagedRecord', name: 'tasks 2' },
    ],
  });
});

test.each([
  ['tasks', { title: '' }],
  ['tasks', { status: 'done', completedAt: null }],
  ['lists', { name: '' }],
  ['memory', { text: '', deleted: false }],
  ['reviews', { id: 'other' }],
  ['settings', { id: 'Companion' }],
])('a record of %s with %j is skipped as damaged', (name, changes) => {
  expect(importBackup({ [name]: [{ ...SAMPLE_RECORDS[name], ...changes }] })).toMatchObject({
    backup: { [name]: [] },
    skipped: [{ reason: 'damagedRecord' }],
  });
});

test.each([
  [{ version: 2 }, 'newerBackup'],
  [{ format: 'other' }, 'unknownJson'],
  [{ tasks: null }, 'damagedBackup'],
])('a backup with %j is refused as %s', (changes, code) => {
  expect(() => importBackup(changes)).toThrow(expect.objectContaining({ code }));
});

test('a truncated backup is refused', () => {
  expect(() => importText('backup.json', GOLDEN_TEXT.slice(0, 500))).toThrow(
    expect.objectContaining({ code: 'damagedBackup' }),
  );
});
