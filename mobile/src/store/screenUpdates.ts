import { memoizeLatest } from '@dayfern/core/logic/memoize';
import { createContext, use, useCallback, useSyncExternalStore, type RefObject } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { StoreApi } from 'zustand/vanilla';

const MAX_UPDATE_DELAY_MS = 200;

/** A ref, so that a change of focus renders none of the screen's subscribers. */
export const ScreenFocusContext = createContext<RefObject<boolean>>({ current: true });

const deferredListeners = new Set<() => void>();
let isDeferringAll = false;

export function flushScreenUpdates(): void {
  const listeners = [...deferredListeners];
  deferredListeners.clear();
  for (const listener of listeners) listener();
}

function deferListener(listener: () => void): void {
  if (deferredListeners.size === 0)
    requestIdleCallback(flushScreenUpdates, { timeout: MAX_UPDATE_DELAY_MS });
  deferredListeners.add(listener);
}

/** Runs `changeStores` at once. Even the focused screen reacts to it only after the next paint. */
export function deferScreenUpdates(changeStores: () => void): void {
  isDeferringAll = true;
  try {
    changeStores();
  } finally {
    isDeferringAll = false;
  }
}

/**
 * Like zustand's `useStore` with `useShallow`, except that a screen without focus updates in idle
 * time, so it never delays the visible one. A render always reads the current state.
 */
export function useScreenStore<State, Selected>(
  store: StoreApi<State>,
  select: (state: State) => Selected,
): Selected {
  const isFocusedRef = use(ScreenFocusContext);
  const subscribe = useCallback(
    (listener: () => void) =>
      store.subscribe(() => {
        if (isFocusedRef.current && !isDeferringAll) listener();
        else deferListener(listener);
      }),
    [store, isFocusedRef],
  );
  const selectOncePerState = memoizeLatest(useShallow(select));
  return useSyncExternalStore(subscribe, () => selectOncePerState(store.getState()));
}
