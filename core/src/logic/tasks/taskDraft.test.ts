import { expect, test } from 'vitest';
import { createTask } from '../../domain/task';
import { applyTaskDraft, createTaskDraft } from './taskDraft';

const firstStep = { id: 'first', title: 'Collect figures', done: false, order: 1 };
const secondStep = { id: 'second', title: 'Write summary', done: false, order: 2 };
const task = createTask(
  {
    id: 'a',
    title: 'Report',
    source: 'typed',
    dueDate: '2027-01-07',
    steps: [firstStep, secondStep],
  },
  0,
);
const draft = createTaskDraft(task);

test('a field that synced in while the form was open survives the save', () => {
  const saved = applyTaskDraft(
    { ...task, notes: 'From B' },
    draft,
    { ...draft, title: 'From A' },
    1,
  );
  expect(saved).toMatchObject({ title: 'From A', notes: 'From B' });
});

test('a step that synced in survives the removal of another step', () => {
  const syncedStep = { ...firstStep, done: true };
  const saved = applyTaskDraft(
    { ...task, steps: [syncedStep, secondStep] },
    draft,
    { ...draft, steps: [firstStep] },
    1,
  );
  expect(saved.steps).toEqual([syncedStep]);
});

test('a step without a title is not saved', () => {
  const saved = applyTaskDraft(
    task,
    draft,
    { ...draft, steps: [firstStep, { ...secondStep, title: '' }] },
    1,
  );
  expect(saved.steps).toEqual([firstStep]);
});
