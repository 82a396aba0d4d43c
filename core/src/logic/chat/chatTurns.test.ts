import { expect, test } from 'vitest';
import { MAX_CHAT_TURN_COUNT } from '../../ports/companion';
import { isUnanswered, listChatTurns } from './chatTurns';

const QUESTION = { role: 'user', text: 'Question' };
const ANSWER = { role: 'companion', text: 'Answer' };
const CANCELLED = { role: 'user', text: 'Cancelled' };
const LATEST = { role: 'user', text: 'Latest' };
const LONG_THREAD = [...Array(20).fill([QUESTION, ANSWER]).flat(), LATEST];

test('a user message is unanswered unless a reply follows it', () => {
  const messages = [CANCELLED, QUESTION, ANSWER, LATEST];
  expect(messages.map((_, index) => isUnanswered(messages, index))).toEqual([
    true,
    false,
    false,
    true,
  ]);
});

test('an earlier unanswered message is not sent', () => {
  expect(listChatTurns([QUESTION, ANSWER, CANCELLED, LATEST])).toEqual([QUESTION, ANSWER, LATEST]);
});

test('a turn holds only the role and the text', () => {
  expect(listChatTurns([{ ...LATEST, id: 'message1', createdAt: 1 }])).toEqual([LATEST]);
});

test('a long thread is cut to the latest whole exchanges', () => {
  expect(listChatTurns(LONG_THREAD)).toEqual(LONG_THREAD.slice(-(MAX_CHAT_TURN_COUNT - 1)));
});
