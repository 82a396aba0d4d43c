import { IMPORT_OPTIONS, importText, readImportFixture } from '@dayfern/test/support/importFiles';
import { getPropertyParameters } from '@dayfern/test/support/propertyRuns';
import fc from 'fast-check';
import Papa from 'papaparse';
import * as v from 'valibot';
import { describe, expect, test } from 'vitest';
import { RECORD_SCHEMAS } from '../../domain/recordSchemas';
import { runJob } from './job';
import { readImportBytes } from './readImport';

const ISO_DATE = /^(\d{4})-(\d\d)-(\d\d)(?:T(\d\d:\d\d):00\+0000)?$/;

function mapCells(rows, mapCell) {
  return Papa.unparse(rows.map((cells) => cells.map(mapCell)));
}

function respellDates(replacement) {
  return (rows) => mapCells(rows, (cell) => cell.replace(ISO_DATE, replacement));
}

function toSerialDate(isoDate) {
  return String(Date.parse(isoDate) / 86_400_000 + 25_569);
}

describe.each([
  ['Home.csv', 0],
  ['TickTick.csv', 3],
])('%s', (fileName, headerIndex) => {
  const text = readImportFixture(fileName);
  const { data: rows } = Papa.parse(text, { delimiter: ',' });

  test.each(
    Object.entries({
      'semicolons and CRLF': () => Papa.unparse(rows, { delimiter: ';', newline: '\r\n' }),
      tabs: () => Papa.unparse(rows, { delimiter: '\t' }),
      'a byte order mark': () => `\uFEFF${text}`,
      'blank rows': () => Papa.unparse(rows.flatMap((cells) => [cells.map(() => ''), cells])),
      'a title above the header': () => `My tasks\n\n${text}`,
      'a lower-case header': () =>
        mapCells(rows, (cell, _index, cells) =>
          cells === rows[headerIndex] ? cell.toLowerCase() : cell,
        ),
      'reordered columns': () => Papa.unparse(rows.map((cells) => cells.toReversed())),
      'decomposed accents': () => text.normalize('NFD'),
      'translated booleans': () =>
        text.replaceAll('"true"', 'WAHR').replaceAll('"false"', 'FALSCH'),
      'day-first dates': respellDates('$3/$2/$1 $4'),
      'month-first dates': respellDates('$2/$3/$1 $4'),
      'dotted dates': respellDates('$3.$2.$1 $4'),
      'serial dates': respellDates(toSerialDate),
    }),
  )('imports the same with %s', (_name, saveRows) => {
    expect(importText(fileName, saveRows(rows))).toEqual(importText(fileName, text));
  });

  test('any text in any cell gives only records that can sync', () => {
    const cellArbitrary = fc.oneof(
      fc.string({ unit: 'grapheme', maxLength: 300, size: 'max' }),
      fc.constantFrom(...rows.flat(), '0000-01-01T00:00:00Z', '9999-12-31T23:59:00+0000', '1e99'),
    );
    const rowIndexArbitrary = fc.integer({ min: headerIndex + 1, max: rows.length - 2 });
    const columnIndexArbitrary = fc.nat(rows[headerIndex].length - 1);
    fc.assert(
      fc.property(
        rowIndexArbitrary,
        columnIndexArbitrary,
        cellArbitrary,
        (rowIndex, columnIndex, cell) => {
          const editedRows = rows.with(rowIndex, rows[rowIndex].with(columnIndex, cell));
          const { tasks, lists } = importText(fileName, Papa.unparse(editedRows));
          expect(tasks.filter((task) => !v.is(RECORD_SCHEMAS.tasks, task))).toEqual([]);
          expect(lists.filter((list) => !v.is(RECORD_SCHEMAS.lists, list))).toEqual([]);
        },
      ),
      getPropertyParameters(200),
    );
  });
});

test('multi-line cells survive the chunk boundaries of a large file', () => {
  const rows = Array.from({ length: 300 }, (_, index) => ({
    TYPE: 'task',
    CONTENT: `Task ${index}`,
    DESCRIPTION: `${'One, "two"\n'.repeat(60)}${index}`,
  }));
  const { tasks } = importText('Big.csv', Papa.unparse(rows));
  expect(tasks.map((task) => task.notes)).toEqual(rows.map((row) => row.DESCRIPTION));
});

test('a row longer than one chunk is read', () => {
  const text = `TYPE,CONTENT,DESCRIPTION\ntask,Alpha,"${'x\n'.repeat(100_000)}"\ntask,Beta`;
  expect(importText('Big.csv', text).tasks).toMatchObject([{ title: 'Alpha' }, { title: 'Beta' }]);
});

describe('refused files', () => {
  test.each([
    ['list.txt', ' \n', { code: 'emptyFile' }],
    ['people.csv', 'Name,Email\nKim,kim@example.com', { code: 'unknownColumns' }],
    ['Home.xlsx', 'PK', { code: 'unsupportedType' }],
    ['Home.csv', 'T\0Y\0P\0E\0', { code: 'notUtf8' }],
    ['Home.csv', 'TYPE,CONTENT\ntask,"Alpha\ntask,Beta', { code: 'malformedRow', rowNumber: 2 }],
    [
      'Home.csv',
      'TYPE,CONTENT\ntask,Alpha\ntask,Milk, eggs',
      { code: 'malformedRow', rowNumber: 3 },
    ],
  ])('%s with %j', (fileName, text, expected) => {
    expect(() => importText(fileName, text)).toThrow(expect.objectContaining(expected));
  });

  test('bytes that are not UTF-8', () => {
    const job = readImportBytes('list.txt', Buffer.from('Café', 'latin1'), IMPORT_OPTIONS);
    expect(() => runJob(job)).toThrow(expect.objectContaining({ code: 'notUtf8' }));
  });
});
