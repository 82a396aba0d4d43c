import { memoizeLatest } from '@dayfern/core/logic/memoize';
import { CallError } from '@dayfern/core/ports/callable';
import { onRequest, type HttpsFunction } from 'firebase-functions/https';
import { decodeJwt } from 'jose';
import * as v from 'valibot';
import type { AccountServerServices } from '../account/accountServerServices';
import { toHttpsError } from '../callable/toHttpsError';
import { applyReceipt } from './applyReceipt';

const notificationSchema = v.pipe(
  v.object({ signedPayload: v.string() }),
  v.transform(({ signedPayload }): unknown => decodeJwt(signedPayload)),
  v.object({ data: v.optional(v.object({ signedTransactionInfo: v.optional(v.string()) })) }),
);

/** The envelope is not verified: only the transaction is used, and it has its own signature. */
function findSignedTransaction(body: unknown): string | undefined {
  try {
    return v.parse(notificationSchema, body).data?.signedTransactionInfo;
  } catch {
    throw new CallError('invalidRequest', 'signedPayload is not a version 2 notification');
  }
}

/** Receives App Store Server Notifications V2. The App Store repeats one that gets an error status. */
export function createAppStoreNotificationFunction(
  createServices: () => AccountServerServices,
): HttpsFunction {
  const getServices = memoizeLatest(createServices);
  return onRequest(async (request, response) => {
    try {
      const token = findSignedTransaction(request.body);
      if (token !== undefined) await applyReceipt(getServices(), { store: 'appStore', token });
      response.sendStatus(200);
    } catch (error) {
      response.sendStatus(toHttpsError('appStoreNotifications', error).httpErrorCode.status);
    }
  });
}
