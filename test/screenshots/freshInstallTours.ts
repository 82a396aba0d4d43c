import { renderScreenshot } from '@dayfern/dev/eval/renderScreenshot';
import { getCodeField, submitEmail } from '../browser/support/account';
import { addTasks, getSheet, openApp, THURSDAY_MORNING } from '../browser/support/app';
import { isFunctionUrl, pickImage } from '../browser/support/capture';
import { buyPlus } from '../browser/support/plus';
import { chooseImportFile } from '../browser/support/transfer';
import { createUniqueEmail, readLatestCode } from '../support/mailbox';

const TODOIST_PROJECT = `TYPE,CONTENT,DATE
note,Keys are with Kim
task,Paint the hall,today
task,Return the drill,2020-03-14`;

async function tourEmptyScreens({ page, ...tour }) {
  await openApp(page, { time: THURSDAY_MORNING });
  await tour.visitView('today', 'Nothing planned');
  await tour.visitScreen('Search', 'search', 'Find a task');
  await tour.visitTab('Inbox', 'inbox', 'Your Inbox is clear.');
  await tour.visitTab('Week', 'week', 'Tomorrow');
  await tour.visitTab('Lists', 'lists', 'Create a list');
  await tour.visitSheet('New list', 'new-list', 'Colour');
  await tour.visitScreen('Done', 'done', 'Finished tasks gather here.');
  await tour.visitScreen('Reviews', 'reviews', 'Weekly review');
  await tour.visitTab('Lisa', 'chat', 'Tell Lisa');
  await page.route(isFunctionUrl, (route) => route.abort('internetdisconnected'));
  await tour.openView('Plan my day', 'chat-offline', 'Lisa needs a connection');
}

async function tourFreshStart({ page, ...tour }) {
  await openApp(page, { time: THURSDAY_MORNING });
  await addTasks(
    page,
    'Call the bank',
    'Fix the bike',
    'Book the boiler service',
    'Return library books',
    'Sort the shed',
    'Weed the garden',
    'File the tax return',
  );
  await page.clock.fastForward('24:00:00');
  await tour.visitView('fresh-start-offer', 'A lighter day?');
  await tour.openView('Fresh start', 'fresh-start', 'Nothing is deleted.');
  await tour.openView('Fix the bike', 'fresh-start-days', 'No day');
}

async function tourCapture({ page, ...tour }) {
  await openApp(page);
  await tour.openView('Capture', 'capture', 'Choose an image');
  await tour.openView('Record', 'recording', 'Stop recording');
  await tour.pressButton('Discard');
  await tour.openView('Choose an image', 'upgrade', 'a month');
  await page.getByRole('link', { name: 'Terms' }).click();
  await tour.visitView('terms', 'The plan');
  await tour.closeSheet();
  await tour.closeSheet();
  await getSheet(page).getByRole('textbox').fill('Buy milk\nCall mum tomorrow at 6pm');
  await tour.visitView('capture-typed', 'Save 2 tasks');
  await tour.pressButton('Save 2 tasks');

  await buyPlus(page);
  await page.route(isFunctionUrl, (route) => route.abort('internetdisconnected'));
  await pickImage(page, await renderScreenshot('note', ['call dentist, pay rent']));
  await tour.visitView('capture-offline', 'when you are back online');
  await tour.openView('Type it myself', 'type-it-myself', 'Save tasks');
}

async function tourSettings({ page, ...tour }) {
  await openApp(page);
  await tour.openView('Settings', 'settings', 'Guest on this device');
  await tour.visitScreen('What Lisa remembers', 'memory', 'Nothing yet.');
  await tour.visitSheet('Quiet time', 'quiet-time', 'Lisa stays silent');
  await tour.visitScreen('Privacy', 'privacy', 'Your tasks are yours.');
  await tour.visitSheet('Delete account', 'delete-account', 'Delete everything');
  await tour.openView('Import tasks', 'import', 'Choose a file');
  await chooseImportFile(page, 'Home.csv', TODOIST_PROJECT);
  await tour.visitView('import-preview', 'Open tasks');
  await tour.visitSheet('Import 2 tasks', 'import-result', '2 tasks imported.');

  const email = createUniqueEmail();
  await tour.openView('Add an email for sync', 'email', 'Send code');
  await tour.openView('Send code', 'email-error', 'Enter an email address');
  await submitEmail(page, email);
  await tour.visitView('code', 'We sent a code');
  await getCodeField(page).fill(await readLatestCode(email));
  await tour.visitView('settings-signed-in', 'Last synced');
  await tour.openView('Sign out', 'sign-out', 'Stay signed in');
}

export const FRESH_INSTALL_TOURS = {
  'empty screens': tourEmptyScreens,
  'fresh start': tourFreshStart,
  capture: tourCapture,
  settings: tourSettings,
};
