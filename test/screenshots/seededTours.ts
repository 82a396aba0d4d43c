import { chooseRadio, openApp, THURSDAY_MORNING } from '../browser/support/app';
import { openReviews, THURSDAY_EVENING } from '../browser/support/lisa';

const TASK_TITLE = 'Send the quarterly report';

async function tourPlanner({ page, ...tour }) {
  await openApp(page, { time: THURSDAY_MORNING });
  await tour.visitView('today', 'Suggest order');
  await tour.visitSheet(`Move ${TASK_TITLE}`, 'move-menu', 'Move to bottom');
  await tour.pressButton('Search');
  await page.getByRole('textbox', { name: 'Search tasks' }).fill('the');
  await tour.visitView('search', 'To do');
  await tour.pressButton('Back');
  await tour.visitTab('Inbox', 'inbox', 'Find a piano teacher');
  await tour.visitSheet('Move Find a piano teacher', 'inbox-menu', 'Give it a date');
  await tour.visitTab('Week', 'week', 'Pay rent');
  await tour.visitTab('Lists', 'lists', 'Errands');
  await tour.openView('Home', 'list', 'Fix the garden gate');
  await tour.visitSheet('Edit list', 'edit-list', 'Delete list');
  await tour.pressButton('Back');
  await tour.visitScreen('Later', 'later', 'Renew the passport');
  await tour.visitScreen('Done', 'done', 'Water the ferns');
  await tour.visitScreen('Recently deleted', 'recently-deleted', 'Order printer ink');
}

async function tourTaskDetail({ page, ...tour }) {
  await openApp(page, { time: THURSDAY_MORNING });
  await tour.openView(TASK_TITLE, 'task', 'Priority');
  await tour.visitSheet('List', 'task-list', 'No list');
  await tour.visitSheet('Day', 'task-day', 'Choose a date');
  await tour.visitSheet('Time', 'task-time', 'Done');
  await tour.visitSheet('Reminder', 'task-reminder', 'Choose a day and time');
  await tour.openView('Repeat', 'task-repeat', 'Custom');
  await chooseRadio(page, 'Custom');
  await tour.visitView('task-custom-repeat', 'After I finish it');
  await tour.pressButton('Done');
  await tour.openView('Make it smaller', 'consent', 'What is sent');
  await tour.visitSheet('Allow', 'smaller-steps', 'Keep the ones that help.');
  await tour.visitSheet('Cancel', 'discard-changes', 'Keep editing');
  await tour.pressButton('Delete task');
  await tour.waitForSheetsToClose();
  await page.getByRole('textbox', { name: 'Add a task' }).fill('Bins out every Tue 7pm');
  await tour.visitView('quick-add-and-toast', 'Every Tuesday');
}

async function tourCompanion({ page, ...tour }) {
  await openApp(page, { time: THURSDAY_EVENING });
  await tour.visitView('today-evening', 'Suggest order');
  await tour.visitSheet('Voice note', 'capture-review', 'Lisa heard');
  await tour.pressButton('Suggest order');
  await tour.visitSheet('Allow', 'suggested-order', 'Keep mine');
  await tour.visitTab('Lisa', 'chat', 'Suggested task');
  await tour.visitSheet('Edit', 'edit-proposal', 'New task');
  await tour.openView('Chat options', 'chat-menu', 'Clear chat');
  await tour.openView('What Lisa remembers', 'memory', 'From chat');
  await tour.visitSheet('Add something to remember', 'add-memory', 'Save');
  await tour.pressButton('Back');
  await openReviews(page);
  await tour.visitView('reviews', 'Earlier');
  await tour.openView('Evening review', 'review', 'Ask Lisa');
  await tour.openView('Ask Lisa', 'review-with-note', 'Edit note');
  await tour.visitSheet('Edit note', 'edit-note', 'Save');
}

/** Tours that need `seedStorage` first. */
export const SEEDED_TOURS = {
  planner: tourPlanner,
  'task detail': tourTaskDetail,
  companion: tourCompanion,
};
