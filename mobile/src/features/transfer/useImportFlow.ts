import { useRef, useState } from 'react';
import { useRuntime } from '../../store/runtime';
import {
  applyImport,
  previewImport,
  undoImport,
  type AppliedImport,
  type ImportPreview,
} from '../../store/transfer/importActions';
import type { JobObserver } from '../../store/transfer/runJobInSlices';
import { describeImportError, importStrings } from '../../strings/transfer';

type ImportStage =
  | { name: 'start'; message?: string }
  | { name: 'working'; label: string; percent: number }
  | { name: 'preview'; preview: ImportPreview }
  | { name: 'imported'; appliedImport: AppliedImport };

type ImportFlow = {
  stage: ImportStage;
  chooseFile: () => Promise<void>;
  confirmImport: (preview: ImportPreview, keepsPastDates: boolean) => Promise<void>;
  revertImport: (appliedImport: AppliedImport) => Promise<void>;
  /** Stops reading or importing. An Undo that has started always finishes. */
  cancelActivity: () => void;
};

export function useImportFlow(): ImportFlow {
  const runtime = useRuntime();
  const [stage, setStage] = useState<ImportStage>({ name: 'start' });
  const abortController = useRef<AbortController>(undefined);
  const isPickingFile = useRef(false);

  function showError(error: unknown): void {
    setStage({ name: 'start', message: describeImportError(error) });
  }

  async function runActivity(
    label: string,
    getNextStage: (observer: JobObserver) => Promise<ImportStage>,
  ): Promise<void> {
    const onProgress = (percent: number): void => setStage({ name: 'working', label, percent });
    abortController.current = new AbortController();
    onProgress(0);
    await getNextStage({ onProgress, signal: abortController.current.signal }).then(
      setStage,
      showError,
    );
  }

  return {
    stage,
    async chooseFile() {
      // The system picker appears after a delay, and rejects a second call.
      if (isPickingFile.current) return;
      isPickingFile.current = true;
      const file = await runtime.services.pickFile().catch(showError);
      isPickingFile.current = false;
      if (!file) return;
      await runActivity(importStrings.reading, async (observer) => ({
        name: 'preview',
        preview: await previewImport(runtime, file, observer),
      }));
    },
    confirmImport: ({ result }, keepsPastDates) =>
      runActivity(importStrings.importing, async (observer) => ({
        name: 'imported',
        appliedImport: await applyImport(runtime, result, { keepsPastDates, ...observer }),
      })),
    revertImport: (appliedImport) =>
      runActivity(importStrings.undoing, async ({ onProgress }) => {
        await undoImport(runtime, appliedImport, { onProgress });
        return { name: 'start', message: importStrings.undone };
      }),
    cancelActivity: () => abortController.current?.abort(),
  };
}
