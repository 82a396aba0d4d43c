import {
  addTasks,
  chooseRadio,
  disableToastTimeout,
  fillPicker,
  getTaskRing,
  openApp,
  openTab,
  saveSheet,
  THURSDAY_MORNING,
} from '../../browser/support/app';

const TASK_TITLE = 'Send the quarterly report';

export async function tourPlanner({ page, ...tour }) {
  await openApp(page, { time: THURSDAY_MORNING });
  await tour.visitView('today', 'Suggest order');
  await tour.visitSheet(`Move ${TASK_TITLE}`, 'move-menu', 'Move to bottom');
  await tour.pressButton('Search');
  await tour.fillField('Search tasks', 'the');
  await tour.visitView('search', 'To do');
  await tour.fillField('Search tasks', 'zebra');
  await tour.visitView('search-no-matches', 'No task has those words.');
  await tour.pressButton('Back');
  await tour.visitTab('Inbox', 'inbox', 'Find a piano teacher');
  await tour.visitSheet('Move Find a piano teacher', 'inbox-menu', 'Give it a date');
  await tour.visitTab('Week', 'week', 'Pay rent');
  await tour.visitSheet('Move Pay rent', 'move-to-day', 'Move to day');
  await tour.openView('Add to Tomorrow', 'week-quick-add', 'Pay rent');
  await tour.visitTab('Lists', 'lists', 'Errands');
  await tour.openView('Home', 'list', 'Fix the garden gate');
  await tour.visitSheet('Edit list', 'edit-list', 'Delete list');
  await tour.pressButton('Back');
  await tour.visitScreen('Later', 'later', 'Renew the passport');
  await tour.visitScreen('Done', 'done', 'Water the ferns');
  await tour.visitScreen('Recently deleted', 'recently-deleted', 'Order printer ink');
}

export async function tourTaskDetail({ page, ...tour }) {
  await openApp(page, { time: THURSDAY_MORNING });
  await tour.openView(TASK_TITLE, 'task', 'Priority');
  await tour.visitSheet('List', 'task-list', 'No list');
  await tour.openView('Day', 'task-day', 'Choose a date');
  await chooseRadio(page, 'Choose a date');
  await tour.visitView('task-date', 'Done');
  await tour.closeSheet();
  await tour.openView('Time', 'task-time', 'Done');
  await fillPicker(page, '08:00');
  await tour.visitSheet('Time', 'task-time-menu', 'No time');
  await tour.openView('Reminder', 'task-reminder', 'Choose a day and time');
  await chooseRadio(page, 'At the time');
  await tour.openView('Repeat', 'task-repeat', 'Custom');
  await chooseRadio(page, 'Custom');
  await tour.visitView('task-custom-repeat', 'After I finish it');
  await tour.pressButton('Done');
  await tour.openView('Make it smaller', 'consent', 'What is sent');
  await tour.visitSheet('Allow', 'smaller-steps', 'Keep the ones that help.');
  await tour.fillField('Title', '');
  await tour.openView('Save', 'task-error', 'Give the task a title.');
  await tour.visitSheet('Cancel', 'discard-changes', 'Keep editing');
  await disableToastTimeout(page);
  await tour.pressButton('Delete task');
  await tour.waitForSheetsToClose();
  await tour.fillField('Add a task', 'Bins out every Tue 7pm');
  await tour.visitView('quick-add-and-toast', 'Every Tuesday');
  await openTab(page, 'Week');
  await tour.openView('Pay rent', 'repeating-task', 'Skip this time');
}

export async function tourEmptyScreens({ page, ...tour }) {
  await openApp(page, { time: THURSDAY_MORNING });
  await tour.visitView('today', 'Nothing planned');
  await tour.visitScreen('Search', 'search', 'Find a task');
  await tour.visitTab('Inbox', 'inbox', 'Your Inbox is clear.');
  await tour.visitTab('Week', 'week', 'Tomorrow');
  await tour.visitTab('Lisa', 'chat', 'Tell Lisa');
  await tour.visitTab('Lists', 'lists', 'Create a list');
  await tour.openView('New list', 'new-list', 'Colour');
  await tour.openView('Save', 'new-list-error', 'Give the list a name.');
  await tour.fillField('Name', 'Things to sort out before the house move');
  await saveSheet(page);
  await tour.visitScreen(
    'Things to sort out before the house move',
    'list',
    'Nothing in this list',
  );
  await tour.visitScreen('Later', 'later', 'Nothing is planned');
  await tour.visitScreen('Done', 'done', 'Finished tasks gather here.');
  await tour.visitScreen('Recently deleted', 'recently-deleted', 'Nothing has been deleted');
  await tour.openView('Reviews', 'reviews', 'Weekly review');
  await page.clock.fastForward('10:00:00');
  await tour.openView('Evening review', 'review', 'A quiet day');
}

export async function tourTodayStates({ page, ...tour }) {
  await openApp(page, { time: THURSDAY_MORNING });
  await addTasks(page, 'Buy milk');
  await getTaskRing(page, 'Buy milk').click();
  await tour.openView('Done', 'today-all-done', 'That is everything for today.');
  await tour.fillField('Add a task', 'Ask about the parking permit. '.repeat(7));
  await tour.openView('Add task', 'quick-add-error', 'A title can have up to');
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
