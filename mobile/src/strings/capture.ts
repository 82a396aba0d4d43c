import { MAX_CAPTURE_LINE_COUNT, type CaptureJob } from '@dayfern/core/domain/captureJob';
import { MAX_TITLE_LENGTH } from '@dayfern/core/domain/task';
import { commonStrings, formatTaskCount } from './common';
import { getCompanionErrorMessage } from './companion';

const MAX_NAMED_LOCATION_COUNT = 3;

/** `m:ss` */
function formatDuration(secondCount: number): string {
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}

function formatLocations(locations: readonly string[]): string {
  const names =
    locations.length > MAX_NAMED_LOCATION_COUNT
      ? [...locations.slice(0, 2), `${locations.length - 2} other places`]
      : locations;
  return [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' and ');
}

export const captureStrings = {
  title: 'Capture',
  field: 'Tasks, one on each line',
  record: 'Record',
  chooseImage: 'Choose an image',
  formatRecordingLimit: (secondCount: number): string => `Up to ${secondCount / 60} minutes`,
  formatRemainingUses: (useCount: number): string =>
    `${useCount === 0 ? 'None' : useCount} left today`,
  imageHint: 'Screenshot or photo',
  imageRequiresPlus: 'With Dayfern Plus',
  lineTooLong: `This line is over ${MAX_TITLE_LENGTH} characters. Shorten it or split it in two.`,
  tooManyLines: `You can add up to ${MAX_CAPTURE_LINE_COUNT} tasks at a time. For a longer list, use Import tasks in Settings.`,
  microphoneDenied:
    'Dayfern needs the microphone to record. You can allow it in Settings, and typing still works.',
  photosDenied:
    'Dayfern needs your photos to read an image. You can allow it in Settings, and typing still works.',
  mediaFailed: {
    voice: 'Dayfern could not record just now. Another app may be using the microphone.',
    image: 'Dayfern could not open that image. You can try another.',
  },
  formatSave: (taskCount: number): string =>
    taskCount === 0 ? 'Save tasks' : `Save ${formatTaskCount(taskCount)}`,
  formatSaved: (taskCount: number, locations: readonly string[]): string =>
    `Added ${formatTaskCount(taskCount)} to ${formatLocations(locations)}.`,
};

export const recordingStrings = {
  title: 'Recording',
  hint: 'Say what you need to do, in any order.',
  stop: 'Stop recording',
  formatElapsed: formatDuration,
  formatLimit: (secondCount: number): string => `Stops by itself at ${formatDuration(secondCount)}`,
  play: 'Play',
  pause: 'Pause',
  formatPosition: (positionSeconds: number, durationSeconds: number): string =>
    `${formatDuration(positionSeconds)} of ${formatDuration(durationSeconds)}`,
  discardConfirmation: {
    title: 'Discard recording?',
    message: 'There is no other copy of it.',
    confirmLabel: commonStrings.discard,
    declineLabel: 'Keep it',
  },
};

export const captureJobStrings = {
  kinds: { voice: 'Voice note', image: 'Image', text: 'Shared text' },
  reviewTitles: { voice: 'Lisa heard', image: 'Lisa found', text: 'Shared text' },
  reviewHint: 'Nothing is saved until you say so.',
  textTruncated: 'That text is long, so only the first part is here.',
  formatTitleField: (taskNumber: number): string => `Title of task ${taskNumber}`,
  formatSourceText: (sourceText: string): string => `“${sourceText}”`,
  formatPillLabel: (field: string, value: string): string => `${field}, ${value}`,
  addTime: 'Add time',
  fileKept: 'It stays on this device until you discard it.',
  resumesOnline: 'It is saved, and Lisa carries on when you are back online.',
  later: 'Later',
  continue: 'Continue',
  upgrade: 'Upgrade',
  typeMyself: 'Type it myself',
  imagePreview: 'Your image',
  listTitle: 'Captures',
  formatListLabel: (kind: string, createdAt: string): string => `${kind}, ${createdAt}`,
  formatJobCount: (jobCount: number): string => `${jobCount} captures`,
  formatReadyCount: (readyCount: number): string =>
    readyCount === 0 ? 'Saved on this device' : `${readyCount} ready to review`,
};

export function describeJobStatus({ status, error, candidates }: CaptureJob): string {
  if (status === 'review') return `${formatTaskCount(candidates.length)} ready to review`;
  if (status === 'processing') return commonStrings.lisaIsThinking;
  if (error === null) return 'Waiting for Lisa';
  if (error === 'plusRequired') return 'Finding tasks in images is part of Dayfern Plus.';
  if (error === 'cancelled') return 'Lisa has stopped. Nothing was lost.';
  return getCompanionErrorMessage(error);
}
