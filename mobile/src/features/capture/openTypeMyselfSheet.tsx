import type { CaptureJob } from '@dayfern/core/domain/captureJob';
import type { ReactNode } from 'react';
import { finishSavedJob } from '../../store/capture/captureActions';
import { useRuntime } from '../../store/runtime';
import { captureJobStrings } from '../../strings/capture';
import { useGuardedClose } from '../../ui/sheet/confirmAction';
import { Sheet } from '../../ui/sheet/Sheet';
import { openSheet, useCloseSheet } from '../../ui/sheet/sheetStore';
import { MediaPreview } from './MediaPreview';
import { SaveTypedTasksButton, TypedTasksField } from './TypedTasksField';
import { useTypedTasks } from './useTypedTasks';

function TypeMyselfSheet({ job }: { job: CaptureJob }): ReactNode {
  const runtime = useRuntime();
  const closeSheet = useCloseSheet();
  const typedTasks = useTypedTasks('', job.defaults);
  const cancelTyping = useGuardedClose(typedTasks.hasText);

  function finishJob(): void {
    void finishSavedJob(runtime, job.id);
    closeSheet();
  }

  return (
    <Sheet
      title={captureJobStrings.typeMyself}
      onCancel={cancelTyping}
      footer={<SaveTypedTasksButton typedTasks={typedTasks} onSaved={finishJob} />}
    >
      <MediaPreview job={job} />
      <TypedTasksField typedTasks={typedTasks} />
    </Sheet>
  );
}

/** The user types the tasks of a job that Lisa has not read. The job is kept until they are saved. */
export function openTypeMyselfSheet(job: CaptureJob): Promise<void> {
  return openSheet(<TypeMyselfSheet job={job} />);
}
