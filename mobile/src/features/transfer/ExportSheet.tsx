import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useRuntime } from '../../store/runtime';
import { exportBackup } from '../../store/transfer/exportBackup';
import { commonStrings } from '../../strings/common';
import { exportStrings } from '../../strings/transfer';
import { Button } from '../../ui/Button';
import { FormCard, FormRow } from '../../ui/FormCard';
import { Notice } from '../../ui/Notice';
import { ProgressBar } from '../../ui/ProgressBar';
import { Sheet } from '../../ui/sheet/Sheet';
import { SheetIntroduction } from '../../ui/sheet/SheetIntroduction';
import { useCloseSheet } from '../../ui/sheet/sheetStore';

type ExportStage = { name: 'start' | 'failed' } | { name: 'working'; percent: number };

/**
 * Stays open under the system share sheet. On iOS, a sheet that a link or a notification opened
 * meanwhile would otherwise fail to present its Modal.
 */
export function ExportSheet(): ReactNode {
  const runtime = useRuntime();
  const closeSheet = useCloseSheet();
  const [stage, setStage] = useState<ExportStage>({ name: 'start' });
  const abortController = useRef<AbortController>(undefined);

  useEffect(() => () => abortController.current?.abort(), []);

  function startExport(): void {
    const onProgress = (percent: number): void => setStage({ name: 'working', percent });
    abortController.current = new AbortController();
    onProgress(0);
    exportBackup(runtime, { onProgress, signal: abortController.current.signal }).then(
      closeSheet,
      () => setStage({ name: 'failed' }),
    );
  }

  return (
    <Sheet
      title={exportStrings.title}
      cancelLabel={commonStrings.close}
      footer={
        <Button
          label={exportStrings.save}
          isBusy={stage.name === 'working'}
          onPress={startExport}
        />
      }
    >
      {stage.name === 'failed' ? (
        <Notice message={exportStrings.failed} />
      ) : (
        <SheetIntroduction text={exportStrings.introduction} />
      )}
      <FormCard>
        <FormRow {...exportStrings.included} />
        <FormRow {...exportStrings.excluded} />
      </FormCard>
      {stage.name === 'working' && stage.percent > 0 && (
        <ProgressBar
          label={exportStrings.preparing}
          completedCount={stage.percent}
          totalCount={100}
        />
      )}
    </Sheet>
  );
}
