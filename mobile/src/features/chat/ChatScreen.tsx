import type { ChatMessage } from '@dayfern/core/domain/chatMessage';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useCallback, useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import {
  appendUserMessage,
  moveMessageToEnd,
  requestChatReply,
} from '../../store/chat/chatActions';
import { getChatHistory } from '../../store/chat/chatHistory';
import { useSettings } from '../../store/hooks';
import { useRuntime } from '../../store/runtime';
import { chatStrings } from '../../strings/chat';
import { commonStrings } from '../../strings/common';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { Notice } from '../../ui/Notice';
import { Screen, ScreenScrollView } from '../../ui/Screen';
import { contentColumn, spacing } from '../../ui/theme';
import { useIsShortWindow } from '../../ui/useIsShortWindow';
import { useCompanionRequest } from '../companion/useCompanionRequest';
import { ChatComposer } from './ChatComposer';
import { ChatThread } from './ChatThread';
import { openChatMenu } from './openChatMenu';
import { StarterPills } from './StarterPills';

export function ChatScreen(): ReactNode {
  const runtime = useRuntime();
  const history = getChatHistory(runtime);
  const { messages, isLoaded, hasLoadFailed } = useStore(history.state);
  const { tone } = useSettings();
  const isShortWindow = useIsShortWindow();
  const request = useCompanionRequest('chat', requestChatReply);
  const { start: startRequest } = request;
  const reply = request.status === 'answered' ? request.reply : undefined;

  useEffect(() => void history.loadOlderMessages(), [history]);
  useEffect(() => {
    if (reply) AccessibilityInfo.announceForAccessibility(reply.text);
  }, [reply]);

  function sendMessage(text: string): void {
    appendUserMessage(runtime, text);
    startRequest();
  }

  const retryMessage = useCallback(
    (message: ChatMessage) => {
      moveMessageToEnd(runtime, message);
      startRequest();
    },
    [runtime, startRequest],
  );

  function clearChat(): void {
    request.cancel();
    history.clearMessages();
  }

  const canSend = isLoaded && request.status !== 'thinking';
  const starters = <StarterPills canSend={canSend} onSend={sendMessage} />;
  // Pinned above the keyboard of a short window, the starters would leave no room for the thread.
  const scrollingStarters = isShortWindow && starters;

  return (
    <Screen
      isTab
      title={commonStrings.tabs.Lisa}
      subtitle={chatStrings.subtitle}
      headerActions={
        <IconButton
          variant="header"
          icon={Ellipsis}
          label={chatStrings.options}
          onPress={() => openChatMenu(runtime, clearChat)}
        />
      }
      footer={
        <ChatComposer
          canSend={canSend}
          onSend={sendMessage}
          starters={!isShortWindow && starters}
        />
      }
    >
      {hasLoadFailed && (
        <View style={styles.loadFailure}>
          <Notice
            message={chatStrings.loadFailed}
            action={{ label: commonStrings.retry, onPress: history.loadOlderMessages }}
          />
        </View>
      )}
      {messages.length > 0 && (
        <ChatThread request={request} onRetry={retryMessage} footer={scrollingStarters} />
      )}
      {isLoaded && messages.length === 0 && (
        <ScreenScrollView>
          <EmptyState message={chatStrings.empty[tone]} />
          {scrollingStarters}
        </ScreenScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  loadFailure: { ...contentColumn, paddingVertical: spacing.lg },
});
