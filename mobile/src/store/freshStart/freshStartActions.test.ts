import { REPEAT_UNITS } from '@dayfern/core/domain/repeat';
import { PRIORITIES } from '@dayfern/core/domain/task';
import { shiftDay } from '@dayfern/core/logic/days';
import { proposeFreshStart } from '@dayfern/core/logic/freshStart/freshStart';
import { createRepeat } from '@dayfern/core/logic/repeats/createRepeat';
import { isOverdue } from '@dayfern/core/logic/tasks/views';
import { createTestRuntime } from '@dayfern/test/support/testRuntime';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { selectOpenTasks } from '../records/selectors';
import { addTasks } from '../tasks/taskActions';
import { applyFreshStart } from './freshStartActions';

const TODAY = '2027-01-07';
const PROPERTY_OPTIONS = { seed: 1, numRuns: 60 };

const day = fc.integer({ min: -40, max: 8 }).map((dayOffset) => shiftDay(TODAY, dayOffset));
const taskInputs = fc.array(
  fc.record({
    title: fc.constant('Task'),
    source: fc.constant('typed'),
    dueDate: day,
    dueTime: fc.constantFrom(null, '15:00'),
    reminderAt: fc.option(day.map((reminderDay) => `${reminderDay}T14:00`)),
    priority: fc.constantFrom(...PRIORITIES),
    repeat: fc.option(
      fc.constantFrom(...REPEAT_UNITS).map((unit) => createRepeat({ unit }, TODAY)),
      { freq: 2 },
    ),
  }),
  { minLength: 10, maxLength: 40 },
);

function listOpenTaskContents(runtime) {
  return selectOpenTasks(runtime.records.state.getState()).map(
    ({ version, updatedAt, stamps, ...content }) => content,
  );
}

async function runFreshStart(inputs) {
  const runtime = await createTestRuntime();
  addTasks(runtime, inputs);
  const tasksBefore = listOpenTaskContents(runtime);
  const undo = applyFreshStart(runtime, proposeFreshStart(tasksBefore, TODAY));
  return { runtime, tasksBefore, undo };
}

test('Fresh start then Undo changes nothing', async () => {
  const property = fc.asyncProperty(taskInputs, async (inputs) => {
    const { runtime, tasksBefore, undo } = await runFreshStart(inputs);
    undo();
    expect(listOpenTaskContents(runtime)).toEqual(tasksBefore);
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('Fresh start leaves no task overdue', async () => {
  const property = fc.asyncProperty(taskInputs, async (inputs) => {
    const { runtime } = await runFreshStart(inputs);
    expect(listOpenTaskContents(runtime).filter((task) => isOverdue(task, TODAY))).toEqual([]);
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('Fresh start keeps every task open, with its repeat', async () => {
  const property = fc.asyncProperty(taskInputs, async (inputs) => {
    const { runtime, tasksBefore } = await runFreshStart(inputs);
    const expectedTasks = tasksBefore.map(({ id, repeat }) => ({ id, repeat }));
    expect(listOpenTaskContents(runtime)).toMatchObject(expectedTasks);
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});
