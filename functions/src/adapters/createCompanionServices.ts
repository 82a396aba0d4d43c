import { JOB_TIMEOUT_MS, type CompanionServices } from '../companion/companionServices';
import { readCeilings } from '../usage/ceilings';
import { createServerServices } from './firebaseAdmin';
import { inspectRecording } from './inspectRecording';
import { createModelAssistant } from './model/createModelAssistant';

export function createCompanionServices(): CompanionServices {
  return {
    ...createServerServices(),
    assistant: createModelAssistant(process.env),
    ceilings: readCeilings(process.env),
    jobTimeoutMs: JOB_TIMEOUT_MS,
    inspectRecording,
  };
}
