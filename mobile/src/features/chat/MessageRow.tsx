import type { ChatMessage } from '@dayfern/core/domain/chatMessage';
import type { DayString } from '@dayfern/core/domain/time';
import { isFirstMessageOfDay } from '@dayfern/core/logic/chat/chatDays';
import { toDayString } from '@dayfern/core/logic/days';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDateFormatter } from '../../store/hooks';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { CompanionMessage } from './CompanionMessage';
import { UserMessage } from './UserMessage';

function DayLabel({ day }: { day: DayString }): ReactNode {
  return (
    <Text variant="caption" color="muted" isCentered style={styles.dayLabel}>
      {useDateFormatter().formatRelativeDay(day)}
    </Text>
  );
}

type Props = {
  message: ChatMessage;
  previousMessage: ChatMessage | undefined;
  onRetry?: (message: ChatMessage) => void;
};

/** Memoized, so that a send renders only the new row, however many are mounted. */
export const MessageRow = memo(function MessageRow({
  message,
  previousMessage,
  onRetry,
}: Props): ReactNode {
  return (
    <>
      {isFirstMessageOfDay(message, previousMessage) && (
        <DayLabel day={toDayString(message.createdAt)} />
      )}
      {message.role === 'user' ? (
        <UserMessage message={message} onRetry={onRetry} />
      ) : (
        <CompanionMessage message={message} />
      )}
    </>
  );
});

const styles = StyleSheet.create({ dayLabel: { paddingBottom: spacing.md } });
