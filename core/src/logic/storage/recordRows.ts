import type { CollectionName, RecordTypes } from '../../domain/collections';
import { MEMORY_SOURCES, type MemoryItem } from '../../domain/memoryItem';
import { REVIEW_KINDS, type Review } from '../../domain/review';
import { TONES, type CompanionSettings } from '../../domain/settings';
import type { Stamp, SyncedRecord } from '../../domain/syncedRecord';
import { LIST_COLORS, type TaskList } from '../../domain/taskList';
import {
  createEnumGuard,
  createNullableGuard,
  createObjectGuard,
  isBoolean,
  isDay,
  isNumber,
  isObject,
  isString,
  isTime,
  type FieldGuards,
} from './fieldGuards';
import type { RowDecoder } from './storedValue';
import { decodeTaskRow, encodeTaskRow } from './taskRow';

type RowCodec<Item> = { encodeRow: (item: Item) => unknown; decodeRow: RowDecoder<Item> };

const isStamp = createObjectGuard<Stamp>({ version: isNumber, updatedAt: isNumber });

const SYNCED_RECORD_GUARDS: FieldGuards<SyncedRecord> = {
  id: isString,
  createdAt: isNumber,
  updatedAt: isNumber,
  version: isNumber,
  stamps: (stamps) => isObject(stamps) && Object.values(stamps).every(isStamp),
  dirty: isBoolean,
};

/** The small collections store each record as it is. */
function createPlainCodec<Item>(guards: FieldGuards<Item>): RowCodec<Item> {
  const isItem = createObjectGuard(guards);
  return { encodeRow: (item) => item, decodeRow: (row) => (isItem(row) ? row : null) };
}

export const ROW_CODECS: { [Name in CollectionName]: RowCodec<RecordTypes[Name]> } = {
  tasks: { encodeRow: encodeTaskRow, decodeRow: decodeTaskRow },
  lists: createPlainCodec<TaskList>({
    ...SYNCED_RECORD_GUARDS,
    name: isString,
    color: createEnumGuard(LIST_COLORS),
    order: isNumber,
    deleted: isBoolean,
  }),
  reviews: createPlainCodec<Review>({
    ...SYNCED_RECORD_GUARDS,
    kind: createEnumGuard(REVIEW_KINDS),
    periodStart: isDay,
    periodEnd: isDay,
    noteText: isString,
    generatedAt: isNumber,
    edited: isBoolean,
  }),
  memory: createPlainCodec<MemoryItem>({
    ...SYNCED_RECORD_GUARDS,
    text: isString,
    source: createEnumGuard(MEMORY_SOURCES),
    deleted: isBoolean,
  }),
  settings: createPlainCodec<CompanionSettings>({
    ...SYNCED_RECORD_GUARDS,
    tone: createEnumGuard(TONES),
    memoryOn: isBoolean,
    proactiveOn: isBoolean,
    quietStart: isTime,
    quietEnd: isTime,
    morningCardDismissedOn: createNullableGuard(isDay),
  }),
};
