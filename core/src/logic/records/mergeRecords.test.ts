import { SAMPLE_RECORDS } from '@dayfern/test/support/sampleRecords';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createTask } from '../../domain/task';
import { purgeTask } from '../tasks/tombstones';
import { mergeRecords, mergeRemoteRecord } from './mergeRecords';
import { stampRecord } from './stampRecord';

const NOW = 1000;
const ORIGINAL = stampRecord(
  'tasks',
  undefined,
  createTask({ id: 'task', title: 'Buy milk', source: 'typed' }, NOW),
  NOW,
);

function editTask(task, changes, now = NOW) {
  return stampRecord('tasks', task, { ...task, ...changes }, now) ?? task;
}

function mergeTasks(first, second) {
  return mergeRecords('tasks', first, second);
}

// Few distinct values and times, so that stamps often tie.
const editedTaskArbitrary = fc
  .record({
    isPurged: fc.boolean(),
    edits: fc.array(
      fc.record({
        now: fc.constantFrom(NOW, NOW + 1),
        changes: fc.constantFrom(
          { title: 'A' },
          { title: 'B' },
          { completedAt: NOW },
          { deletedAt: NOW },
          { deletedAt: null },
          { steps: [] },
          { steps: [{ id: 'step', title: 'A', done: false, order: 1 }] },
          { steps: [{ order: 1, done: true, title: 'B', id: 'step' }] },
        ),
      }),
      { maxLength: 4 },
    ),
  })
  .map(({ isPurged, edits }) => {
    const task = edits.reduce(
      (edited, { changes, now }) => editTask(edited, changes, now),
      ORIGINAL,
    );
    return isPurged && task.status === 'deleted' ? purgeTask(task, NOW) : task;
  });

function checkPairs(assertPair) {
  fc.assert(fc.property(editedTaskArbitrary, editedTaskArbitrary, assertPair), {
    seed: 1,
    numRuns: 500,
  });
}

test('the order of the two copies does not matter', () => {
  checkPairs((first, second) => {
    expect(mergeTasks(first, second)).toEqual(mergeTasks(second, first));
  });
});

test('a copy is clean once the server holds a merge that includes it', () => {
  checkPairs((local, other) => {
    const remote = { ...mergeTasks(local, other), dirty: false };
    expect(mergeRemoteRecord('tasks', local, remote)).toEqual(remote);
  });
});

test('a completion and a deletion both survive, so a restored task is done', () => {
  const merged = mergeTasks(
    editTask(ORIGINAL, { completedAt: NOW }),
    editTask(ORIGINAL, { deletedAt: NOW }),
  );

  expect(merged).toMatchObject({ status: 'deleted', completedAt: NOW });
});

describe('a tombstone', () => {
  const annotated = editTask(ORIGINAL, { notes: 'Private' });
  const deleted = editTask(annotated, { deletedAt: NOW });
  const tombstone = purgeTask(deleted, NOW);

  test('erases the content of a copy with later edits', () => {
    const merged = mergeTasks(editTask(deleted, { title: 'Later' }), tombstone);

    expect(merged).toMatchObject({ purged: true, title: '', notes: '' });
  });

  test('loses to a restore, which keeps all its content', () => {
    const merged = mergeTasks(editTask(deleted, { deletedAt: null }), tombstone);

    expect(merged).toMatchObject({ status: 'open', title: 'Buy milk', notes: 'Private' });
  });

  test('that is revived replaces the content from before it', () => {
    const merged = mergeTasks(annotated, editTask(tombstone, ORIGINAL));

    expect(merged).toMatchObject({ status: 'open', title: 'Buy milk', notes: '' });
  });
});

describe('an edited review note', () => {
  const edited = SAMPLE_RECORDS.reviews;
  const stamp = { version: edited.version + 5, updatedAt: edited.updatedAt + 1 };
  const generated = {
    ...edited,
    ...stamp,
    stamps: { note: stamp },
    noteText: 'Generated',
    edited: false,
  };

  test('beats a generated note with a higher version', () => {
    expect(mergeRecords('reviews', edited, generated)).toMatchObject({
      noteText: edited.noteText,
      version: generated.version,
    });
  });

  test('is not replaced by a local save of a generated note', () => {
    expect(stampRecord('reviews', edited, generated, NOW)).toBeNull();
  });
});
