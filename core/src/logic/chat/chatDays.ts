import type { ChatMessage } from '../../domain/chatMessage';
import { toDayString } from '../days';

export function isFirstMessageOfDay(
  message: ChatMessage,
  previousMessage: ChatMessage | undefined,
): boolean {
  return (
    !previousMessage || toDayString(previousMessage.createdAt) !== toDayString(message.createdAt)
  );
}
