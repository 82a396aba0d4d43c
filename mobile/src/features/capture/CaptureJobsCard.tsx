import type { CaptureJob } from '@dayfern/core/domain/captureJob';
import { canRetryJob } from '@dayfern/core/logic/capture/jobStatus';
import { toWallClock } from '@dayfern/core/logic/days';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import Mic from 'lucide-react-native/icons/mic';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { retryCaptureJob } from '../../store/capture/captureActions';
import { getCaptureJobs, listUnfinishedJobs } from '../../store/capture/captureJobs';
import { useDateFormatter } from '../../store/hooks';
import { useRuntime } from '../../store/runtime';
import { captureJobStrings, describeJobStatus } from '../../strings/capture';
import { commonStrings } from '../../strings/common';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { FormRow, type RowContentProps } from '../../ui/FormCard';
import { chooseOption } from '../../ui/sheet/chooseOption';
import { openCaptureReview } from './openCaptureReview';

const KIND_ICONS = { voice: Mic, image: ImageIcon, text: FileText };

function describeJob(job: CaptureJob): RowContentProps {
  return {
    icon: KIND_ICONS[job.kind],
    label: captureJobStrings.kinds[job.kind],
    hint: describeJobStatus(job),
  };
}

function JobRow({ job }: { job: CaptureJob }): ReactNode {
  const runtime = useRuntime();
  return (
    <View style={styles.row}>
      <View style={styles.description}>
        <FormRow
          {...describeJob(job)}
          hasChevron={!canRetryJob(job)}
          onPress={() => openCaptureReview(runtime, job.id)}
        />
      </View>
      {canRetryJob(job) && (
        <Button
          variant="text"
          label={commonStrings.retry}
          onPress={() => retryCaptureJob(runtime, job.id)}
        />
      )}
    </View>
  );
}

function SummaryRow({ jobs }: { jobs: readonly CaptureJob[] }): ReactNode {
  const runtime = useRuntime();
  const dates = useDateFormatter();
  const readyCount = jobs.filter((job) => job.status === 'review').length;

  async function chooseJob(): Promise<void> {
    const jobId = await chooseOption({
      title: captureJobStrings.listTitle,
      options: jobs.map((job) => ({
        ...describeJob(job),
        label: captureJobStrings.formatListLabel(
          captureJobStrings.kinds[job.kind],
          dates.formatWallClock(toWallClock(job.createdAt)),
        ),
        result: job.id,
      })),
    });
    if (jobId !== undefined) await openCaptureReview(runtime, jobId);
  }

  return (
    <FormRow
      icon={Sparkles}
      label={captureJobStrings.formatJobCount(jobs.length)}
      hint={captureJobStrings.formatReadyCount(readyCount)}
      onPress={chooseJob}
    />
  );
}

/** One row on Today, however many jobs there are. */
export function CaptureJobsCard({ fallback }: { fallback: ReactNode }): ReactNode {
  const runtime = useRuntime();
  const jobs = useStore(
    getCaptureJobs(runtime).state,
    useShallow(() => listUnfinishedJobs(runtime)),
  );
  const [firstJob] = jobs;
  if (!firstJob) return fallback;

  return (
    <Card isSoft isPadded={false}>
      {jobs.length === 1 ? <JobRow job={firstJob} /> : <SummaryRow jobs={jobs} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  description: { flex: 1 },
});
