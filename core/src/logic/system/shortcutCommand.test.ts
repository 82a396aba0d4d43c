import { expect, test } from 'vitest';
import { parseShortcutCommand } from './shortcutCommand';

// Swift encodes a UUID in upper case.
const ID = 'E621E1F8-C36C-495A-93FC-0C247A3E6E5F';

function parseFields(fields) {
  return parseShortcutCommand(JSON.stringify({ id: ID, title: 'Email report', ...fields }));
}

test('a command without a day gives an Inbox task', () => {
  expect(parseFields({})).toEqual({
    id: ID.toLowerCase(),
    title: 'Email report',
    notes: '',
    dueDate: null,
    source: 'shortcut',
  });
});

test('the day becomes the due date', () => {
  expect(parseFields({ day: '2027-01-09' }).dueDate).toBe('2027-01-09');
});

test('line breaks in the title become spaces', () => {
  expect(parseFields({ title: ' Email\n report ' }).title).toBe('Email report');
});

test('an overlong title is kept whole in the notes', () => {
  const title = `${'a'.repeat(199)}👨‍👩‍👧 and more`;
  expect(parseFields({ title })).toMatchObject({ title: `${'a'.repeat(199)}👨‍👩‍👧`, notes: title });
});

test.each([
  ['a blank title', { title: ' ' }],
  ['a title beyond the notes limit', { title: 'a'.repeat(2001) }],
  ['a day that does not exist', { day: '2027-02-30' }],
  ['an id that is not a UUID', { id: '../other' }],
])('refuses %s', (_description, fields) => {
  expect(parseFields(fields)).toBeNull();
});

test('refuses truncated JSON', () => {
  expect(parseShortcutCommand('{"id":')).toBeNull();
});
