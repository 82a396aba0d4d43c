import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildDoneLink, buildTaskLink, parseAppLink } from './appLinks';

test.each([
  ['dayfern://inbox', { kind: 'tab', tab: 'Inbox' }],
  ['Dayfern:///WEEK/', { kind: 'tab', tab: 'Week' }],
  ['dayfern://', { kind: 'app' }],
  ['https://example.com/today', { kind: 'app' }],
  ['dayfern://expo-sharing', { kind: 'share' }],
  [buildTaskLink('a-1_2'), { kind: 'task', taskId: 'a-1_2', doneToken: null }],
  [buildDoneLink('a', 'secret'), { kind: 'task', taskId: 'a', doneToken: 'secret' }],
  ['dayfern://capture?source=widget', { kind: 'capture', text: '', source: 'widget' }],
  ['dayfern://capture?source=voice', { kind: 'capture', text: '', source: 'typed' }],
  ['dayfern://capture?text=a+%2B+b=c', { kind: 'capture', text: 'a + b=c', source: 'typed' }],
])('parses %s', (url, expectedLink) => {
  expect(parseAppLink(url)).toEqual(expectedLink);
});

test.each([
  ['an unknown route', 'dayfern://delete-account'],
  ['a missing task id', 'dayfern://task/'],
  ['a path in the task id', 'dayfern://task/../today'],
  ['an invalid percent-encoding', 'dayfern://capture?text=%E0%A4'],
  ['an oversize link', `dayfern://capture?text=${'a'.repeat(20_000)}`],
])('refuses %s', (_description, url) => {
  expect(parseAppLink(url)).toEqual({ kind: 'malformed' });
});

test('any encoded text reaches the capture link unchanged', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      expect(parseAppLink(`dayfern://capture?text=${encodeURIComponent(text)}`).text).toBe(text);
    }),
    { seed: 1 },
  );
});
