import { importText } from '@dayfern/test/support/importFiles';
import { expect, test } from 'vitest';

test('has one task a line, without bullets or blank lines', () => {
  const { tasks } = importText('list.txt', 'Milk, eggs\r\n\r\n- Bread\n2. Call Kim\n• 3 lemons\n');
  expect(tasks.map((task) => task.title)).toEqual(['Milk, eggs', 'Bread', 'Call Kim', '3 lemons']);
});

test('marks a ticked box as done', () => {
  expect(importText('list.md', '- [x] Alpha\n- [ ] Beta').tasks).toMatchObject([
    { title: 'Alpha', status: 'done' },
    { title: 'Beta', status: 'open' },
  ]);
});

test('marks a line with a tick emoji as done', () => {
  expect(importText('list.txt', '☑️ Alpha\n✅ Beta').tasks).toMatchObject([
    { title: 'Alpha', status: 'done' },
    { title: 'Beta', status: 'done' },
  ]);
});

test('keeps a heading in the notes of its tasks', () => {
  expect(importText('list.md', '## Garden\n- Mow').tasks).toMatchObject([
    { title: 'Mow', notes: 'Section: Garden' },
  ]);
});

test('names a heading without tasks', () => {
  expect(importText('list.md', '# Home\n## Garden\n- Mow').skipped).toEqual([
    { reason: 'projectText', name: 'Home' },
  ]);
});

test('makes no task of a horizontal rule or a code fence', () => {
  expect(importText('list.md', '```text\nMow\n---\n```').tasks).toMatchObject([{ title: 'Mow' }]);
});

test('turns a nested bullet into a step', () => {
  expect(importText('list.md', '- Trip\n  - Tickets').tasks).toMatchObject([
    { title: 'Trip', steps: [{ title: 'Tickets' }] },
  ]);
});
