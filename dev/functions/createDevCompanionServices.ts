import { createCompanionServices } from '@dayfern/functions/src/adapters/createCompanionServices';
import type { CompanionServices } from '@dayfern/functions/src/companion/companionServices';
import { readCeilings } from '@dayfern/functions/src/usage/ceilings';
import { createConfiguredAssistant } from '../assistant/createConfiguredAssistant';
import { inspectWebmRecording } from '../assistant/inspectWebmRecording';

// Every local request comes from the same address.
const DEV_CEILINGS = { perIpAddress: 1_000_000, total: 1_000_000 };

export function createDevCompanionServices(): CompanionServices {
  const services = createCompanionServices();
  return {
    ...services,
    assistant: createConfiguredAssistant(),
    ceilings: readCeilings(process.env, DEV_CEILINGS),
    inspectRecording: async (bytes) =>
      inspectWebmRecording(bytes) ?? services.inspectRecording(bytes),
  };
}
