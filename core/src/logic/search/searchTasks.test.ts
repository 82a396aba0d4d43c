import { expect, test } from 'vitest';
import { createTask } from '../../domain/task';
import { cacheSearchTextBatch, findMatchExcerpt, searchTasks } from './searchTasks';

function createTitledTask(title, fields = {}) {
  return createTask({ id: title, title, source: 'typed', ...fields }, 0);
}

function isMatch(task, query) {
  return searchTasks([task], query, 1).length === 1;
}

const REPORT = createTitledTask('Send the report', {
  notes: 'The figures are in the shared drive',
  steps: [{ id: 'step', title: 'Write a summary', done: false, order: 1 }],
});

test.each(['rep', 'figures', 'summary', 'summary  send'])('%j matches the task', (query) => {
  expect(isMatch(REPORT, query)).toBe(true);
});

test.each(['', '  ', 'report taxes', 'reportthe', '.*'])('%j does not match the task', (query) => {
  expect(isMatch(REPORT, query)).toBe(false);
});

test.each([
  ['Café', 'CAFE'],
  ['Cafe\u0301', 'café'],
  ['Straße', 'strasse'],
  ['Łódź', 'lodz'],
  ['Søren', 'soren'],
  ['İstanbul', 'istanbul'],
  ['Việt Nam', 'viet nam'],
  ['οδός', 'ΟΔΟΣ'],
  ['Mum’s', "mum's"],
  ['ＡＢＣ', 'abc'],
])('%s and %s match each other', (first, second) => {
  expect(isMatch(createTitledTask(first), second)).toBe(true);
  expect(isMatch(createTitledTask(second), first)).toBe(true);
});

test('a Devanagari vowel sign is not treated as an accent', () => {
  expect(isMatch(createTitledTask('कम'), 'काम')).toBe(false);
});

test('a search covers both the cached and the uncached tasks', () => {
  const tasks = ['Buy milk', 'Call Jo', 'Buy tea'].map((title) => createTitledTask(title));
  cacheSearchTextBatch(tasks, 2);
  expect(searchTasks(tasks, 'buy', 3).map((task) => task.title)).toEqual(['Buy milk', 'Buy tea']);
});

test('the matches keep their order and stop at the limit', () => {
  const tasks = ['Buy milk', 'Call Jo', 'Buy tea', 'Buy jam'].map((title) =>
    createTitledTask(title),
  );
  expect(searchTasks(tasks, 'buy', 2).map((task) => task.title)).toEqual(['Buy milk', 'Buy tea']);
});

test.each([
  ['report', undefined],
  ['report SHARED', '…in the shared drive'],
  ['summ', 'Write a summary'],
])('the excerpt for %j is %j', (query, expectedExcerpt) => {
  expect(findMatchExcerpt(REPORT, query)).toBe(expectedExcerpt);
});
