import { expect, test } from '@jest/globals';
import {
  mockAndroidDialogDateChange,
  mockAndroidDialogDismissal,
} from '@react-native-community/datetimepicker/jest';
import { addTask, launchApp, listStoredTasks, pressButton } from './support/releaseApp';

async function editTimeInDialog() {
  await launchApp();
  await addTask('Call Jo');
  await pressButton(/^Call Jo/);
  await pressButton(/^Time/);
  await pressButton('Save');
}

test('a time chosen in the system dialog is saved', async () => {
  mockAndroidDialogDateChange(new Date(2027, 0, 7, 15, 30));
  await editTimeInDialog();
  expect(listStoredTasks()).toMatchObject([{ dueTime: '15:30' }]);
});

test('a dismissed dialog changes nothing', async () => {
  mockAndroidDialogDismissal();
  await editTimeInDialog();
  expect(listStoredTasks()).toMatchObject([{ dueTime: null }]);
});
