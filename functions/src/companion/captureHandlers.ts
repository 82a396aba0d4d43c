import type { Candidate } from '@dayfern/core/domain/candidate';
import { getPlanLimits } from '@dayfern/core/domain/planLimits';
import { CallError } from '@dayfern/core/ports/callable';
import {
  extractFromImageCallable,
  MAX_MEDIA_BYTES,
  transcribeVoiceCallable,
  type CompanionErrorCode,
} from '@dayfern/core/ports/companion';
import type { CallContext } from '../callable/runHandler';
import type { JobContext, ProposedTask, Recording } from './assistant';
import { clampCandidates } from './clampReplies';
import type { CompanionServices } from './companionServices';
import { defineMeteredHandler } from './defineMeteredHandler';

// A recorder that stops at the limit writes slightly more than the limit.
const RECORDING_TOLERANCE_SECONDS = 3;

const JPEG_START_MARKER = Buffer.from([0xff, 0xd8, 0xff]);
const JPEG_END_MARKER = Buffer.from([0xff, 0xd9]);

/** Speech models describe silence and noise with tags such as `[BLANK_AUDIO]` or `(wind)`. */
const SOUND_TAG = /\[[^\]]*\]|\([^)]*\)/g;

function decodeMedia(base64: string): Buffer {
  const bytes = Buffer.from(base64, 'base64');
  if (bytes.length > MAX_MEDIA_BYTES) {
    throw new CallError(
      'requestTooLarge',
      `Media has ${bytes.length} bytes; the limit is ${MAX_MEDIA_BYTES}`,
    );
  }
  return bytes;
}

async function decodeRecording(
  audioBase64: string,
  { account, services }: CallContext<CompanionServices>,
): Promise<Recording> {
  const bytes = decodeMedia(audioBase64);
  const format = await services.inspectRecording(bytes);
  if (!format) {
    throw new CallError<CompanionErrorCode>('unreadableMedia', 'audioBase64 is not a recording');
  }

  const { recordingSeconds } = getPlanLimits(account, services.getNow());
  if (format.durationSeconds > recordingSeconds + RECORDING_TOLERANCE_SECONDS) {
    throw new CallError<CompanionErrorCode>(
      'recordingTooLong',
      `Recording lasts ${Math.round(format.durationSeconds)} s; the plan allows ${recordingSeconds} s`,
    );
  }
  return { ...format, bytes };
}

function decodeJpeg(jpegBase64: string): Buffer {
  const bytes = decodeMedia(jpegBase64);
  if (bytes.indexOf(JPEG_START_MARKER) !== 0 || !bytes.includes(JPEG_END_MARKER)) {
    throw new CallError<CompanionErrorCode>('unreadableMedia', 'jpegBase64 is not a complete JPEG');
  }
  return bytes;
}

function assertContainsSpeech(transcript: string): void {
  if (!/[\p{L}\p{N}]/u.test(transcript.replace(SOUND_TAG, ''))) {
    throw new CallError<CompanionErrorCode>('noSpeechFound', 'The transcript contains no word');
  }
}

function toCaptureReply(tasks: ProposedTask[], context: JobContext): { candidates: Candidate[] } {
  const candidates = clampCandidates(tasks, context);
  if (candidates.length === 0) {
    throw new CallError<CompanionErrorCode>('noTasksFound', 'The media contains no task');
  }
  return { candidates };
}

export const transcribeVoiceHandler = defineMeteredHandler(
  transcribeVoiceCallable,
  () => 'voice',
  async ({ audioBase64 }, context, call) => {
    const { assistant } = call.services;
    const recording = await decodeRecording(audioBase64, call);
    const transcript = await assistant.transcribeRecording(recording, context);
    assertContainsSpeech(transcript);
    return toCaptureReply(await assistant.extractFromTranscript(transcript, context), context);
  },
);

export const extractFromImageHandler = defineMeteredHandler(
  extractFromImageCallable,
  () => 'image',
  async ({ jpegBase64 }, context, { services }) => {
    const tasks = await services.assistant.extractFromImage(decodeJpeg(jpegBase64), context);
    return toCaptureReply(tasks, context);
  },
);
