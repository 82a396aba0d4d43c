import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { commonStrings } from '../../strings/common';
import { importStrings } from '../../strings/transfer';
import { Button } from '../../ui/Button';
import { FormCard, FormRow } from '../../ui/FormCard';
import { Notice } from '../../ui/Notice';
import { ProgressBar } from '../../ui/ProgressBar';
import { Sheet } from '../../ui/sheet/Sheet';
import { SheetIntroduction } from '../../ui/sheet/SheetIntroduction';
import { useCloseSheet } from '../../ui/sheet/sheetStore';
import { hasChanges, ImportPreviewBody } from './ImportPreviewBody';
import { useImportFlow } from './useImportFlow';

export function ImportSheet(): ReactNode {
  const closeSheet = useCloseSheet();
  const { stage, chooseFile, confirmImport, revertImport, cancelActivity } = useImportFlow();
  const [keepsPastDates, setKeepsPastDates] = useState(false);
  const { title } = importStrings;

  function cancelAndClose(): void {
    cancelActivity();
    closeSheet();
  }

  switch (stage.name) {
    case 'start':
      return (
        <Sheet
          title={title}
          cancelLabel={commonStrings.close}
          footer={<Button label={importStrings.chooseFile} onPress={chooseFile} />}
        >
          {stage.message === undefined ? (
            <SheetIntroduction text={importStrings.introduction} />
          ) : (
            <Notice message={stage.message} />
          )}
          <FormCard>
            {importStrings.sources.map((source) => (
              <FormRow key={source.label} {...source} />
            ))}
          </FormCard>
        </Sheet>
      );
    case 'working':
      return (
        <Sheet title={title} onCancel={cancelAndClose}>
          <Notice message={stage.label} />
          <ProgressBar label={stage.label} completedCount={stage.percent} totalCount={100} />
        </Sheet>
      );
    case 'preview': {
      const { preview } = stage;
      const action = hasChanges(preview)
        ? {
            label: importStrings.formatConfirm(preview.summary.taskCount),
            onPress: () => confirmImport(preview, keepsPastDates),
          }
        : { label: importStrings.chooseAnotherFile, onPress: chooseFile };
      return (
        <Sheet title={title} footer={<Button {...action} />}>
          <ImportPreviewBody
            preview={preview}
            keepsPastDates={keepsPastDates}
            onChangeKeepsPastDates={setKeepsPastDates}
          />
        </Sheet>
      );
    }
    case 'imported': {
      const { appliedImport } = stage;
      // No control takes the position of the Import button, so a double tap on it does nothing more.
      return (
        <Sheet title={title} cancelLabel={commonStrings.close}>
          <Notice
            icon={Check}
            message={importStrings.formatImported(appliedImport.records.tasks.length)}
            action={{ label: commonStrings.undo, onPress: () => revertImport(appliedImport) }}
          />
          {!appliedImport.isStored && <Notice message={importStrings.notStored} />}
          <FormCard>
            <FormRow {...importStrings.destination} />
          </FormCard>
        </Sheet>
      );
    }
  }
}
