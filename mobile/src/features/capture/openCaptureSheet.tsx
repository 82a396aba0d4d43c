import type { CaptureDefaults } from '@dayfern/core/domain/captureJob';
import type { ReactNode } from 'react';
import { useRuntime } from '../../store/runtime';
import { captureStrings } from '../../strings/capture';
import { useGuardedClose } from '../../ui/sheet/confirmAction';
import { Sheet } from '../../ui/sheet/Sheet';
import { openSheet, useCloseSheet } from '../../ui/sheet/sheetStore';
import { MediaButtons } from './MediaButtons';
import { openCaptureReview } from './openCaptureReview';
import { SaveTypedTasksButton, TypedTasksField } from './TypedTasksField';
import { useTypedTasks } from './useTypedTasks';

export type CaptureOptions = { initialText?: string; defaults?: CaptureDefaults };

function CaptureSheet({ initialText = '', defaults = {} }: CaptureOptions): ReactNode {
  const runtime = useRuntime();
  const closeSheet = useCloseSheet();
  const typedTasks = useTypedTasks(initialText, defaults);
  const cancelCapture = useGuardedClose(typedTasks.hasText);

  function reviewJob(jobId: string): void {
    void openCaptureReview(runtime, jobId);
    // With typed text, this sheet stays open under the review.
    if (!typedTasks.hasText) closeSheet();
  }

  return (
    <Sheet
      title={captureStrings.title}
      onCancel={cancelCapture}
      footer={
        typedTasks.hasText && <SaveTypedTasksButton typedTasks={typedTasks} onSaved={closeSheet} />
      }
    >
      <TypedTasksField typedTasks={typedTasks} />
      <MediaButtons defaults={defaults} onJobAdded={reviewJob} />
    </Sheet>
  );
}

export function openCaptureSheet(options: CaptureOptions = {}): Promise<void> {
  return openSheet(<CaptureSheet {...options} />);
}
