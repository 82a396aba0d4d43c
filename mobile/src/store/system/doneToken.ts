import { definePerRuntime, type Runtime } from '../runtime';
import { createPersistedValue } from '../storage/persistedValue';

/** The secret in the live activity's Done link. It is stored because that link can launch the app. */
const getDoneToken = definePerRuntime(({ database }) =>
  createPersistedValue<string | null>(database, 'doneToken', null),
);

/** Resolves with the same token until it is redeemed. */
export async function issueDoneToken(runtime: Runtime): Promise<string> {
  const doneToken = getDoneToken(runtime);
  const token = (await doneToken.read()) ?? runtime.services.device.createUuid();
  await doneToken.update(() => token);
  return token;
}

/** Resolves with true, once, for the issued token. */
export async function redeemDoneToken(runtime: Runtime, token: string): Promise<boolean> {
  const doneToken = getDoneToken(runtime);
  if (token !== (await doneToken.read())) return false;
  await doneToken.reset();
  return true;
}
