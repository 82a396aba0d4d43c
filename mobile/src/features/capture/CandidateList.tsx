import type { CaptureJob } from '@dayfern/core/domain/captureJob';
import { findTitleError, listTaskInputs } from '@dayfern/core/logic/capture/candidates';
import type { ReactNode } from 'react';
import { finishSavedJob } from '../../store/capture/captureActions';
import { useRuntime } from '../../store/runtime';
import { captureJobStrings, captureStrings } from '../../strings/capture';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { SheetIntroduction } from '../../ui/sheet/SheetIntroduction';
import { useCloseSheet } from '../../ui/sheet/sheetStore';
import { CandidateCard } from './CandidateCard';
import { saveCapturedTasks } from './saveCapturedTasks';

export function CandidateList({ job }: { job: CaptureJob }): ReactNode {
  return (
    <>
      <SheetIntroduction text={captureJobStrings.reviewHint} />
      {job.error === 'textTruncated' && <Notice message={captureJobStrings.textTruncated} />}
      {job.candidates.map((candidate, index) => (
        <CandidateCard
          key={index}
          jobId={job.id}
          index={index}
          candidate={candidate}
          listId={job.defaults.listId ?? null}
        />
      ))}
    </>
  );
}

export function SaveCandidatesButton({ job }: { job: CaptureJob }): ReactNode {
  const runtime = useRuntime();
  const closeSheet = useCloseSheet();
  const selectedCandidates = job.candidates.filter((candidate) => candidate.isSelected);
  const areTitlesValid = selectedCandidates.every(({ title }) => findTitleError(title) === null);

  function saveCandidates(): void {
    saveCapturedTasks(runtime, listTaskInputs(job));
    void finishSavedJob(runtime, job.id);
    closeSheet();
  }

  return (
    <Button
      label={captureStrings.formatSave(selectedCandidates.length)}
      isDisabled={selectedCandidates.length === 0 || !areTitlesValid}
      onPress={saveCandidates}
    />
  );
}
