import { findTaskByTitle, importText, readImportFixture } from '@dayfern/test/support/importFiles';
import { expect, test } from 'vitest';

const home = importText('Home.csv', readImportFixture('Home.csv'));

function importRows(...rows) {
  return importText('Work.csv', ['TYPE,CONTENT,DATE,INDENT,DESCRIPTION', ...rows].join('\n'));
}

test('the tasks are in a list named after the file', () => {
  expect(home.lists).toMatchObject([{ name: 'Home' }]);
  expect(home.tasks.map((task) => task.listId)).toEqual(Array(5).fill(home.lists[0].id));
});

test.each(['Home (1).csv', 'backup/Home [2203306141].csv'])(
  '%s is the same project',
  (fileName) => {
    expect(importText(fileName, readImportFixture('Home.csv'))).toEqual(home);
  },
);

test('the Inbox project makes no list', () => {
  expect(importText('Inbox.csv', 'TYPE,CONTENT\ntask,Alpha')).toMatchObject({
    lists: [],
    tasks: [{ listId: null }],
  });
});

test('priority 1 is the highest and 4 is none', () => {
  expect(home.tasks.map((task) => task.priority)).toEqual(['high', 'none', 'low', 'none', 'high']);
});

test('subtasks of any depth become steps', () => {
  expect(findTaskByTitle(home, 'Paint the hall').steps).toMatchObject([
    { title: 'Buy brushes' },
    { title: 'Tape the skirting' },
  ]);
});

test('a comment follows the description in the notes', () => {
  expect(findTaskByTitle(home, 'Paint the hall').notes).toBe(
    'Two coats, "eggshell" finish\n\nAsk Zoë for the ladder',
  );
});

test('a date in another language goes into the notes, with the section', () => {
  expect(findTaskByTitle(home, 'Rosen schneiden')).toMatchObject({
    dueDate: null,
    notes: 'Date: jeden Samstag\nSection: Garden',
  });
});

test('a deadline is the day of a task without a date', () => {
  expect(findTaskByTitle(home, 'Order bulbs').dueDate).toBe('2027-02-03');
});

test.each([
  ['9 Mar', { dueDate: '2027-03-09', dueTime: null }],
  ['20 Dec', { dueDate: '2026-12-20' }],
  ['Mar 9 14:30', { dueDate: '2027-03-09', dueTime: '14:30' }],
  ['9 Mar 2025', { dueDate: '2025-03-09' }],
  ['2027-07-01T23:30:00Z', { dueDate: '2027-07-02', dueTime: '00:30' }],
  ['every Monday at 8am', { dueDate: '2027-01-11', dueTime: '08:00', repeat: { weekdays: [1] } }],
  ['ev day at 7am', { dueDate: '2027-01-07', dueTime: '07:00', repeat: { unit: 'day' } }],
  ['every! 3 days', { repeat: { interval: 3, afterCompletion: true } }],
  ['every 27', { dueDate: '2027-01-27', repeat: { unit: 'month', dayOfMonth: 27 } }],
  ['every 3rd friday', { dueDate: null, repeat: null, notes: 'Date: every 3rd friday' }],
  ['every 2nd friday', { dueDate: null, repeat: null, notes: 'Date: every 2nd friday' }],
])('DATE "%s"', (date, expected) => {
  expect(importRows(`task,Alpha,${date}`).tasks).toMatchObject([expected]);
});

test('"today" is the day in the given time zone', () => {
  const { tasks } = importText('Work.csv', 'TYPE,CONTENT,DATE\ntask,Alpha,today', {
    timeZone: 'Pacific/Honolulu',
  });
  expect(tasks[0].dueDate).toBe('2027-01-06');
});

test('a date that can be read two ways is kept in the notes and named', () => {
  expect(importRows('task,Alpha,03/04/2027')).toMatchObject({
    tasks: [{ dueDate: null, notes: 'Date: 03/04/2027' }],
    skipped: [{ reason: 'unclearDate', name: 'Alpha (03/04/2027)' }],
  });
});

test("a subtask's description, comment and date go into the parent's notes", () => {
  const { tasks } = importRows('task,Trip,,1', 'task,Visa,9 Mar,2,Two photos', 'note,Ask Kim');
  expect(tasks[0].notes).toBe('Visa\nTwo photos\nAsk Kim\nDate: 9 Mar');
});

test('the tail of a long title goes into the notes, with no emoji cut', () => {
  const { tasks } = importRows(`task,${'a'.repeat(199)}👨‍👩‍👧tail`);
  expect(tasks).toMatchObject([{ title: `${'a'.repeat(199)}👨‍👩‍👧`, notes: '…tail' }]);
});

test('subtasks beyond the step limit go into the notes', () => {
  const subtaskRows = Array.from({ length: 101 }, (_, index) => `task,Item ${index + 1},,2`);
  const [task] = importRows('task,Pack,,1', ...subtaskRows).tasks;
  expect(task.steps).toHaveLength(100);
  expect(task.notes).toBe('☐ Item 101');
});

test('notes over the limit are named, and keep the unread date', () => {
  const { tasks, skipped } = importRows(`task,Alpha,someday,1,${'x'.repeat(16_383)}`);
  expect(tasks[0].notes).toBe(`Date: someday\n\n${'x'.repeat(1985)}`);
  expect(skipped).toEqual([{ reason: 'longNotes', name: 'Alpha' }]);
});

test.each([
  ['note,About this project', { reason: 'projectText', name: 'About this project' }],
  ['section,Empty', { reason: 'projectText', name: 'Empty' }],
  ['task,', { reason: 'untitledTask', name: '2' }],
  ['goal,Alpha', { reason: 'unknownRow', name: 'Alpha' }],
])('the row "%s" is named as skipped', (row, expected) => {
  expect(importRows(row).skipped).toEqual([expected]);
});

test('a relative reminder row sets the reminder', () => {
  const text =
    'TYPE,CONTENT,DATE,REMINDER_TYPE,REMINDER_OFFSET\ntask,Alpha,9 Mar 10:00\nreminder,Alpha,,relative,15';
  expect(importText('Work.csv', text).tasks[0].reminderAt).toBe('2027-03-09T09:45');
});

test('tasks with the same title get different ids', () => {
  const { tasks } = importRows('task,Alpha', 'task,Alpha');
  expect(tasks[0].id).not.toBe(tasks[1].id);
});

test('a task keeps its id when a later export adds a row above it', () => {
  expect(importRows('task,New', 'task,Alpha').tasks[1].id).toBe(
    importRows('task,Alpha').tasks[0].id,
  );
});

test.each(['urgent', '9'])('the priority "%s" goes into the notes and is named', (priority) => {
  expect(importText('Work.csv', `TYPE,CONTENT,PRIORITY\ntask,Alpha,${priority}`)).toMatchObject({
    tasks: [{ priority: 'none', notes: `Priority: ${priority}` }],
    skipped: [{ reason: 'unclearPriority', name: `Alpha (${priority})` }],
  });
});
