import { createModelAssistant } from '@dayfern/functions/src/adapters/model/createModelAssistant';
import type { Assistant } from '@dayfern/functions/src/companion/assistant';
import { offlineAssistant } from './offlineAssistant';

export function createConfiguredAssistant(): Assistant {
  return process.env.MODEL_URL ? createModelAssistant(process.env) : offlineAssistant;
}
