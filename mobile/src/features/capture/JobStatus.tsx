import type { CaptureJob } from '@dayfern/core/domain/captureJob';
import {
  canRetryJob,
  getJobFeature,
  isWaitingForConnection,
} from '@dayfern/core/logic/capture/jobStatus';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useEffect, type ReactNode } from 'react';
import { cancelCaptureJob, retryCaptureJob } from '../../store/capture/captureActions';
import { useHasPlus } from '../../store/plus/useHasPlus';
import { useRuntime } from '../../store/runtime';
import { captureJobStrings, describeJobStatus } from '../../strings/capture';
import { commonStrings } from '../../strings/common';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { ThinkingIndicator } from '../../ui/ThinkingIndicator';
import { ensureConsent } from '../companion/companionAccess';
import { openUpgradeSheet } from '../plus/openUpgradeSheet';
import { MediaPreview } from './MediaPreview';
import { openTypeMyselfSheet } from './openTypeMyselfSheet';

/** The body of Capture review while the job has no candidates. */
export function JobStatus({ job }: { job: CaptureJob }): ReactNode {
  const runtime = useRuntime();
  const isConsentRequired = job.error === 'consentRequired';

  useEffect(() => {
    if (isConsentRequired) void ensureConsent(runtime);
  }, [isConsentRequired, runtime]);

  return (
    <>
      <MediaPreview job={job} />
      {job.status === 'processing' ? (
        <ThinkingIndicator onCancel={() => cancelCaptureJob(runtime, job.id)} />
      ) : (
        <Notice
          icon={job.error === 'offline' ? CloudOff : Sparkles}
          message={describeJobStatus(job)}
        />
      )}
      {job.error !== null && job.localFileUri !== null && (
        <Text variant="meta" color="muted" isCentered>
          {isWaitingForConnection(job)
            ? captureJobStrings.resumesOnline
            : captureJobStrings.fileKept}
        </Text>
      )}
    </>
  );
}

/** What the user can do about a job that is waiting or has failed. */
export function JobActions({ job }: { job: CaptureJob }): ReactNode {
  const runtime = useRuntime();
  const isPlus = useHasPlus();
  if (job.error === null) return null;

  const canUpgrade = job.error === 'plusRequired' || (job.error === 'dailyLimitReached' && !isPlus);
  return (
    <>
      {canUpgrade && (
        <Button
          label={captureJobStrings.upgrade}
          onPress={() => openUpgradeSheet(getJobFeature(job))}
        />
      )}
      {job.error === 'consentRequired' && (
        <Button label={captureJobStrings.continue} onPress={() => ensureConsent(runtime)} />
      )}
      {canRetryJob(job) && (
        <Button label={commonStrings.retry} onPress={() => retryCaptureJob(runtime, job.id)} />
      )}
      <Button
        variant="text"
        label={captureJobStrings.typeMyself}
        onPress={() => openTypeMyselfSheet(job)}
      />
    </>
  );
}
