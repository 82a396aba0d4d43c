import type { ReactNode } from 'react';
import { commonStrings } from '../../strings/common';
import { Button } from '../Button';
import { Sheet } from './Sheet';
import { SheetIntroduction } from './SheetIntroduction';
import { openSheetForResult, useCloseSheet } from './sheetStore';

type Confirmation = {
  title: string;
  message: string;
  confirmLabel: string;
  declineLabel: string;
  isDestructive?: boolean;
};

function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  declineLabel,
  isDestructive,
  onConfirm,
}: Confirmation & { onConfirm: () => void }): ReactNode {
  const closeSheet = useCloseSheet();

  function confirmAndClose(): void {
    onConfirm();
    closeSheet();
  }

  return (
    <Sheet
      title={title}
      footer={
        <>
          <Button variant="secondary" label={declineLabel} onPress={closeSheet} />
          <Button
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            onPress={confirmAndClose}
          />
        </>
      }
    >
      <SheetIntroduction text={message} />
    </Sheet>
  );
}

export async function confirmAction(confirmation: Confirmation): Promise<boolean> {
  const isConfirmed = await openSheetForResult<boolean>((setResult) => (
    <ConfirmationSheet {...confirmation} onConfirm={() => setResult(true)} />
  ));
  return isConfirmed ?? false;
}

/** Returns the `onCancel` of a sheet with a form: it asks before it discards unsaved changes. */
export function useGuardedClose(hasUnsavedChanges: boolean): () => void {
  const closeSheet = useCloseSheet();
  const { title, message, keepEditing } = commonStrings.discardChanges;

  async function closeIfConfirmed(): Promise<void> {
    const isConfirmed = await confirmAction({
      title,
      message,
      confirmLabel: commonStrings.discard,
      declineLabel: keepEditing,
      isDestructive: true,
    });
    if (isConfirmed) closeSheet();
  }

  return hasUnsavedChanges ? closeIfConfirmed : closeSheet;
}
