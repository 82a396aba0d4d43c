import { COLLECTION_NAMES } from '@dayfern/core/domain/collections';
import { repeatSchema } from '@dayfern/core/domain/fieldSchemas';
import { MAX_MEMORY_TEXT_LENGTH, MEMORY_SOURCES } from '@dayfern/core/domain/memoryItem';
import { RECORD_SCHEMAS } from '@dayfern/core/domain/recordSchemas';
import { MAX_REPEAT_INTERVAL, REPEAT_UNITS } from '@dayfern/core/domain/repeat';
import { MAX_REVIEW_NOTE_LENGTH, REVIEW_KINDS } from '@dayfern/core/domain/review';
import { TONES } from '@dayfern/core/domain/settings';
import {
  MAX_NOTES_LENGTH,
  MAX_TITLE_LENGTH,
  PRIORITIES,
  TASK_SOURCES,
  TASK_STATUSES,
} from '@dayfern/core/domain/task';
import { LIST_COLORS, MAX_LIST_NAME_LENGTH } from '@dayfern/core/domain/taskList';
import { MAX_CODE_UNITS_PER_GRAPHEME } from '@dayfern/core/logic/textLength';
import { describe, expect, test } from 'vitest';
import {
  adminFirestore,
  connectAsBoundUser,
  createAccountDocument,
} from '../support/firestoreClients';
import { createCounter, createDocument, getVerdict } from './sampleDocuments';

// No stored field accepts a fraction.
const WRONG_TYPE_VALUE = 0.5;
const { repeat, steps } = createDocument('tasks');

const uid = await createAccountDocument();
const firestore = connectAsBoundUser(uid);

/** Creates the document as its owner, or updates it if `storedData` is given. */
async function tryWrite(name, data, { id = data.id, storedData } = {}) {
  const reference = firestore.doc(`users/${uid}/${name}/${id}`);
  if (storedData) await reference.set(storedData);
  const verdict = await getVerdict(reference.set(data));
  await adminFirestore.doc(reference.path).delete();
  return verdict;
}

function omitField(data, field) {
  return Object.fromEntries(Object.entries(data).filter(([key]) => key !== field));
}

describe.each(COLLECTION_NAMES)('a document of %s', (name) => {
  const data = createDocument(name);
  const { id } = data;

  // A new field fails this test until the sample has it, and the next three until it has a rule.
  test('has every field of its schema in the sample', () => {
    const schemaFields = [...Object.keys(RECORD_SCHEMAS[name].entries), 'seq'];
    expect(Object.keys(data).sort()).toEqual(schemaFields.sort());
  });

  test('can be created with those fields', async () => {
    expect(await tryWrite(name, data)).toBe('allowed');
  });

  test.each(Object.keys(data))('requires %s', async (field) => {
    expect(await tryWrite(name, omitField(data, field), { id })).toBe('denied');
  });

  test.each(Object.keys(data))('checks the type of %s', async (field) => {
    expect(await tryWrite(name, { ...data, [field]: WRONG_TYPE_VALUE }, { id })).toBe('denied');
  });

  test('cannot have an extra field', async () => {
    expect(await tryWrite(name, { ...data, plusActive: true })).toBe('denied');
  });

  test('cannot have an id that differs from its path', async () => {
    expect(await tryWrite(name, { ...data, id: 'other' }, { id })).toBe('denied');
  });

  test('can keep its version, as it does when a merge adds an older edit', async () => {
    expect(await tryWrite(name, { ...data, seq: 2 }, { storedData: data })).toBe('allowed');
  });

  test('cannot lower its version', async () => {
    const lowered = { ...data, seq: 2, version: data.version - 1 };
    expect(await tryWrite(name, lowered, { storedData: data })).toBe('denied');
  });

  test('cannot change without a higher seq', async () => {
    const raised = { ...data, version: data.version + 1 };
    expect(await tryWrite(name, raised, { storedData: data })).toBe('denied');
  });
});

describe.each([
  ['tasks', 'title', MAX_TITLE_LENGTH],
  ['tasks', 'notes', MAX_NOTES_LENGTH],
  ['lists', 'name', MAX_LIST_NAME_LENGTH],
  ['reviews', 'noteText', MAX_REVIEW_NOTE_LENGTH],
  ['memory', 'text', MAX_MEMORY_TEXT_LENGTH],
])('%s.%s', (name, field, maxLength) => {
  const longestText = '🌿'.repeat((maxLength * MAX_CODE_UNITS_PER_GRAPHEME) / '🌿'.length);

  test('accepts as many code units as the app saves', async () => {
    expect(await tryWrite(name, createDocument(name, { [field]: longestText }))).toBe('allowed');
  });

  test('refuses one code unit more', async () => {
    const text = 'a'.repeat(longestText.length + 1);
    expect(await tryWrite(name, createDocument(name, { [field]: text }))).toBe('denied');
  });
});

test.each([
  ['tasks', 'priority', PRIORITIES],
  ['tasks', 'status', TASK_STATUSES],
  ['tasks', 'source', TASK_SOURCES],
  [
    'tasks',
    'repeat',
    REPEAT_UNITS.map((unit) => ({ ...repeat, unit, interval: MAX_REPEAT_INTERVAL })),
  ],
  ['lists', 'color', LIST_COLORS],
  ['reviews', 'kind', REVIEW_KINDS],
  ['memory', 'source', MEMORY_SOURCES],
  ['settings', 'tone', TONES],
])('%s.%s accepts every option of the app', async (name, field, options) => {
  for (const option of options) {
    expect(await tryWrite(name, createDocument(name, { [field]: option }))).toBe('allowed');
  }
});

const FORMATTED_FIELDS = {
  tasks: [
    'id',
    'listId',
    'dueDate',
    'dueTime',
    'reminderAt',
    'movedFrom',
    'originalDueDate',
    'priority',
    'status',
    'source',
    'seriesId',
  ],
  lists: ['color'],
  reviews: ['kind', 'periodStart', 'periodEnd'],
  memory: ['source'],
  settings: ['tone', 'quietStart', 'quietEnd', 'morningCardDismissedOn'],
};

test.each(
  Object.entries(FORMATTED_FIELDS).flatMap(([name, fields]) =>
    fields.map((field) => [name, field]),
  ),
)('%s.%s refuses free text', async (name, field) => {
  expect(await tryWrite(name, createDocument(name, { [field]: 'free text' }))).toBe('denied');
});

test('tasks.repeat has every field of its schema in the sample', () => {
  expect(Object.keys(repeat).sort()).toEqual(Object.keys(repeatSchema.entries).sort());
});

test.each([...Object.keys(repeat), 'extra'])('tasks.repeat checks %s', async (field) => {
  const data = createDocument('tasks', { repeat: { ...repeat, [field]: WRONG_TYPE_VALUE } });
  expect(await tryWrite('tasks', data)).toBe('denied');
});

test('a task cannot have more than 1,000 steps', async () => {
  const data = createDocument('tasks', { steps: Array(1001).fill(steps[0]) });
  expect(await tryWrite('tasks', data)).toBe('denied');
});

test('settings holds no second document', async () => {
  expect(await tryWrite('settings', createDocument('settings', { id: 'second' }))).toBe('denied');
});

describe('the counter', () => {
  const storedData = createCounter(5);

  function tryUpdate(changes) {
    return tryWrite('sync', { ...storedData, ...changes }, { id: 'counter', storedData });
  }

  test.each(COLLECTION_NAMES)('cannot fall for %s', async (name) => {
    expect(await tryUpdate({ sequences: { ...storedData.sequences, [name]: 4 } })).toBe('denied');
  });

  test.each([
    ['an extra field', { plusActive: true }],
    ['an extra collection', { sequences: { ...storedData.sequences, other: 1 } }],
    ['a fractional sequence number', { sequences: { ...storedData.sequences, tasks: 5.5 } }],
    ['a time that the client chose', { pushedAt: new Date(2040, 0, 1) }],
  ])('cannot have %s', async (_description, changes) => {
    expect(await tryUpdate(changes)).toBe('denied');
  });
});
