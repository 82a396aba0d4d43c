import type { ChatMessage } from '@dayfern/core/domain/chatMessage';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { definePerRuntime } from '../runtime';
import type { LocalDatabase } from '../storage/localDatabase';
import { appendToPages, readOlderPages, removePages, writePage, type ChatPage } from './chatPages';

type ChatHistoryState = {
  /** The loaded messages, oldest first. */
  messages: readonly ChatMessage[];
  /** True once the newest messages are loaded. Changing the history before that throws. */
  isLoaded: boolean;
  hasLoadFailed: boolean;
};

interface ChatHistory {
  state: StoreApi<ChatHistoryState>;
  /** The first call loads the newest messages. A failure sets `hasLoadFailed`; call again to retry. */
  loadOlderMessages(): Promise<void>;
  appendMessage(message: ChatMessage): void;
  updateMessage(id: string, edit: (message: ChatMessage) => ChatMessage): void;
  removeMessage(id: string): void;
  clearMessages(): void;
}

function createChatHistory(database: LocalDatabase): ChatHistory {
  const state = createStore<ChatHistoryState>(() => ({
    messages: [],
    isLoaded: false,
    hasLoadFailed: false,
  }));
  let pages: readonly ChatPage[] = [];
  let pendingLoad: Promise<void> | undefined;
  // A load that started before a reset must discard its result.
  let resetCount = 0;

  function setPages(nextPages: readonly ChatPage[]): void {
    pages = nextPages;
    const messages = pages.flatMap((page) => page.messages);
    state.setState({ messages, isLoaded: true, hasLoadFailed: false });
  }

  function requirePages(): readonly ChatPage[] {
    if (!state.getState().isLoaded) throw new Error('The chat history is not loaded');
    return pages;
  }

  function resetPages(): void {
    resetCount += 1;
    setPages([]);
  }

  async function loadOlderPages(): Promise<void> {
    const initialResetCount = resetCount;
    const endIndex = state.getState().isLoaded ? (pages[0]?.index ?? 0) : undefined;
    if (endIndex === 0) return;
    try {
      const olderPages = await readOlderPages(database, endIndex);
      if (resetCount === initialResetCount) setPages([...olderPages, ...pages]);
    } catch (error) {
      console.warn('Failed to read the chat history', error);
      state.setState({ hasLoadFailed: true });
    }
  }

  function replaceMessage(
    id: string,
    getReplacements: (message: ChatMessage) => ChatMessage[],
  ): void {
    const page = requirePages().find(({ messages }) =>
      messages.some((message) => message.id === id),
    );
    if (!page) return;

    const messages = page.messages.flatMap((message) =>
      message.id === id ? getReplacements(message) : [message],
    );
    const editedPage = { ...page, messages };
    writePage(database, editedPage);
    setPages(pages.map((other) => (other === page ? editedPage : other)));
  }

  database.subscribeToErase(resetPages);

  return {
    state,
    loadOlderMessages() {
      pendingLoad ??= loadOlderPages().finally(() => {
        pendingLoad = undefined;
      });
      return pendingLoad;
    },
    appendMessage: (message) => setPages(appendToPages(database, requirePages(), message)),
    updateMessage: (id, edit) => replaceMessage(id, (message) => [edit(message)]),
    removeMessage: (id) => replaceMessage(id, () => []),
    clearMessages() {
      removePages(database, requirePages());
      resetPages();
    },
  };
}

export const getChatHistory = definePerRuntime(({ database }) => createChatHistory(database));
