import type { CaptureJob } from '@dayfern/core/domain/captureJob';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { finishCaptureJob } from '../../store/capture/captureActions';
import { findUnfinishedJob, getCaptureJobs } from '../../store/capture/captureJobs';
import { useRuntime, type Runtime } from '../../store/runtime';
import { captureJobStrings, recordingStrings } from '../../strings/capture';
import { commonStrings } from '../../strings/common';
import { confirmAction } from '../../ui/sheet/confirmAction';
import { Sheet } from '../../ui/sheet/Sheet';
import { openSheet, useCloseSheet } from '../../ui/sheet/sheetStore';
import { CandidateList, SaveCandidatesButton } from './CandidateList';
import { JobActions, JobStatus } from './JobStatus';

/** The ids of the jobs that a Capture review is showing. */
const openJobIds = new Set<string>();

/** Closes the sheet when the job finishes, and keeps its last state while the sheet slides out. */
function useReviewedJob(initialJob: CaptureJob): CaptureJob {
  const runtime = useRuntime();
  const closeSheet = useCloseSheet();
  const job = useStore(getCaptureJobs(runtime).state, () =>
    findUnfinishedJob(runtime, initialJob.id),
  );
  const [lastJob, setLastJob] = useState(initialJob);
  if (job && job !== lastJob) setLastJob(job);

  useEffect(() => {
    if (!job) closeSheet();
  }, [job, closeSheet]);

  return job ?? lastJob;
}

function CaptureReviewSheet({ initialJob }: { initialJob: CaptureJob }): ReactNode {
  const runtime = useRuntime();
  const closeSheet = useCloseSheet();
  const job = useReviewedJob(initialJob);
  const isReady = job.status === 'review';
  const titles = isReady ? captureJobStrings.reviewTitles : captureJobStrings.kinds;

  async function discardJob(): Promise<void> {
    const needsConfirmation = job.kind === 'voice' && !isReady;
    const confirmation = { ...recordingStrings.discardConfirmation, isDestructive: true };
    if (needsConfirmation && !(await confirmAction(confirmation))) return;
    await finishCaptureJob(runtime, job.id);
  }

  return (
    <Sheet
      title={titles[job.kind]}
      leadingAction={{ label: commonStrings.discard, onPress: discardJob }}
      action={{ label: captureJobStrings.later, onPress: closeSheet }}
      footer={isReady ? <SaveCandidatesButton job={job} /> : <JobActions job={job} />}
    >
      {isReady ? <CandidateList job={job} /> : <JobStatus job={job} />}
    </Sheet>
  );
}

/** Shows a job in any status. Closing the sheet keeps the job with the user's edits. */
export async function openCaptureReview(runtime: Runtime, jobId: string): Promise<void> {
  const job = findUnfinishedJob(runtime, jobId);
  if (!job || openJobIds.has(jobId)) return;

  openJobIds.add(jobId);
  await openSheet(<CaptureReviewSheet initialJob={job} />);
  openJobIds.delete(jobId);
}
