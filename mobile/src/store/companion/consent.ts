import { CallError } from '@dayfern/core/ports/callable';
import { definePerRuntime, type Runtime } from '../runtime';
import { createPersistedValue } from '../storage/persistedValue';

/** Whether the user allows this device to send data to Lisa. */
export const getCompanionConsent = definePerRuntime(({ database }) =>
  createPersistedValue(database, 'companionConsent', false),
);

export async function requireConsent(runtime: Runtime): Promise<void> {
  if (!(await getCompanionConsent(runtime).read()))
    throw new CallError<'consentRequired'>('consentRequired', 'The user has not given consent');
}
