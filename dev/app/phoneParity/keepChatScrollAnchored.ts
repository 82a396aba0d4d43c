const THREAD_SELECTOR = '[aria-label=Conversation]';

/**
 * react-native-web ignores `maintainVisibleContentPosition`. A browser's scroll anchoring has the
 * same effect, except at offset 0, so this keeps the thread off that offset.
 */
export function keepChatScrollAnchored(): void {
  window.addEventListener(
    'scroll',
    ({ target }) => {
      if (target instanceof Element && target.matches(THREAD_SELECTOR) && target.scrollTop === 0)
        target.scrollTop = 1;
    },
    { capture: true },
  );
}
