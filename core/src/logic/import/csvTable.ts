import Papa from 'papaparse';
import { ImportError } from './importResult';
import type { Job } from './job';

/** The getters take a normalized column name and give an empty string for a missing column. */
export type CsvRow = {
  number: number;
  getCell: (column: string) => string;
  /** A keyword or a number in canonical form: "Task." is "task" and "−1" is "-1". */
  getCode: (column: string) => string;
};

export type CsvLayout = { delimiter: string; headerIndex: number; columns: string[] };

type CsvRecord = { cells: string[]; isMalformed: boolean; endOffset: number };

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_INDEX = 30;
const CHUNK_LENGTH = 64 * 1024;

/** "List Name", "LIST_NAME" and " list name " are all "listname". */
function normalizeColumnName(name: string): string {
  return name.toLowerCase().replace(/[^a-z]/g, '');
}

/**
 * Finds the delimiter and the row that give all of `requiredColumns`. Papa Parse's own guess relies
 * on equal row lengths, which a preamble or a title above the header defeats.
 */
export function findCsvLayout(
  text: string,
  requiredColumns: readonly string[],
): CsvLayout | undefined {
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse<string[]>(text.slice(0, CHUNK_LENGTH), {
      delimiter,
      preview: MAX_HEADER_INDEX,
    });
    for (const [headerIndex, cells] of data.entries()) {
      const columns = cells.map(normalizeColumnName);
      if (requiredColumns.every((name) => columns.includes(name)))
        return { delimiter, headerIndex, columns };
    }
  }
  return undefined;
}

/** The complete records in about `length` characters from `offset`. There is at least one. */
function parseChunk(text: string, offset: number, length: number, delimiter: string): CsvRecord[] {
  const records: CsvRecord[] = [];
  Papa.parse<string[]>(text.slice(offset, offset + length), {
    delimiter,
    newline: '\n',
    step: ({ data, errors, meta }) =>
      records.push({
        cells: data,
        isMalformed: errors.length > 0,
        endOffset: offset + meta.cursor,
      }),
  });
  if (offset + length >= text.length) return records;
  return records.length > 1
    ? records.slice(0, -1)
    : parseChunk(text, offset, 2 * length, delimiter);
}

function createRow(number: number, cells: readonly string[], columns: readonly string[]): CsvRow {
  const getCell = (column: string): string => cells[columns.indexOf(column)]?.trim() ?? '';
  const getCode = (column: string): string =>
    getCell(column).normalize('NFKC').toLowerCase().replace('−', '-').replace(/\.$/, '');
  return { number, getCell, getCode };
}

/** The rows below the header, without blank rows and repeated headers. Lines end with LF. */
export function* readCsvRows(
  text: string,
  { delimiter, headerIndex, columns }: CsvLayout,
): Job<CsvRow[]> {
  const rows: CsvRow[] = [];
  let number = 0;
  let offset = 0;
  while (offset < text.length) {
    for (const { cells, isMalformed, endOffset } of parseChunk(
      text,
      offset,
      CHUNK_LENGTH,
      delimiter,
    )) {
      offset = endOffset;
      number += 1;
      if (number <= headerIndex + 1 || cells.every((cell) => cell.trim() === '')) continue;
      if (columns.every((column, index) => column === normalizeColumnName(cells[index] ?? '')))
        continue;
      if (isMalformed || cells.slice(columns.length).some((cell) => cell.trim() !== '')) {
        throw new ImportError(
          'malformedRow',
          `Row ${number} has an unbalanced quote or more cells than the header`,
          number,
        );
      }
      rows.push(createRow(number, cells, columns));
    }
    yield offset / text.length;
  }
  return rows;
}
