import { createReviewPeriod } from '@dayfern/core/logic/reviews/reviewPeriods';
import { openReview } from '@dayfern/mobile/src/features/review/openReview';
import {
  addTasks,
  completeTask,
  moveTasksToDay,
} from '@dayfern/mobile/src/store/tasks/taskActions';
import { reviewStrings } from '@dayfern/mobile/src/strings/review';
import { expect, jest, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { takeConsoleMessages } from './support/consoleMessages';
import {
  addTask,
  advanceTime,
  getRuntime,
  launchApp,
  pressButton,
  pressControl,
} from './support/releaseApp';

const THURSDAY_EVENING = new Date(2027, 0, 7, 19);
const MONDAY = '2027-01-04';

test.each([
  // The expected heading, the tab to start on, and the buttons to press.
  ['Today', 'Today', []],
  ['Inbox', 'Inbox', []],
  ['Lists', 'Lists', []],
  ['Week', 'Week', []],
  ['Lisa', 'Lisa', []],
  ['Later', 'Lists', [/^Later/]],
  ['Done', 'Lists', [/^Done/]],
  ['Recently deleted', 'Lists', [/^Recently deleted/]],
  ['Reviews', 'Lists', [/^Reviews/]],
  ['Evening review', 'Lists', [/^Reviews/, /^Evening review/]],
  ['New list', 'Lists', ['New list']],
  ['Search', 'Today', ['Search']],
  ['Task', 'Today', [/^Buy milk/]],
  ['Repeat', 'Today', [/^Buy milk/, /^Repeat/]],
  ['Capture', 'Today', ['Capture']],
  ['Recording', 'Today', ['Capture', 'Record']],
  ['Settings', 'Today', ['Settings']],
  ['Your email', 'Today', ['Settings', /^Add an email/]],
  ['Delete account?', 'Today', ['Settings', 'Delete account']],
  ['What Lisa remembers', 'Today', ['Settings', /^What Lisa remembers/]],
  ['Quiet time', 'Today', ['Settings', /^Quiet time/]],
  ['Dayfern Plus', 'Today', ['Settings', /^Dayfern Plus/]],
  ['Import tasks', 'Today', ['Settings', /^Import tasks/]],
  ['Privacy', 'Today', ['Settings', 'Privacy']],
])('%s renders', async (expectedHeading, tabName, buttonNames) => {
  jest.setSystemTime(THURSDAY_EVENING);
  await launchApp();
  await addTask('Buy milk');
  await pressControl('tab', tabName);
  for (const name of buttonNames) await pressButton(name);
  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});

test('a missing Firebase setting is named in the log, and the user gets a plain message', async () => {
  await launchApp();
  await pressControl('tab', 'Lisa');
  await pressButton('Plan my day');
  expect(screen.getByText(/Lisa is not available in this version/)).toBeOnTheScreen();
  expect(takeConsoleMessages()).toContainEqual(
    expect.stringContaining('Setting EXPO_PUBLIC_FIREBASE_API_KEY is missing'),
  );
});

test('a past review lists what was done, and no group taken from the current state', async () => {
  jest.setSystemTime(THURSDAY_EVENING);
  await launchApp();
  await act(async () => {
    const ids = ['completed', 'moved', 'open'];
    addTasks(
      getRuntime(),
      ids.map((id) => ({ id, title: id, source: 'typed', dueDate: MONDAY })),
    );
    completeTask(getRuntime(), 'completed', Date.parse(`${MONDAY}T12:00`));
    moveTasksToDay(getRuntime(), ['moved'], '2027-01-08');
    openReview(createReviewPeriod('evening', MONDAY));
  });
  await advanceTime();

  const shownHeadings = [reviewStrings.done, reviewStrings.moved, reviewStrings.stillOpen].filter(
    (name) => screen.queryByRole('heading', { name }),
  );
  expect(shownHeadings).toEqual([reviewStrings.done]);
});
