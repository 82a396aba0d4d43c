import type { ChatMessage } from '../../domain/chatMessage';
import { MAX_CHAT_TURN_COUNT } from '../../ports/companion';

type ChatTurn = Pick<ChatMessage, 'role' | 'text'>;

/** `messages` is oldest first. A reply always directly follows the message that it answers. */
export function isUnanswered(messages: readonly ChatTurn[], index: number): boolean {
  return messages[index]?.role === 'user' && messages[index + 1]?.role !== 'companion';
}

/**
 * The latest answered exchanges, then the last message. Earlier unanswered messages are left out,
 * because the user may have cancelled them. The first turn is always the user's.
 */
export function listChatTurns(messages: readonly ChatTurn[]): ChatTurn[] {
  const turns = messages
    .filter((_, index) => index === messages.length - 1 || !isUnanswered(messages, index))
    .slice(-MAX_CHAT_TURN_COUNT)
    .map(({ role, text }) => ({ role, text }));
  return turns[0]?.role === 'companion' ? turns.slice(1) : turns;
}
