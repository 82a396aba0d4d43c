import { createUnsavedRecord, type SyncedRecord } from './syncedRecord';
import type { DayString, TimeString } from './time';

export const TONES = ['gentle', 'direct', 'playful'] as const;
export type Tone = (typeof TONES)[number];

export type CompanionSettings = SyncedRecord & {
  tone: Tone;
  memoryOn: boolean;
  proactiveOn: boolean;
  quietStart: TimeString;
  quietEnd: TimeString;
  morningCardDismissedOn: DayString | null;
};

/** The id of the only document in the settings collection. */
export const SETTINGS_ID = 'companion';

export const DEFAULT_SETTINGS: CompanionSettings = {
  ...createUnsavedRecord(SETTINGS_ID, 0),
  tone: 'gentle',
  memoryOn: true,
  proactiveOn: false,
  quietStart: '22:00',
  quietEnd: '07:00',
  morningCardDismissedOn: null,
};
