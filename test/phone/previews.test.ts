import { GUEST_ACCOUNT_STATUS } from '@dayfern/core/domain/account';
import { addTasks } from '@dayfern/mobile/src/store/tasks/taskActions';
import { expect, jest, test } from '@jest/globals';
import { act } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { nativeState } from './support/nativeModules';
import {
  advanceTime,
  getRuntime,
  launchApp,
  listStoredTasks,
  pressButton,
  pressControl,
} from './support/releaseApp';

function stubServerReply(reply) {
  const backend = {
    checkConnection: async () => true,
    callFunction: async () => ({ reply, account: GUEST_ACCOUNT_STATUS, serverTime: Date.now() }),
  };
  jest.spyOn(getRuntime().services, 'loadServer').mockResolvedValue({ backend });
}

async function seedTasks(titles, dueDate) {
  const inputs = titles.map((title) => ({ title, dueDate, source: 'typed' }));
  await act(async () => addTasks(getRuntime(), inputs));
  await advanceTime();
}

test('a task that Lisa proposes in chat can be added', async () => {
  await launchApp();
  const candidate = {
    title: 'Call Jo',
    dueDate: null,
    dueTime: null,
    repeat: null,
    sourceText: '',
  };
  stubServerReply({ text: 'Shall I add this?', proposedTasks: [candidate], proposedMemory: null });
  await pressControl('tab', 'Lisa');
  for (const name of ['Plan my day', 'Allow', /^Add/]) await pressButton(name);
  expect(listStoredTasks()).toMatchObject([{ title: 'Call Jo', source: 'chat' }]);
});

test('a suggested order can be applied', async () => {
  await launchApp();
  await seedTasks(['First', 'Second'], '2027-01-07');
  stubServerReply({ taskIds: ['2', '1'], reason: '' });
  for (const name of ['Suggest order', 'Allow', 'Apply']) await pressButton(name);
  const [firstTask, secondTask] = listStoredTasks();
  expect(secondTask.order).toBeLessThan(firstTask.order);
});

test('Fresh start can be applied', async () => {
  await launchApp();
  await seedTasks([...'ABCDEFG'], '2027-01-01');
  for (const name of ['Fresh start', 'Apply']) await pressButton(name);
  expect(listStoredTasks().map((task) => task.dueDate)).not.toContain('2027-01-01');
});

test('a picked file can be imported', async () => {
  const file = new File(Paths.cache, 'tasks.txt');
  file.write('Café with Jo\n');
  nativeState.pickedDocument = { name: file.name, uri: file.uri };
  await launchApp();
  for (const name of ['Settings', /^Import tasks/, 'Choose a file', /^Import( 1|$)/])
    await pressButton(name);
  expect(listStoredTasks()).toMatchObject([{ title: 'Café with Jo' }]);
});
