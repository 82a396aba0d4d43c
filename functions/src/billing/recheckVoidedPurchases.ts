import { DAY_MS } from '@dayfern/core/domain/time';
import { CallError } from '@dayfern/core/ports/callable';
import type { AccountServerServices } from '../account/accountServerServices';
import { applyReceipt } from './applyReceipt';

// Runs overlap, so the next one makes up for a run that failed.
const LOOKBACK_MS = 2 * DAY_MS;

/** A voided order may be an earlier renewal of its token, so Google Play is asked for the current state. */
export async function recheckVoidedPurchases(services: AccountServerServices): Promise<void> {
  const tokens = await services.listVoidedTokens(services.getNow() - LOOKBACK_MS);
  for (const token of new Set(tokens)) {
    await applyReceipt(services, { store: 'googlePlay', token }).catch((error: unknown) => {
      // The token is for another product, or expired too long ago to be looked up.
      if (!(error instanceof CallError && error.code === 'invalidReceipt')) throw error;
    });
  }
}
