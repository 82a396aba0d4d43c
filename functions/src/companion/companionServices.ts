import type { ServerServices } from '../serverServices';
import type { Ceilings } from '../usage/ceilings';
import type { Assistant, RecordingFormat } from './assistant';

/** Leaves 2 s to refund the use and answer before the app's own timeout of 20 s. */
export const JOB_TIMEOUT_MS = 18_000;

export interface CompanionServices extends ServerServices {
  assistant: Assistant;
  ceilings: Ceilings;
  jobTimeoutMs: number;
  /** Resolves to null unless `bytes` is audio of a known duration. */
  inspectRecording(bytes: Buffer): Promise<RecordingFormat | null>;
}
