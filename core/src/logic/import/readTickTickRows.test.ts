import { findTaskByTitle, importText, readImportFixture } from '@dayfern/test/support/importFiles';
import Papa from 'papaparse';
import { expect, test } from 'vitest';

const backup = importText('TickTick.csv', readImportFixture('TickTick.csv'));

function importRows(...rows) {
  return importText(
    'TickTick.csv',
    Papa.unparse(rows.map((row) => ({ 'List Name': 'Work', Title: 'Alpha', ...row }))),
  );
}

test('each list but the Inbox becomes a list', () => {
  expect(backup.lists).toMatchObject([{ name: 'Travel' }]);
  expect(findTaskByTitle(backup, 'Choir practice').listId).toBeNull();
});

test("an all-day instant is a day in the task's own zone", () => {
  expect(findTaskByTitle(backup, 'Pack for Nîmes')).toMatchObject({
    dueDate: '2026-07-15',
    dueTime: null,
  });
});

test.each(['', 'Mars/Olympus'])(
  'the Timezone "%s" falls back to the zone of the user',
  (Timezone) => {
    const { tasks } = importRows({ 'Due Date': '2027-07-01T08:30:00+0000', Timezone });
    expect(tasks).toMatchObject([{ dueDate: '2027-07-01', dueTime: '09:30' }]);
  },
);

test('Status 0 is open, whatever Completed Time says', () => {
  expect(findTaskByTitle(backup, 'Choir practice')).toMatchObject({
    status: 'open',
    completedAt: null,
  });
});

test('a finished task keeps its completion time', () => {
  expect(findTaskByTitle(backup, 'Renew the railcard')).toMatchObject({
    status: 'done',
    completedAt: Date.parse('2026-05-20T16:00:00Z'),
  });
});

test('Status 1 is finished even without a Completed Time', () => {
  expect(importRows({ Status: '1' }).tasks).toMatchObject([{ status: 'done' }]);
});

test('an abandoned task is left out and named', () => {
  expect(findTaskByTitle(backup, 'Learn Occitan')).toBeUndefined();
  expect(backup.skipped).toEqual([{ reason: 'abandonedTask', name: 'Learn Occitan' }]);
});

test('medium and high priority are both high', () => {
  const { tasks } = importRows(...['0', '1', '3', '5'].map((Priority) => ({ Priority })));
  expect(tasks.map((task) => task.priority)).toEqual(['none', 'low', 'high', 'high']);
});

test('checklist lines, and a child row above its parent, become steps', () => {
  expect(findTaskByTitle(backup, 'Pack for Nîmes')).toMatchObject({
    notes: 'Cabin bag only\n\nTags: summer',
    steps: [
      { title: 'Passport', done: false },
      { title: 'Charger', done: true },
      { title: 'Book the taxi', done: false },
    ],
  });
});

test("a child's date, reminder and priority go into the parent's notes", () => {
  const child = { Title: 'Beta', parentId: '1', taskId: '2', Priority: '5', Reminder: '-PT1H' };
  const { tasks } = importRows(
    { ...child, 'Due Date': '2027-02-01T10:00:00+0000' },
    { taskId: '1' },
  );
  expect(tasks[0].notes).toBe(
    'Beta\nDate: 2027-02-01 10:00\nReminder: 2027-02-01 09:00\nPriority: high',
  );
});

test('a child whose parent is missing is a task', () => {
  expect(importRows({ taskId: '1', parentId: '99' }).tasks).toMatchObject([{ title: 'Alpha' }]);
});

test('an open child of a finished parent is an open task', () => {
  const { tasks } = importRows(
    { Title: 'Beta', taskId: '2', parentId: '1', Status: '0' },
    { taskId: '1', Status: '2' },
  );
  expect(tasks).toMatchObject([{ title: 'Beta', status: 'open' }, { steps: [] }]);
});

test('a cycle of parents loses no row', () => {
  const { tasks } = importRows(
    { taskId: '1', parentId: '2' },
    { Title: 'Beta', taskId: '2', parentId: '1' },
  );
  expect(tasks).toMatchObject([{ title: 'Alpha', steps: [{ title: 'Beta' }] }]);
});

test('the reminder is relative to the due time', () => {
  expect(findTaskByTitle(backup, 'Choir practice').reminderAt).toBe('2027-01-12T18:00');
});

test.each([
  ['RRULE:FREQ=DAILY;INTERVAL=3', { repeat: { unit: 'day', interval: 3 }, notes: '' }],
  ['FREQ=WEEKLY;WKST=MO;BYDAY=MO,FR', { repeat: { unit: 'week', weekdays: [1, 5] } }],
  ['FREQ=MONTHLY;BYMONTHDAY=-1', { repeat: { unit: 'month', dayOfMonth: 31 } }],
  ['FREQ=YEARLY', { repeat: { unit: 'year', month: 2, dayOfMonth: 1 } }],
  ['FREQ=DAILY;COUNT=5', { repeat: { unit: 'day' }, notes: 'Repeat: FREQ=DAILY;COUNT=5' }],
  ['FREQ=MONTHLY;BYDAY=2TU', { repeat: null, notes: 'Repeat: FREQ=MONTHLY;BYDAY=2TU' }],
  ['FREQ=DAILY;INTERVAL=0', { repeat: null }],
])('Repeat "%s"', (Repeat, expected) => {
  expect(importRows({ 'Due Date': '2027-02-01T00:00:00+0000', Repeat }).tasks).toMatchObject([
    expected,
  ]);
});

test('a date that can be read two ways is kept in the notes and named', () => {
  expect(importRows({ 'Due Date': '3/4/2027 10:00' })).toMatchObject({
    tasks: [{ dueDate: null, notes: 'Date: 3/4/2027 10:00' }],
    skipped: [{ reason: 'unclearDate', name: 'Alpha (3/4/2027 10:00)' }],
  });
});

test('a folder is named once as left out', () => {
  expect(importRows({ 'Folder Name': 'Life' }, { 'Folder Name': 'Life' }).skipped).toEqual([
    { reason: 'folder', name: 'Life' },
  ]);
});

test('a list name over the limit is shortened and named', () => {
  expect(importRows({ 'List Name': 'n'.repeat(41) })).toMatchObject({
    lists: [{ name: 'n'.repeat(40) }],
    skipped: [{ reason: 'longListName' }],
  });
});

test.each(['#VALUE!', '4'])('the priority "%s" goes into the notes and is named', (Priority) => {
  expect(importRows({ Priority })).toMatchObject({
    tasks: [{ priority: 'none', notes: `Priority: ${Priority}` }],
    skipped: [{ reason: 'unclearPriority', name: `Alpha (${Priority})` }],
  });
});
