import { readImport } from '@dayfern/core/logic/import/readImport';
import { readFileSync } from 'node:fs';

export const IMPORT_OPTIONS = { now: new Date('2027-01-07T09:00:00Z'), timeZone: 'Europe/London' };

export function readImportFixture(fileName) {
  return readFileSync(
    new URL(`../../core/src/logic/import/fixtures/${fileName}`, import.meta.url),
    'utf8',
  );
}

export function importText(fileName, text, options = {}) {
  return readImport(fileName, text, { ...IMPORT_OPTIONS, ...options });
}

export function findTaskByTitle({ tasks }, title) {
  return tasks.find((task) => task.title === title);
}
