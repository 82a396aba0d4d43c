import type { ChatMessage } from '@dayfern/core/domain/chatMessage';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useCallback, useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';
import {
  appendUserMessage,
  moveMessageToEnd,
  requestChatReply,
} from '../../store/chat/chatActions';
import { getChatHistory } from '../../store/chat/chatHistory';
import { useRuntime } from '../../store/runtime';
import { chatStrings } from '../../strings/chat';
import { commonStrings } from '../../strings/common';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { useCompanionRequest } from '../companion/useCompanionRequest';
import { ChatComposer } from './ChatComposer';
import { ChatThread } from './ChatThread';
import { openChatMenu } from './openChatMenu';

export function ChatScreen(): ReactNode {
  const runtime = useRuntime();
  const history = getChatHistory(runtime);
  const isLoaded = useStore(history.state, (state) => state.isLoaded);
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
        <ChatComposer canSend={isLoaded && request.status !== 'thinking'} onSend={sendMessage} />
      }
    >
      <ChatThread request={request} onRetry={retryMessage} />
    </Screen>
  );
}
