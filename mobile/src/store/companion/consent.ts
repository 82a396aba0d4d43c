import { definePerRuntime } from '../runtime';
import { createPersistedValue } from '../storage/persistedValue';

/** Whether the user allows this device to send data to Lisa. */
export const getCompanionConsent = definePerRuntime(({ database }) =>
  createPersistedValue(database, 'companionConsent', false),
);
