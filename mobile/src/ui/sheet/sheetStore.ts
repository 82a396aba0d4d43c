import { createContext, use, useCallback, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

export type SheetEntry = {
  id: number;
  element: ReactNode;
  isClosing: boolean;
  onClosed: () => void;
};

/** A stack: only the last entry is visible. */
export const useSheetStore = create<{ entries: SheetEntry[] }>(() => ({ entries: [] }));

export const SheetIdContext = createContext(0);

const cancelHandlers = new Map<number, () => void>();
let lastSheetId = 0;

/** Shows `element`, which renders a Sheet. Resolves after that sheet has left the screen. */
export function openSheet(element: ReactNode): Promise<void> {
  if (Keyboard.isVisible()) Keyboard.dismiss();
  lastSheetId += 1;
  return new Promise((onClosed) => {
    const entry = { id: lastSheetId, element, isClosing: false, onClosed };
    useSheetStore.setState(({ entries }) => ({ entries: [...entries, entry] }));
  });
}

/** Resolves with the value passed to `setResult`, or undefined if the sheet closed without one. */
export async function openSheetForResult<Result>(
  renderSheet: (setResult: (result: Result) => void) => ReactNode,
): Promise<Result | undefined> {
  let result: Result | undefined;
  await openSheet(
    renderSheet((value) => {
      result = value;
    }),
  );
  return result;
}

function startClosing(id: number): void {
  useSheetStore.setState(({ entries }) => ({
    entries: entries.map((entry) => (entry.id === id ? { ...entry, isClosing: true } : entry)),
  }));
}

export function removeSheet(id: number): void {
  const { entries } = useSheetStore.getState();
  useSheetStore.setState({ entries: entries.filter((entry) => entry.id !== id) });
  entries.find((entry) => entry.id === id)?.onClosed();
}

export function removeAllSheets(): void {
  for (const { id } of useSheetStore.getState().entries) removeSheet(id);
}

export function registerCancelHandler(id: number, handler: () => void): () => void {
  cancelHandlers.set(id, handler);
  return () => cancelHandlers.delete(id);
}

/** Handles Back, Escape and a press on the scrim. */
export function cancelTopSheet(): void {
  const topEntry = useSheetStore.getState().entries.at(-1);
  if (!topEntry || topEntry.isClosing) return;

  const handler = cancelHandlers.get(topEntry.id);
  if (handler) handler();
  else removeSheet(topEntry.id);
}

/** Returns a function that closes the enclosing sheet without asking about unsaved changes. */
export function useCloseSheet(): () => void {
  const id = use(SheetIdContext);
  return useCallback(() => startClosing(id), [id]);
}
