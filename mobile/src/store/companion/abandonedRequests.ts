import {
  MAX_ABANDONED_REQUEST_COUNT,
  refundAbandonedRequestsCallable,
} from '@dayfern/core/ports/companion';
import { hasErrorCode } from '../account/hasErrorCode';
import { callServer } from '../account/serverClient';
import { definePerRuntime, type Runtime } from '../runtime';
import { createPersistedValue } from '../storage/persistedValue';

/** Ids of requests that the server may have charged although their reply was not delivered. */
export const getAbandonedRequestIds = definePerRuntime(({ database }) =>
  createPersistedValue<string[]>(database, 'abandonedRequestIds', []),
);

/** Never rejects: ids that could not be reported stay stored for the next call. */
export async function refundAbandonedRequests(runtime: Runtime): Promise<void> {
  const storedIds = getAbandonedRequestIds(runtime);
  try {
    const requestIds = await storedIds.read();
    if (requestIds.length === 0) return;
    await callServer(runtime, refundAbandonedRequestsCallable, { requestIds });
    await storedIds.update((ids) => ids.filter((id) => !requestIds.includes(id)));
  } catch (error) {
    if (!hasErrorCode(error, 'offline')) console.warn('Failed to report abandoned requests', error);
  }
}

export async function abandonRequest(runtime: Runtime, requestId: string): Promise<void> {
  await getAbandonedRequestIds(runtime).update((ids) =>
    [...ids, requestId].slice(-MAX_ABANDONED_REQUEST_COUNT),
  );
  void refundAbandonedRequests(runtime);
}
