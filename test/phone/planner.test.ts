import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { nativeState } from './support/nativeModules';
import { addTask, advanceTime, launchApp, pressButton, pressControl } from './support/releaseApp';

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
