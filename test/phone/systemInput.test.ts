import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';
import { nativeState } from './support/nativeModules';
import { addTask, launchApp, listStoredTasks, openUrl, pressButton } from './support/releaseApp';

const SHARE_URL = 'dayfern://expo-sharing';
const UNREADABLE_SHARE_MESSAGE = /could not read something you shared/;

test('a link that launches the app opens its tab', async () => {
  await launchApp({ url: 'dayfern://week' });
  expect(screen.getByRole('tab', { name: 'Week' })).toBeSelected();
});

test('a capture link fills in the sheet and saves nothing', async () => {
  await launchApp();
  await openUrl('dayfern://capture?source=shortcut&text=Email%20report');
  expect(screen.getByDisplayValue('Email report')).toBeOnTheScreen();
  expect(listStoredTasks()).toEqual([]);
});

test('a repeated link opens one sheet', async () => {
  await launchApp({ url: 'dayfern://capture' });
  await openUrl('dayfern://capture');
  await pressButton('Cancel');
  expect(screen.queryByRole('heading', { name: 'Capture' })).toBeNull();
});

test('a Done link with a forged token only opens the task', async () => {
  await launchApp();
  await addTask('Buy milk');
  await openUrl(`dayfern://task/${listStoredTasks()[0].id}?doneToken=forged`);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Buy milk');
  expect(listStoredTasks()).toMatchObject([{ status: 'open' }]);
});

test('a malformed link is refused with a message', async () => {
  await launchApp({ url: 'dayfern://capture?text=%E0%A4' });
  expect(screen.getByText(/could not open that link/)).toBeOnTheScreen();
});

test('text shared on a cold start opens Capture review', async () => {
  nativeState.sharedPayloads = [{ shareType: 'text', value: 'Call dentist\nPay rent' }];
  await launchApp({ url: SHARE_URL });
  await pressButton('Save 2 tasks');
  expect(listStoredTasks()).toMatchObject([{ title: 'Call dentist' }, { title: 'Pay rent' }]);
});

test('images shared by a free user are copied before the share is cleared', async () => {
  await launchApp();
  nativeState.sharedPayloads = ['first', 'second'].map((name) => ({
    shareType: 'image',
    value: Platform.select({
      ios: `file:///group/${name}.png`,
      android: `content://media/${name}`,
    }),
  }));
  await openUrl(SHARE_URL);
  expect(screen.getByRole('button', { name: 'Upgrade' })).toBeOnTheScreen();
  expect(new Directory(Paths.document, 'captures').list()).toHaveLength(2);
  expect(nativeState.sharedPayloads).toEqual([]);
});

test('a shared video is refused with a message', async () => {
  nativeState.sharedPayloads = [{ shareType: 'video', value: 'file:///group/clip.mov' }];
  await launchApp({ url: SHARE_URL });
  expect(screen.getByText(UNREADABLE_SHARE_MESSAGE)).toBeOnTheScreen();
});

test('a share without a payload, as Android reports a text file, gets a message', async () => {
  await launchApp({ url: SHARE_URL });
  expect(screen.getByText(UNREADABLE_SHARE_MESSAGE)).toBeOnTheScreen();
});

test('a share that was taken before its link arrived is not reported as unreadable', async () => {
  nativeState.sharedPayloads = [{ shareType: 'text', value: 'Call dentist' }];
  await launchApp();
  await openUrl(SHARE_URL);
  expect(screen.queryByText(UNREADABLE_SHARE_MESSAGE, { includeHiddenElements: true })).toBeNull();
});

if (Platform.OS === 'ios') {
  test('the files of the Add task intent become tasks in order and are deleted', async () => {
    const directory = new Directory(Paths.document, 'shortcut-commands');
    directory.create();
    for (const [fileName, title] of [
      ['2000-B.json', 'Second'],
      ['1000-A.json', 'First'],
      ['3000-C.json.sb-temporary', 'Still being written'],
    ]) {
      const command = { id: randomUUID().toUpperCase(), title };
      new File(directory, fileName).write(JSON.stringify(command));
    }

    await launchApp();
    expect(listStoredTasks()).toMatchObject([{ title: 'First' }, { title: 'Second' }]);
    expect(directory.list().map(({ name }) => name)).toEqual(['3000-C.json.sb-temporary']);
  });
}
