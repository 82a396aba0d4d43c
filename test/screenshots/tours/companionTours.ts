import { addTasks } from '@dayfern/mobile/src/store/tasks/taskActions';
import { openApp, openTab } from '../../browser/support/app';
import {
  grantConsent,
  openReviews,
  sendMessage,
  THURSDAY_EVENING,
} from '../../browser/support/lisa';
import { OFFER_TASKS } from '../sampleData';
import { seedStorage } from '../seedStorage';

export async function tourCompanion({ page, ...tour }) {
  await openApp(page, { time: THURSDAY_EVENING });
  await tour.openView('Voice note', 'capture-review', 'Lisa heard');
  await tour.pressButton('Discard');
  await tour.waitForSheetsToClose();
  await tour.visitView('today-evening', 'Suggest order');
  await tour.pressButton('Suggest order');
  await tour.visitSheet('Allow', 'suggested-order', 'Keep mine');
  await tour.visitTab('Lisa', 'chat', 'Suggested task');
  await tour.visitSheet('Edit', 'edit-proposal', 'New task');
  await tour.pressButton('Dismiss');
  await tour.openView('Remember', 'chat-answered-cards', 'Remembered');
  await tour.openView('Chat options', 'chat-menu', 'Clear chat');
  await tour.visitSheet('Clear chat', 'clear-chat', 'Clear this chat?');
  await tour.pressButton('Chat options');
  await tour.openView('What Lisa remembers', 'memory', 'From chat');
  await tour.visitSheet('Add something to remember', 'add-memory', 'Save');
  await tour.pressButton('Back');
  await openReviews(page);
  await tour.visitView('reviews', 'Earlier');
  await tour.visitScreen('Evening review, Wednesday', 'past-review', 'Edit note');
  await tour.openView('Evening review', 'review', 'Ask Lisa');
  await tour.openView('Ask Lisa', 'review-with-note', 'Edit note');
  await tour.visitSheet('Edit note', 'edit-note', 'Save');
}

export async function tourRequestStates({ page, ...tour }) {
  await seedStorage(page, (runtime) => addTasks(runtime, OFFER_TASKS));
  await openApp(page, { time: THURSDAY_EVENING });
  await tour.visitView('reminder-offer', 'Reminders are silent');

  await tour.suspendRequests('**/companion-{suggestOrder,chat}');
  await tour.pressButton('Suggest order');
  await grantConsent(page);
  await tour.visitView('order-thinking', 'Lisa is thinking');
  await tour.closeSheet();
  await openTab(page, 'Lisa');
  await sendMessage(page, 'Plan my day');
  await tour.visitView('chat-thinking', 'Lisa is thinking');
  await tour.pressButton('Cancel');

  await tour.disconnectServer();
  await sendMessage(page, 'Remind me to call the dentist');
  await tour.visitView('chat-offline', 'Lisa needs a connection');
  await tour.fillField('Message Lisa', 'There is so much to do. '.repeat(90));
  await tour.visitView('chat-error', 'A message can have up to');
  await openTab(page, 'Today');
  await tour.visitSheet('Suggest order', 'order-offline', 'Lisa needs a connection');
  await openReviews(page);
  await tour.pressButton('Evening review');
  await tour.openView('Ask Lisa', 'review-offline-and-move-prompt', 'Lisa needs a connection');
}
