import { DAY_MS, MINUTE_MS } from '@dayfern/core/domain/time';
import { expect, jest, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { listNodeProps, listTexts } from '../support/widgetExtension';
import { widgetState } from './support/nativeWidgets';
import {
  addTask,
  advanceTime,
  launchApp,
  listStoredTasks,
  openUrl,
  pressButton,
  resumeApp,
} from './support/releaseApp';
import {
  findLinkDestination,
  pressWidgetDone,
  renderLiveActivity,
  renderWidget,
} from './support/widgetHost';

async function addTasksAndCloseApp(...texts) {
  await launchApp();
  for (const text of texts) await addTask(text);
  screen.unmount();
}

function moveClock(durationMs) {
  jest.setSystemTime(Date.now() + durationMs);
}

function findRootModifier(node, type) {
  return node.props.modifiers.find(({ $type }) => $type === type);
}

test.each([
  ['systemSmall', ['Next · 15:00', 'Call Jo', 'Done']],
  ['systemMedium', ['Next · 15:00', 'Call Jo', 'Then: Buy milk', 'Done']],
  ['accessoryRectangular', ['Call Jo', '15:00']],
  ['accessoryInline', ['Call Jo']],
])('the %s widget shows the next task', async (widgetFamily, expectedTexts) => {
  await addTasksAndCloseApp('Call Jo at 3pm', 'Buy milk');
  expect(listTexts(renderWidget({ widgetFamily }))).toEqual(expectedTexts);
});

test('the circular widget links to Capture', async () => {
  await addTasksAndCloseApp();
  const widget = renderWidget({ widgetFamily: 'accessoryCircular' });
  expect(findRootModifier(widget, 'widgetURL').url).toBe('dayfern://capture?source=widget');
});

test('the widget has an empty state', async () => {
  await addTasksAndCloseApp();
  expect(listTexts(renderWidget())).toEqual(['Nothing more for today.']);
});

test('the placeholder renders without props', async () => {
  await addTasksAndCloseApp();
  widgetState.timeline = [];
  expect(listNodeProps(renderWidget())).toMatchObject([{ systemName: 'leaf' }]);
});

test.each([
  ['light', '#F5F8F2'],
  ['dark', '#141A17'],
])('the widget follows the %s scheme', async (colorScheme, expectedColor) => {
  await addTasksAndCloseApp();
  const background = findRootModifier(renderWidget({ colorScheme }), 'containerBackground');
  expect(background.style.color).toBe(expectedColor);
});

test('a redraw after midnight shows the new day with the app closed', async () => {
  await addTasksAndCloseApp('Pay rent tomorrow');
  moveClock(DAY_MS);
  expect(listTexts(renderWidget())).toContain('Pay rent');
});

test('a task completed on the widget does not reappear after midnight', async () => {
  await addTasksAndCloseApp('Call Jo');
  pressWidgetDone();
  moveClock(DAY_MS);
  expect(listTexts(renderWidget())).toEqual(['Nothing more for today.']);
});

test('a task left open stays on the widget after midnight', async () => {
  await addTasksAndCloseApp('Call Jo');
  moveClock(DAY_MS);
  expect(listTexts(renderWidget())).toEqual(['Next · from earlier', 'Call Jo', 'Done']);
});

test('Done on a drawing from before midnight completes the task that it shows', async () => {
  await addTasksAndCloseApp('Pay rent tomorrow', 'Call Jo');
  const widgetBeforeMidnight = renderWidget();
  moveClock(DAY_MS);
  pressWidgetDone(widgetBeforeMidnight);

  await launchApp();
  expect(listStoredTasks()).toMatchObject([
    { title: 'Pay rent', status: 'open' },
    { title: 'Call Jo', status: 'done' },
  ]);
});

test('a double tap on Done moves the widget on by one task with the app closed', async () => {
  await addTasksAndCloseApp('Call Jo', 'Buy milk');
  const widgetBeforePress = renderWidget();
  pressWidgetDone(widgetBeforePress);
  pressWidgetDone(widgetBeforePress);
  expect(listTexts(renderWidget())).toContain('Buy milk');
});

test('presses of Done on different days reach the store with their own times', async () => {
  await addTasksAndCloseApp('Call Jo', 'Pay rent tomorrow');
  const firstPressTime = Date.now();
  pressWidgetDone();
  moveClock(DAY_MS);
  pressWidgetDone();
  moveClock(DAY_MS);

  await launchApp();
  expect(listStoredTasks()).toMatchObject([
    { title: 'Call Jo', completedAt: firstPressTime },
    { title: 'Pay rent', completedAt: firstPressTime + DAY_MS },
  ]);
});

test('a tap on the widget opens its task', async () => {
  await addTasksAndCloseApp('Call Jo');
  await launchApp({ url: findRootModifier(renderWidget(), 'widgetURL').url });
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Call Jo');
});

test('the add button captures a task for today with source widget', async () => {
  await launchApp();
  await openUrl(findLinkDestination(renderWidget()));
  fireEvent.changeText(screen.getByLabelText('Tasks, one on each line'), 'Buy milk');
  await advanceTime();
  await pressButton(/^Save/);
  expect(listStoredTasks()).toMatchObject([{ source: 'widget', dueDate: '2027-01-07' }]);
});

async function startLiveActivity() {
  await addTasksAndCloseApp('Call Jo at 9:30am');
  moveClock(31 * MINUTE_MS);
  await launchApp();
}

test('the live activity shows the task in progress', async () => {
  await startLiveActivity();
  expect(listTexts(renderLiveActivity())).toEqual(['Now · 09:30', 'Call Jo', 'Done']);
});

test('Done in the live activity launches the app, completes the task and ends the activity', async () => {
  await startLiveActivity();
  screen.unmount();
  await launchApp({ url: findLinkDestination(renderLiveActivity()) });
  expect(listStoredTasks()).toMatchObject([{ status: 'done' }]);
  expect(widgetState.activities).toEqual([]);
});

test('the live activity hides the task after an hour with the app closed', async () => {
  await startLiveActivity();
  screen.unmount();
  moveClock(60 * MINUTE_MS);
  expect(listTexts(renderLiveActivity())).toEqual(['Open Dayfern to see what is next.']);
});

test('a later task updates the running live activity', async () => {
  await startLiveActivity();
  await addTask('Stand-up at 9:45am');
  moveClock(15 * MINUTE_MS);
  await resumeApp();
  expect(widgetState.activities).toMatchObject([{ props: { title: 'Stand-up' } }]);
});
