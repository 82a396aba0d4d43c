import type { Timestamp } from '@dayfern/core/domain/time';
import type { BillingErrorCode } from '@dayfern/core/ports/accountCallables';
import { CallError } from '@dayfern/core/ports/callable';
import * as v from 'valibot';
import {
  assertReceipt,
  type ProductSettings,
  type VerifiedPurchase,
} from '../billing/verifiedPurchase';

export type GooglePlaySettings = ProductSettings & {
  /** The origin of the Google Play Developer API. */
  apiUrl: string;
  getAuthorizationHeaders(): Promise<Headers>;
};

const REQUEST_TIMEOUT_MS = 8000;
const INVALID_TOKEN_STATUSES = [400, 404, 410];
const VOIDED_TYPE_WITH_SUBSCRIPTIONS = '1';
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

const subscriptionSchema = v.object({
  subscriptionState: v.string(),
  acknowledgementState: v.optional(v.string()),
  linkedPurchaseToken: v.optional(v.string()),
  testPurchase: v.optional(v.object({})),
  lineItems: v.array(v.object({ productId: v.string(), expiryTime: v.optional(v.string()) })),
});

const voidedPageSchema = v.object({
  voidedPurchases: v.optional(v.array(v.object({ purchaseToken: v.string() })), []),
  tokenPagination: v.optional(v.object({ nextPageToken: v.optional(v.string()) })),
});

async function requestPurchasesApi(
  { apiUrl, applicationId, getAuthorizationHeaders }: GooglePlaySettings,
  method: 'GET' | 'POST',
  resourcePath: string,
): Promise<Response> {
  const response = await fetch(
    `${apiUrl}/androidpublisher/v3/applications/${applicationId}/purchases/${resourcePath}`,
    {
      method,
      headers: await getAuthorizationHeaders(),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    },
  ).catch(() => {
    throw new CallError<BillingErrorCode>('storeUnavailable', 'Google Play did not answer');
  });
  if (response.ok) return response;

  const message = `Google Play answered ${method} with status ${response.status}`;
  if ([401, 403].includes(response.status)) throw new CallError('notConfigured', message);
  const isTokenInvalid = method === 'GET' && INVALID_TOKEN_STATUSES.includes(response.status);
  throw new CallError<BillingErrorCode>(
    isTokenInvalid ? 'invalidReceipt' : 'storeUnavailable',
    message,
  );
}

/** Reads the subscription of a purchase token, and acknowledges it if it is new. */
export async function verifyGooglePlayReceipt(
  token: string,
  now: Timestamp,
  settings: GooglePlaySettings,
): Promise<VerifiedPurchase> {
  const { productId, acceptsSandbox } = settings;
  const tokenPath = `tokens/${encodeURIComponent(token)}`;
  const response = await requestPurchasesApi(settings, 'GET', `subscriptionsv2/${tokenPath}`);
  const subscription = v.parse(subscriptionSchema, await response.json());

  const lineItem = subscription.lineItems.find((item) => item.productId === productId);
  assertReceipt(lineItem !== undefined, `lineItems has no productId "${productId}"`);
  assertReceipt(!subscription.testPurchase || acceptsSandbox, 'Unexpected testPurchase');

  const expiryTime = lineItem.expiryTime === undefined ? now : Date.parse(lineItem.expiryTime);
  const isEntitled = ENTITLED_STATES.includes(subscription.subscriptionState) && expiryTime > now;
  // Google Play refunds a purchase that is not acknowledged within three days.
  if (isEntitled && subscription.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING') {
    await requestPurchasesApi(
      settings,
      'POST',
      `subscriptions/${productId}/${tokenPath}:acknowledge`,
    );
  }

  return {
    storeId: token,
    expiresAt: isEntitled ? expiryTime : Math.min(expiryTime, now),
    effectiveAt: now,
    attestedAt: now,
    // A replacement that is still unpaid leaves the earlier purchase in force.
    replacedStoreId: isEntitled ? subscription.linkedPurchaseToken : undefined,
  };
}

export async function listVoidedGooglePlayTokens(
  startTime: Timestamp,
  settings: GooglePlaySettings,
  pageToken?: string,
): Promise<string[]> {
  const query = new URLSearchParams({
    type: VOIDED_TYPE_WITH_SUBSCRIPTIONS,
    startTime: String(startTime),
  });
  if (pageToken) query.set('token', pageToken);
  const response = await requestPurchasesApi(settings, 'GET', `voidedpurchases?${query}`);
  const page = v.parse(voidedPageSchema, await response.json());

  const tokens = page.voidedPurchases.map((purchase) => purchase.purchaseToken);
  const nextPageToken = page.tokenPagination?.nextPageToken;
  if (!nextPageToken) return tokens;
  return [...tokens, ...(await listVoidedGooglePlayTokens(startTime, settings, nextPageToken))];
}
