import type { CaptureDefaults } from '@dayfern/core/domain/captureJob';
import { getPlanLimits } from '@dayfern/core/domain/planLimits';
import { CallError } from '@dayfern/core/ports/callable';
import { getServerStateCache } from '../../store/account/serverClient';
import { enqueuePickedImage } from '../../store/capture/captureActions';
import type { Runtime } from '../../store/runtime';
import { captureStrings } from '../../strings/capture';
import { describeCompanionError } from '../../strings/companion';
import { openSheetForResult } from '../../ui/sheet/sheetStore';
import { ensureAllowance } from '../companion/companionAccess';
import { RecordingSheet, type RecordingResult } from './RecordingSheet';

export type MediaKind = 'voice' | 'image';
export type MediaFailure = { status: 'failed' | 'permissionDenied'; message: string };
type MediaResult = { status: 'queued'; jobId: string } | { status: 'cancelled' } | MediaFailure;

async function captureVoice(runtime: Runtime, defaults: CaptureDefaults): Promise<MediaResult> {
  const { microphone, device } = runtime.services;
  if (!(await microphone.requestPermission()))
    return { status: 'permissionDenied', message: captureStrings.microphoneDenied };

  const { account } = await getServerStateCache(runtime).read();
  const { recordingSeconds } = getPlanLimits(account, device.getNow());
  const result = await openSheetForResult<RecordingResult>((setResult) => (
    <RecordingSheet limitSeconds={recordingSeconds} defaults={defaults} onResult={setResult} />
  ));
  if (result?.status === 'failed') throw result.error;
  return result ?? { status: 'cancelled' };
}

async function captureImage(runtime: Runtime, defaults: CaptureDefaults): Promise<MediaResult> {
  const result = await runtime.services.imageLibrary.pickImage();
  if (result.status === 'permissionDenied')
    return { status: 'permissionDenied', message: captureStrings.photosDenied };
  if (result.status !== 'picked') return { status: 'cancelled' };

  const jobId = await enqueuePickedImage(runtime, result.temporaryUri, defaults);
  return { status: 'queued', jobId };
}

/** Records or picks, and queues a job. Only the plan is checked here, so it works offline. */
export async function captureMedia(
  runtime: Runtime,
  kind: MediaKind,
  defaults: CaptureDefaults,
): Promise<MediaResult> {
  try {
    if (!(await ensureAllowance(runtime, kind))) return { status: 'cancelled' };
    if (kind === 'voice') return await captureVoice(runtime, defaults);
    return await captureImage(runtime, defaults);
  } catch (error) {
    if (error instanceof CallError)
      return { status: 'failed', message: describeCompanionError(error) };
    console.warn(`Failed to capture media of kind "${kind}"`, error);
    return { status: 'failed', message: captureStrings.mediaFailed[kind] };
  }
}
