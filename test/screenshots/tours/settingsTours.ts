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

export async function tourSettings({ page, ...tour }) {
  await openApp(page);
  await tour.openView('Settings', 'settings', 'Guest on this device');
  await page.getByRole('switch', { name: 'Memory' }).click();
  await tour.visitScreen('What Lisa remembers', 'memory-off', 'Memory is off.');
  await tour.visitSheet('Quiet time', 'quiet-time', 'Lisa stays silent');
  await tour.visitScreen('Privacy', 'privacy', 'Your tasks are yours.');

  await tour.openView('Import tasks', 'import', 'Choose a file');
  await chooseImportFile(page, 'Budget.csv', 'Month,Total\nJanuary,120');
  await tour.visitView('import-error', 'Nothing was changed.');
  await chooseImportFile(page, 'Home.csv', TODOIST_PROJECT);
  await tour.visitView('import-preview', 'Open tasks');
  await tour.visitSheet('Import 2 tasks', 'import-result', '2 tasks imported.');
  await page.evaluate(suspendFileReads);
  await tour.pressButton('Import tasks');
  await chooseImportFile(page, 'Home.csv', TODOIST_PROJECT);
  await tour.visitView('import-progress', 'Reading the file');
}
