import { SwipeToDelete } from '@dayfern/mobile/src/features/task/SwipeToDelete';
import { updateTask } from '@dayfern/mobile/src/store/tasks/taskActions';
import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { FlatList, Platform } from 'react-native';
import { nativeState } from './support/nativeModules';
import {
  addTask,
  advanceTime,
  getRuntime,
  launchApp,
  listStoredTasks,
  pressButton,
  pressControl,
} from './support/releaseApp';

test('a typed task appears on Today', async () => {
  await launchApp();
  await addTask('Buy milk');
  expect(screen.getByRole('checkbox', { name: 'Buy milk' })).not.toBeChecked();
});

test('an edited title appears on the row', async () => {
  await launchApp();
  await addTask('Buy milk');
  await pressButton(/^Buy milk/);
  fireEvent.changeText(screen.getByLabelText('Title'), 'Buy oat milk');
  await pressButton('Save');
  expect(screen.getByRole('checkbox', { name: 'Buy oat milk' })).toBeOnTheScreen();
});

test('a ticked task moves into Done', async () => {
  await launchApp();
  await addTask('Buy milk');
  await pressControl('checkbox', 'Buy milk');
  await advanceTime();
  await pressButton(/^Done/);
  expect(screen.getByRole('checkbox', { name: 'Buy milk' })).toBeChecked();
});

test('a list that grows long after a task was added does not scroll', async () => {
  await launchApp();
  await addTask('Buy milk');
  await advanceTime();
  const scrollToOffset = jest.spyOn(FlatList.prototype, 'scrollToOffset');
  fireEvent(screen.getByRole('checkbox', { name: 'Buy milk' }), 'contentSizeChange', 390, 2000);
  await advanceTime();
  expect(scrollToOffset).not.toHaveBeenCalled();
});

test('the container of a swipeable row is exempt from view flattening', async () => {
  await launchApp();
  await addTask('Buy milk');
  const [container] = screen.UNSAFE_getByType(SwipeToDelete).children;
  expect(container.props.collapsable).toBe(false);
});

test('a reminder reaches the native scheduler', async () => {
  await launchApp();
  await addTask('Call Jo at 3pm');
  await pressButton(/^Call Jo/);
  await pressButton(/^Reminder/);
  await pressControl('radio', /^At the time/);
  await pressButton('Save');

  const expectedTrigger = Platform.select({
    ios: { type: 'calendar', day: 7, hour: 15, minute: 0 },
    android: { type: 'date', timestamp: new Date(2027, 0, 7, 15).getTime() },
  });
  expect([...nativeState.scheduledNotifications.values()]).toMatchObject([
    { content: { title: 'Call Jo' }, trigger: expectedTrigger },
  ]);
});

test('dating an Inbox task keeps a reminder that was set while its menu was open', async () => {
  await launchApp();
  await pressControl('tab', 'Inbox');
  await addTask('Buy milk');
  await pressButton('Move Buy milk');
  const reminderAt = '2027-01-08T08:00';
  await act(async () => void updateTask(getRuntime(), listStoredTasks()[0].id, { reminderAt }));
  await pressButton('Give it a date');
  await pressControl('radio', /^Tomorrow/);
  expect(listStoredTasks()).toMatchObject([{ dueDate: '2027-01-08', reminderAt }]);
});

test('a new list opens in List detail', async () => {
  await launchApp();
  await pressControl('tab', 'Lists');
  await pressButton('New list');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Garden');
  await pressButton('Save');
  await pressButton(/^Garden/);
  expect(screen.getByRole('heading', { name: 'Garden' })).toBeOnTheScreen();
});

test('Search lists a matching task', async () => {
  await launchApp();
  await addTask('Café with Jo tomorrow');
  await pressButton('Search');
  fireEvent.changeText(screen.getByPlaceholderText(/^Search/), 'cafe');
  await advanceTime();
  expect(screen.getByRole('checkbox', { name: 'Café with Jo' })).toBeOnTheScreen();
});
