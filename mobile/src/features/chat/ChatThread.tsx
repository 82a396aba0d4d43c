import type { ChatMessage } from '@dayfern/core/domain/chatMessage';
import type { DayString } from '@dayfern/core/domain/time';
import { isFirstMessageOfDay } from '@dayfern/core/logic/chat/chatDays';
import { isUnanswered } from '@dayfern/core/logic/chat/chatTurns';
import { toDayString } from '@dayfern/core/logic/days';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';
import { useStore } from 'zustand';
import { getChatHistory } from '../../store/chat/chatHistory';
import { useDateFormatter, useSettings } from '../../store/hooks';
import { useRuntime } from '../../store/runtime';
import { chatStrings } from '../../strings/chat';
import { commonStrings } from '../../strings/common';
import { EmptyState } from '../../ui/EmptyState';
import { Notice } from '../../ui/Notice';
import { ScreenScrollView } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { contentColumn, spacing } from '../../ui/theme';
import { RequestStatus } from '../companion/RequestStatus';
import type { RequestHandle } from '../companion/useCompanionRequest';
import { CompanionMessage } from './CompanionMessage';
import { UserMessage } from './UserMessage';

function DayLabel({ day }: { day: DayString }): ReactNode {
  return (
    <Text variant="caption" color="muted" isCentered style={styles.dayLabel}>
      {useDateFormatter().formatRelativeDay(day)}
    </Text>
  );
}

type Props = { request: RequestHandle<unknown>; onRetry: (message: ChatMessage) => void };

export function ChatThread({ request, onRetry }: Props): ReactNode {
  const history = getChatHistory(useRuntime());
  const { messages, isLoaded, hasLoadFailed } = useStore(history.state);
  const { tone } = useSettings();
  const listRef = useRef<FlatList<ChatMessage>>(null);
  const isThinking = request.status === 'thinking';

  useEffect(() => {
    if (isThinking) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [isThinking]);

  const loadFailure = hasLoadFailed ? (
    <Notice
      message={chatStrings.loadFailed}
      action={{ label: commonStrings.retry, onPress: history.loadOlderMessages }}
    />
  ) : null;

  if (messages.length === 0) {
    return (
      <ScreenScrollView>
        {loadFailure}
        {isLoaded && <EmptyState message={chatStrings.empty[tone]} />}
      </ScreenScrollView>
    );
  }

  function renderMessage({ item, index: rowIndex }: ListRenderItemInfo<ChatMessage>): ReactElement {
    const index = messages.length - 1 - rowIndex;
    // RequestStatus offers Retry for the newest message after a failure.
    const hasFailureNotice = rowIndex === 0 && request.status === 'failed';
    const canRetry = !isThinking && !hasFailureNotice && isUnanswered(messages, index);
    return (
      <View>
        {isFirstMessageOfDay(item, messages[index - 1]) && (
          <DayLabel day={toDayString(item.createdAt)} />
        )}
        {item.role === 'user' ? (
          <UserMessage message={item} onRetry={canRetry ? onRetry : undefined} />
        ) : (
          <CompanionMessage message={item} />
        )}
      </View>
    );
  }

  return (
    <FlatList
      ref={listRef}
      inverted
      role="region"
      aria-label={chatStrings.thread}
      tabIndex={0}
      data={[...messages].reverse()}
      renderItem={renderMessage}
      ListHeaderComponent={<RequestStatus request={request} />}
      ListFooterComponent={loadFailure}
      ListFooterComponentStyle={styles.loadFailure}
      onEndReached={history.loadOlderMessages}
      onEndReachedThreshold={1}
      windowSize={5}
      // Android's default clipping is unreliable with the transform of an inverted list.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // The list is inverted, so its end and its bottom padding are at the top of the screen.
  content: { ...contentColumn, flexGrow: 1, justifyContent: 'flex-end', paddingBottom: spacing.lg },
  dayLabel: { paddingBottom: spacing.md },
  loadFailure: { paddingBottom: spacing.md },
});
