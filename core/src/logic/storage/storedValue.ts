const FORMAT_VERSION = 1;

/** Every format, present or future, starts with this header. */
const HEADER_PATTERN = /^\{"format":(\d+),/;

/** Returns null for a row that is not a valid item. */
export type RowDecoder<Item> = (row: unknown) => Item | null;

export type DecodedRows<Item> = { items: Item[]; isDamaged: boolean };

/** Returns undefined for malformed `text`. */
function tryParseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function hasNewerFormat(text: string): boolean {
  return Number(HEADER_PATTERN.exec(text)?.[1]) > FORMAT_VERSION;
}

export function encodeValue(value: unknown): string {
  return JSON.stringify({ format: FORMAT_VERSION, value });
}

export function decodeValue(text: string): { value: unknown; isDamaged: boolean } {
  const envelope = tryParseJson(text);
  return typeof envelope === 'object' && envelope !== null && 'value' in envelope
    ? { value: envelope.value, isDamaged: false }
    : { value: undefined, isDamaged: true };
}

/** The same JSON as `encodeValue(rows)`, with one row per line so that damage stays local. */
export function encodeRows(rows: readonly unknown[]): string {
  const lines = rows.map((row) => JSON.stringify(row)).join(',\n');
  return `{"format":${FORMAT_VERSION},"value":[\n${lines}\n]}`;
}

/** When `text` is damaged, `items` holds every row that is still readable. */
export function decodeRows<Item>(text: string, decodeRow: RowDecoder<Item>): DecodedRows<Item> {
  const { value } = decodeValue(text);
  const isWellFormed = Array.isArray(value);
  const rows: unknown[] = isWellFormed
    ? value
    : text.split('\n').map((line) => tryParseJson(line.replace(/,\s*$/, '')));
  const items = rows.map(decodeRow).filter((item) => item !== null);
  return { items, isDamaged: !isWellFormed || items.length < rows.length };
}
