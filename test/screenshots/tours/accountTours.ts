import { getAccountSession } from '@dayfern/mobile/src/store/account/accountSession';
import { PUSH_BATCH_SIZE } from '@dayfern/mobile/src/store/sync/pushChanges';
import { addTasks as saveTasks } from '@dayfern/mobile/src/store/tasks/taskActions';
import { getCodeField, requestSignInCode, submitEmail } from '../../browser/support/account';
import { addTasks, createList, openApp, openTab } from '../../browser/support/app';
import { createUniqueEmail, readLatestCode } from '../../support/mailbox';
import { seedStorage } from '../seedStorage';

const COMMIT_URL = /\/documents:commit/;
const TRANSACTION_URL = /\/documents:(batchGet|commit)/;
const COMPLETE_SIGN_IN_URL = '**/account-completeSignIn';
const PERMISSION_DENIED = {
  status: 403,
  json: { error: { status: 'PERMISSION_DENIED', message: 'Denied' } },
};

async function tourSignIn({ page, ...tour }, email) {
  await tour.pressButton('Settings');
  await tour.openView('Add an email for sync', 'email', 'Send code');
  await tour.openView('Send code', 'email-error', 'Enter an email address');
  await submitEmail(page, email);
  await tour.visitView('code', 'We sent a code');
  await page.clock.fastForward('01:00');
  await tour.openView('Continue', 'code-error', 'Enter the 6 digits');
  await getCodeField(page).fill(await readLatestCode(email));
  await tour.visitView('settings-signed-in', /^Last synced\s*Today/);
  await tour.visitSheet('Change email', 'change-email', 'Send code');
  await tour.visitSheet('Sign out', 'sign-out', 'Stay signed in');
  await tour.pressButton('Back');
}

async function tourRefusedSync({ page, ...tour }) {
  await page.route(TRANSACTION_URL, (route) => route.fulfill(PERMISSION_DENIED));
  await addTasks(page, 'Pay rent');
  await tour.visitView('sync-refused', 'Sync is paused for now');
  await tour.openView('Settings', 'settings-sync-refused', 'Sync is paused for now');
  await tour.openView('Sign out', 'sign-out-unsynced', 'would be lost');
  await tour.pressButton('Sign out');
  await page.getByText('You are signed out.').waitFor();
  await page.unroute(TRANSACTION_URL);
}

/** Replace finishes late, and removes the list and the task that are open by then. */
async function tourReplace({ page, ...tour }, email) {
  await createList(page, 'Garden');
  await tour.pressButton('Garden');
  await addTasks(page, 'Fix the gate');
  await tour.pressButton('Back');
  await openTab(page, 'Today');

  await page.route(COMPLETE_SIGN_IN_URL, (route) => route.abort('internetdisconnected'));
  await requestSignInCode(page, email);
  await getCodeField(page).fill(await readLatestCode(email));
  await tour.visitView('merge-or-replace', 'This email has tasks');
  await tour.openView('Replace', 'replace', 'Replace these tasks?');
  await tour.pressButton('Replace');
  await tour.waitForSheetsToClose();
  await tour.visitView('sign-in-unfinished', 'when Dayfern is back online');
  await tour.pressButton('Back');

  await openTab(page, 'Lists');
  await tour.pressButton('Garden');
  await tour.pressButton('Fix the gate');
  await page.unroute(COMPLETE_SIGN_IN_URL);
  await page.clock.fastForward('01:00');
  await tour.visitView('task-missing', 'This task is no longer here.');
  await tour.closeSheet();
  await tour.visitView('list-missing', 'This list is no longer here.');
}

export async function tourAccount(tour) {
  const email = createUniqueEmail();
  await openApp(tour.page);
  await addTasks(tour.page, 'Buy milk');
  await tourSignIn(tour, email);
  await tourRefusedSync(tour);
  await tourReplace(tour, email);
}

function saveSignOutReason(runtime, signOutReason) {
  return getAccountSession(runtime).update(() => ({ phase: 'guest', signOutReason }));
}

export async function tourRevokedSession({ page, ...tour }) {
  await seedStorage(page, (runtime) => saveSignOutReason(runtime, 'sessionRevoked'));
  await openApp(page);
  await tour.visitView('session-revoked', 'You are signed out here');
}

export async function tourAccountNotices({ page, ...tour }) {
  await seedStorage(page, (runtime) => {
    saveTasks(runtime, Array(PUSH_BATCH_SIZE + 1).fill({ title: 'Buy milk', source: 'typed' }));
    return saveSignOutReason(runtime, 'accountDeleted');
  });
  await openApp(page);
  await tour.visitView('account-gone', 'You are a guest again');
  await tour.visitSheet('Erase this device', 'erase-device', 'Erase this device?');

  // The later route takes precedence, so the first batch is committed and the second stays pending.
  await tour.suspendRequests(COMMIT_URL);
  await page.route(COMMIT_URL, (route) => route.continue(), { times: 1 });
  const email = createUniqueEmail();
  await requestSignInCode(page, email);
  await getCodeField(page).fill(await readLatestCode(email));
  await tour.waitForSheetsToClose();
  await tour.openView('Back', 'sync-progress', 'You can carry on as usual.');

  await tour.disconnectServer();
  await tour.pressButton('Settings');
  await tour.openView('Delete account', 'delete-account', 'Delete everything');
  await tour.pressButton('Delete everything');
  await tour.waitForSheetsToClose();
  await tour.visitView('deletion-unfinished', 'This device is erased.');
}
