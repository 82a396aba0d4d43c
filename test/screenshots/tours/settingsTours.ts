import { openApp } from '../../browser/support/app';
import { chooseImportFile } from '../../browser/support/transfer';

const TODOIST_PROJECT = `TYPE,CONTENT,DATE
note,Keys are with Kim
task,Paint the hall,today
task,Return the drill,2020-03-14`;

/** Runs in the page. */
function suspendFileReads() {
  File.prototype.arrayBuffer = () => new Promise(() => {});
}

/** Runs in the page. */
function denyNotifications() {
  localStorage.setItem('dayfern-dev/notifications', JSON.stringify({ permission: 'denied' }));
}

export async function tourSettings({ page, ...tour }) {
  await page.addInitScript(denyNotifications);
  await openApp(page);
  await tour.openView('Settings', 'settings', 'Guest on this device');
  await page.getByRole('switch', { name: 'Proactive reminders' }).click();
  await tour.visitView('settings-notifications-off', 'appear only in the app');
  await tour.visitView('settings-data', 'Delete account');
  await page.getByRole('switch', { name: 'Memory' }).click();
  await tour.visitScreen('What Lisa remembers', 'memory-off', 'Memory is off.');
  await tour.visitSheet('Quiet time', 'quiet-time', 'Lisa stays silent');
  await tour.visitScreen('Privacy', 'privacy', 'Your tasks are yours.');
  await tour.visitSheet('Export a backup', 'export', 'Save or share');

  await tour.openView('Import tasks', 'import', 'Choose a file');
  await chooseImportFile(page, 'Budget.csv', 'Month,Total\nJanuary,120');
  await tour.visitView('import-error', 'Nothing was changed.');
  await chooseImportFile(page, 'Home.csv', TODOIST_PROJECT);
  await tour.visitView('import-preview', 'Open tasks');
  await tour.visitSheet('Import 2 tasks', 'import-result', '2 tasks imported.');
  await tour.pressButton('Import tasks');
  await chooseImportFile(page, 'Home.csv', TODOIST_PROJECT);
  await tour.visitView('import-nothing-new', 'Everything in this file is already here.');
  await tour.closeSheet();
  await page.evaluate(suspendFileReads);
  await tour.pressButton('Import tasks');
  await chooseImportFile(page, 'Home.csv', TODOIST_PROJECT);
  await tour.visitView('import-progress', 'Reading the file');
}
