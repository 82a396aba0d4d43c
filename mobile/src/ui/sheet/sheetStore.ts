import { createContext, use, useCallback, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

export type SheetEntry = {
  id: number;
  element: ReactElement;
  phase: 'opening' | 'open' | 'closing';
  onClosed: () => void;
};

/** A stack: only the last entry is visible. */
export const useSheetStore = create<{ entries: SheetEntry[] }>(() => ({ entries: [] }));

export const SheetIdContext = createContext(0);

const cancelHandlers = new Map<number, () => void>();
let lastSheetId = 0;

function getTopEntry(): SheetEntry | undefined {
  return useSheetStore.getState().entries.at(-1);
}

/** Names the dialog after the sheet's title. */
export function getSheetTitleId(id: number): string {
  return `sheetTitle${id}`;
}

/** Shows `element`, which renders a Sheet. Resolves after that sheet has left the screen. */
export function openSheet(element: ReactElement): Promise<void> {
  // On a phone, both taps of a double tap can arrive before the Modal covers the control.
  const topEntry = getTopEntry();
  if (topEntry?.phase === 'opening' && topEntry.element.type === element.type)
    return Promise.resolve();

  if (Keyboard.isVisible()) Keyboard.dismiss();
  lastSheetId += 1;
  return new Promise((onClosed) => {
    const entry: SheetEntry = { id: lastSheetId, element, phase: 'opening', onClosed };
    useSheetStore.setState(({ entries }) => ({ entries: [...entries, entry] }));
  });
}

/** Resolves with the value passed to `setResult`, or undefined if the sheet closed without one. */
export async function openSheetForResult<Result>(
  renderSheet: (setResult: (result: Result) => void) => ReactElement,
): Promise<Result | undefined> {
  let result: Result | undefined;
  await openSheet(
    renderSheet((value) => {
      result = value;
    }),
  );
  return result;
}

function setPhase(id: number, phase: SheetEntry['phase']): void {
  useSheetStore.setState(({ entries }) => ({
    entries: entries.map((entry) =>
      entry.id === id && entry.phase !== 'closing' ? { ...entry, phase } : entry,
    ),
  }));
}

export function finishOpening(id: number): void {
  setPhase(id, 'open');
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

/** Handles Back and Escape. */
export function cancelTopSheet(): void {
  const topEntry = getTopEntry();
  if (!topEntry || topEntry.phase === 'closing') return;

  const handler = cancelHandlers.get(topEntry.id);
  if (handler) handler();
  else removeSheet(topEntry.id);
}

/** Ignores the second tap of the double tap that opened the sheet. */
export function handleScrimPress(): void {
  if (getTopEntry()?.phase === 'open') cancelTopSheet();
}

/** Returns a function that closes the enclosing sheet without asking about unsaved changes. */
export function useCloseSheet(): () => void {
  const id = use(SheetIdContext);
  return useCallback(() => setPhase(id, 'closing'), [id]);
}
