import { DAY_MS, HOUR_MS } from '@dayfern/core/domain/time';
import { createTestRuntime, restartRuntime, TEST_NOW } from '@dayfern/test/support/testRuntime';
import { expect, test, vi } from 'vitest';
import { addTasks, findTask, reopenTask } from '../tasks/taskActions';
import { createWidgetReconciler } from './widgetReconciler';

const PRESSED_AT = TEST_NOW - HOUR_MS;

async function createFixture(pressedTaskIds = []) {
  const widget = {
    presses: pressedTaskIds.map((taskId) => ({ taskId, pressedAt: PRESSED_AT })),
    readDonePresses: async () => [...widget.presses],
    replaceTimeline: vi.fn((timeline) => Object.assign(widget, { timeline, presses: [] })),
  };
  const runtime = await createTestRuntime({ widget });
  addTasks(
    runtime,
    ['a', 'b'].map((id) => ({ id, title: id, source: 'typed', dueDate: '2027-01-07' })),
  );
  return { runtime, widget, reconcileWidget: createWidgetReconciler(runtime) };
}

test('a press completes its task at the time of the press', async () => {
  const { runtime, reconcileWidget } = await createFixture(['a']);
  await reconcileWidget();
  expect(findTask(runtime, 'a').completedAt).toBe(PRESSED_AT);
});

test('a press for an unknown task does not block the next', async () => {
  const { widget, reconcileWidget } = await createFixture(['missing', 'a']);
  await reconcileWidget();
  expect(widget.timeline[0].tasks).toMatchObject([{ id: 'b' }]);
});

test('a press that is read again after a kill does not complete a reopened task', async () => {
  const { runtime, widget, reconcileWidget } = await createFixture(['a']);
  widget.replaceTimeline.mockThrowOnce(new Error('killed'));
  await expect(reconcileWidget()).rejects.toThrow('killed');

  const restarted = await createTestRuntime(runtime.services);
  reopenTask(restarted, 'a');
  await createWidgetReconciler(restarted)();
  expect(findTask(restarted, 'a').status).toBe('open');
});

test('a press that is read again leaves its archived task unchanged', async () => {
  const { runtime, widget, reconcileWidget } = await createFixture(['a']);
  widget.replaceTimeline.mockReturnValueOnce(undefined);
  await reconcileWidget();
  runtime.services.device.now += 20 * DAY_MS;
  await runtime.records.archiveTasks();

  const restarted = await restartRuntime(runtime);
  await createWidgetReconciler(restarted)();
  await restarted.records.loadHistory();
  expect(findTask(restarted, 'a')).toEqual(findTask(runtime, 'a'));
});

test('a press made during the write is not lost', async () => {
  const { runtime, widget, reconcileWidget } = await createFixture(['a']);
  vi.spyOn(runtime.database, 'flush').mockImplementationOnce(async () => {
    widget.presses.push({ taskId: 'b', pressedAt: TEST_NOW });
  });
  await reconcileWidget();
  expect(findTask(runtime, 'b').status).toBe('done');
});

test('a press stays recorded while it cannot be stored', async () => {
  const { runtime, widget, reconcileWidget } = await createFixture(['a']);
  vi.spyOn(runtime.services.storage, 'setItem').mockRejectedValue(new Error('disk full'));
  await expect(reconcileWidget()).rejects.toThrow();
  expect(widget.presses).toHaveLength(1);
});

test('an unchanged timeline is not published again', async () => {
  const { runtime, widget, reconcileWidget } = await createFixture();
  await reconcileWidget();
  addTasks(runtime, [{ title: 'Undated', source: 'typed' }]);
  await reconcileWidget();
  expect(widget.replaceTimeline).toHaveBeenCalledOnce();
});

test('erasing the device empties every entry', async () => {
  const { runtime, widget, reconcileWidget } = await createFixture();
  await reconcileWidget();
  await runtime.database.eraseAll();
  await reconcileWidget();
  expect(widget.timeline.flatMap((entry) => entry.tasks)).toEqual([]);
});
