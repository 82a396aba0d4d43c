import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { addTask, launchApp, listStoredTasks, pressButton } from './support/releaseApp';

async function editTimeInSheet(closingButtonName) {
  await launchApp();
  await addTask('Call Jo');
  await pressButton(/^Call Jo/);
  await pressButton(/^Time/);
  fireEvent(screen.UNSAFE_getByType('RNDateTimePicker'), 'change', {
    nativeEvent: { timestamp: new Date(2027, 0, 7, 15, 30).getTime() },
  });
  await pressButton(closingButtonName);
  await pressButton('Save');
}

test('a time chosen on the wheel is saved after Done', async () => {
  await editTimeInSheet('Done');
  expect(listStoredTasks()).toMatchObject([{ dueTime: '15:30' }]);
});

test('Cancel discards the time on the wheel', async () => {
  await editTimeInSheet('Cancel');
  expect(listStoredTasks()).toMatchObject([{ dueTime: null }]);
});
