import type { ChatMessage } from '@dayfern/core/domain/chatMessage';
import { isUnanswered } from '@dayfern/core/logic/chat/chatTurns';
import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, type NativeScrollEvent } from 'react-native';
import { useStore } from 'zustand';
import { getChatHistory } from '../../store/chat/chatHistory';
import { useRuntime } from '../../store/runtime';
import { chatStrings } from '../../strings/chat';
import { contentColumn, spacing } from '../../ui/theme';
import { RequestStatus } from '../companion/RequestStatus';
import type { RequestHandle } from '../companion/useCompanionRequest';
import { MessageRow } from './MessageRow';
import { useScrollPinnedToEnd } from './useScrollPinnedToEnd';

// Child 0 is a day label, which unmounts when older messages of the same day load.
const SCROLL_ANCHOR = { minIndexForVisible: 1 };

type Props = {
  request: RequestHandle<unknown>;
  onRetry: (message: ChatMessage) => void;
  footer: ReactNode;
};

/**
 * The loaded pages of the history, oldest first. An inverted list would reverse the order for screen
 * readers and the Tab key.
 */
export function ChatThread({ request, onRetry, footer }: Props): ReactNode {
  const history = getChatHistory(useRuntime());
  const { messages, hasLoadFailed } = useStore(history.state);
  const windowHeight = useWindowDimensions().height;
  const scrollRef = useRef<ScrollView>(null);
  const { isPositioned, pinToEnd, handleResize, trackScroll } = useScrollPinnedToEnd(scrollRef);
  const isThinking = request.status === 'thinking';

  useEffect(() => {
    if (isThinking) pinToEnd();
  }, [isThinking, pinToEnd]);

  function loadOlderIfNearStart(distanceFromStart: number): void {
    if (distanceFromStart < windowHeight && !hasLoadFailed) void history.loadOlderMessages();
  }

  function handleScroll(event: NativeScrollEvent): void {
    trackScroll(event);
    loadOlderIfNearStart(event.contentOffset.y);
  }

  function handleContentSizeChange(_width: number, height: number): void {
    handleResize();
    // Content that is shorter than the viewport fires no scroll event. A hidden tab has no height.
    if (height > 0) loadOlderIfNearStart(height);
  }

  function canRetry(index: number): boolean {
    // RequestStatus offers Retry for the newest message after a failure.
    const hasFailureNotice = index === messages.length - 1 && request.status === 'failed';
    return !isThinking && !hasFailureNotice && isUnanswered(messages, index);
  }

  return (
    <ScrollView
      ref={scrollRef}
      role="region"
      aria-label={chatStrings.thread}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SCROLL_ANCHOR}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => handleScroll(nativeEvent)}
      onLayout={handleResize}
      onContentSizeChange={handleContentSizeChange}
      contentContainerStyle={[styles.content, !isPositioned && styles.hidden]}
    >
      {messages.map((message, index) => (
        <MessageRow
          key={message.id}
          message={message}
          previousMessage={messages[index - 1]}
          onRetry={canRetry(index) ? onRetry : undefined}
        />
      ))}
      <RequestStatus request={request} />
      {footer}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...contentColumn, paddingTop: spacing.lg },
  hidden: { opacity: 0 },
});
