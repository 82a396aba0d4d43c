import { expect } from '@playwright/test';
import {
  addTasks,
  chooseRadio,
  expectTaskTitles,
  fillPicker,
  getButton,
  getRow,
  getSheet,
  openWorkbench,
  saveSheet,
  THURSDAY_MORNING,
} from './support/app';
import { test } from './support/fixtures';

const ELEVEN_PM = '2027-01-07T23:00:00-05:00';

function getNotifications(panel, listName) {
  return panel.getByRole('list', { name: listName }).getByRole('listitem');
}

/** A task this late also makes Lisa's evening nudge due at 23:00. */
async function addTaskWithReminderAt11Pm({ app, panel }) {
  await addTasks(app, 'Lock up at 11pm');
  await getRow(app, 'Lock up').click();
  await getRow(app, 'Reminder').click();
  await chooseRadio(app, 'At the time');
  await saveSheet(app);
  await expect(getNotifications(panel, 'Scheduled')).toContainText(['23:00 Lock up']);
}

async function enableProactiveReminders(app, { quietStart }) {
  await getButton(app, 'Settings').click();
  await app.getByRole('switch', { name: 'Proactive reminders' }).click();
  await getRow(app, 'Quiet time').click();
  await getRow(app, 'Start').click();
  await fillPicker(app, quietStart);
  await getButton(app, 'Close').click();
  await expect(getSheet(app)).toBeHidden();
  await getButton(app, 'Back').click();
}

async function openWithFiredReminder(page) {
  const workbench = await openWorkbench(page, { time: THURSDAY_MORNING });
  await addTaskWithReminderAt11Pm(workbench);
  await page.clock.setSystemTime(ELEVEN_PM);
  return { ...workbench, reminder: getNotifications(workbench.panel, 'Fired') };
}

test('acceptance 6: quiet time drops a 23:00 nudge, and a 23:00 reminder fires', async ({
  page,
}) => {
  const { app, panel } = await openWorkbench(page, { time: THURSDAY_MORNING });
  await enableProactiveReminders(app, { quietStart: '22:00' });
  await addTaskWithReminderAt11Pm({ app, panel });
  await page.clock.pauseAt(ELEVEN_PM);
  await expect(getNotifications(panel, 'Fired')).toHaveText([/23:00 Lock up/]);
});

test('outside quiet time the same 23:00 nudge fires', async ({ page }) => {
  const { app, panel } = await openWorkbench(page, { time: THURSDAY_MORNING });
  await enableProactiveReminders(app, { quietStart: '23:30' });
  await addTaskWithReminderAt11Pm({ app, panel });
  await page.clock.pauseAt(ELEVEN_PM);
  await expect(getNotifications(panel, 'Fired')).toContainText(['23:00 Lisa']);
});

test('a fired reminder opens its task', async ({ page }) => {
  const { app, reminder } = await openWithFiredReminder(page);
  await getButton(reminder, 'Open').click();
  await expect(app.getByRole('textbox', { name: 'Title' })).toHaveValue('Lock up');
});

test('a snoozed reminder fires again, and Done completes its task', async ({ page }) => {
  const { app, panel, reminder } = await openWithFiredReminder(page);
  await getButton(reminder, 'Snooze').click();
  await expect(getNotifications(panel, 'Scheduled')).toHaveText([/23:10 Lock up/]);
  await page.clock.fastForward('10:00');
  await getButton(reminder, 'Done').click();
  await expectTaskTitles(app, []);
});

test('with the permission denied, Today, the reminder and Settings warn', async ({ page }) => {
  const { app, panel } = await openWorkbench(page, { time: THURSDAY_MORNING });
  await addTaskWithReminderAt11Pm({ app, panel });
  await panel.getByRole('combobox', { name: 'Permission' }).selectOption('Denied');
  await expect(getButton(app, 'Open Settings')).toBeVisible();

  await getRow(app, 'Lock up').click();
  await expect(getRow(app, 'Reminder')).toContainText('Notifications are off');
  await getButton(app, 'Cancel').click();

  await getButton(app, 'Settings').click();
  await expect(getRow(app, 'Notifications')).toContainText('Off');
  await expect(app.getByRole('switch', { name: 'Proactive reminders' })).toContainText(
    'Notifications are off',
  );
});
