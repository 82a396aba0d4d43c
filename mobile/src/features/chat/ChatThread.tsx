import type { ChatMessage } from '@dayfern/core/domain/chatMessage';
import { isUnanswered } from '@dayfern/core/logic/chat/chatTurns';
import { useEffect, useRef, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { getChatHistory } from '../../store/chat/chatHistory';
import { useSettings } from '../../store/hooks';
import { useRuntime } from '../../store/runtime';
import { chatStrings } from '../../strings/chat';
import { commonStrings } from '../../strings/common';
import { EmptyState } from '../../ui/EmptyState';
import { Notice } from '../../ui/Notice';
import { ScreenScrollView } from '../../ui/Screen';
import { contentColumn, spacing } from '../../ui/theme';
import { RequestStatus } from '../companion/RequestStatus';
import type { RequestHandle } from '../companion/useCompanionRequest';
import { CompanionMessage } from './CompanionMessage';
import { UserMessage } from './UserMessage';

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

  /** `rowIndex` counts from the newest message, whose failed request has its own Retry. */
  function canRetryRow(rowIndex: number): boolean {
    if (isThinking || (rowIndex === 0 && request.status === 'failed')) return false;
    return isUnanswered(messages, messages.length - 1 - rowIndex);
  }

  return (
    <FlatList
      ref={listRef}
      inverted
      role="region"
      aria-label={chatStrings.thread}
      tabIndex={0}
      data={[...messages].reverse()}
      renderItem={({ item, index }) =>
        item.role === 'user' ? (
          <UserMessage message={item} onRetry={canRetryRow(index) ? onRetry : undefined} />
        ) : (
          <CompanionMessage message={item} />
        )
      }
      ListHeaderComponent={<RequestStatus request={request} />}
      ListFooterComponent={loadFailure}
      ListFooterComponentStyle={styles.loadFailure}
      onEndReached={history.loadOlderMessages}
      onEndReachedThreshold={1}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // The list is inverted, so its end and its bottom padding are at the top of the screen.
  content: { ...contentColumn, flexGrow: 1, justifyContent: 'flex-end', paddingBottom: spacing.lg },
  loadFailure: { paddingBottom: spacing.md },
});
