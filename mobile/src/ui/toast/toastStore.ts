import { create } from 'zustand';
import { commonStrings } from '../../strings/common';
import type { Action } from '../Button';

const TOAST_DURATION_MS = 5000;

type UndoGroup = { key: string; undoCallbacks: (() => void)[] };
type Toast = { message: string; action?: Action; undoGroup?: UndoGroup };

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

let hideTimer: ReturnType<typeof setTimeout> | undefined;

function presentToast(toast: Toast): void {
  clearTimeout(hideTimer);
  hideTimer = setTimeout(hideToast, TOAST_DURATION_MS);
  useToastStore.setState({ toast });
}

export function hideToast(): void {
  clearTimeout(hideTimer);
  useToastStore.setState({ toast: null });
}

export function showToast(message: string, action?: Action): void {
  presentToast({ message, action });
}

export function showUndoToast(message: string, undo: () => void): void {
  showToast(message, { label: commonStrings.undo, onPress: undo });
}

/** Changes with the same `key` made while the toast is visible share one Undo. */
export function showGroupedUndoToast(
  key: string,
  getMessage: (changeCount: number) => string,
  undo: () => void,
): void {
  const visibleGroup = useToastStore.getState().toast?.undoGroup;
  const undoCallbacks = visibleGroup?.key === key ? [undo, ...visibleGroup.undoCallbacks] : [undo];
  presentToast({
    message: getMessage(undoCallbacks.length),
    action: {
      label: commonStrings.undo,
      onPress: () => undoCallbacks.forEach((callback) => callback()),
    },
    undoGroup: { key, undoCallbacks },
  });
}
