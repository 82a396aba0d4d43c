import { GUEST_ACCOUNT_STATUS } from '@dayfern/core/domain/account';
import { DAY_MS } from '@dayfern/core/domain/time';
import { offlineAssistant } from '@dayfern/dev/assistant/offlineAssistant';
import { createDevCompanionServices } from '@dayfern/dev/functions/createDevCompanionServices';
import { getAccountReference } from '@dayfern/functions/src/account/accountDocument';
import { runHandler } from '@dayfern/functions/src/callable/runHandler';
import { companionHandlers } from '@dayfern/functions/src/companion/companionHandlers';
import { randomUUID } from 'node:crypto';
import { createCompanionRequest } from './requests';

export const SERVER_NOW = Date.parse('2027-01-07T09:00Z');
export const PLUS_ACCOUNT = { plusActive: true, plusExpiresAt: SERVER_NOW + 30 * DAY_MS };

/** Services with a fixed clock, whose offline assistant needs no speech program. */
export function createTestServices({ assistant, ...services } = {}) {
  return {
    ...createDevCompanionServices(),
    getNow: () => SERVER_NOW,
    assistant: {
      ...offlineAssistant,
      transcribeRecording: async () => 'call the dentist',
      ...assistant,
    },
    ...services,
  };
}

/** A user that calls the handlers in this process. Without `account` it is a new guest. */
export async function createCompanionUser({
  services = createTestServices(),
  account,
  ipAddress = randomUUID(),
} = {}) {
  const uid = randomUUID();
  const caller = { uid, sessionId: uid };
  const accountReference = getAccountReference(services.firestore, uid);
  if (account) await accountReference.create({ ...GUEST_ACCOUNT_STATUS, ...account });

  function sendRequest(callableName, data) {
    const handler = companionHandlers.find(({ callable }) => callable.name === callableName);
    const byteCount = Buffer.byteLength(JSON.stringify({ data }));
    return runHandler(handler, services, { caller, ipAddress, data, byteCount });
  }

  function callFunction(callableName, fields) {
    return sendRequest(callableName, createCompanionRequest(callableName, fields));
  }

  return {
    ...caller,
    accountReference,
    sendRequest,
    callFunction,
    async callRepeatedly(callCount, callableName, fields) {
      for (let index = 0; index < callCount; index += 1) await callFunction(callableName, fields);
    },
    readUsage: async () => (await accountReference.get()).get('aiUsage'),
  };
}
