import type { Unsubscribe } from '@dayfern/core/ports/device';
import { startSessionWorker } from '../../store/account/sessionWorker';
import { startReceiptChecks } from '../../store/plus/purchases';
import type { Runtime } from '../../store/runtime';

/** Loads Firebase only for a bound user, a subscriber, or an unfinished change of account. */
export function startAccountSession(runtime: Runtime): Unsubscribe {
  const { billing } = runtime.services;
  const stopSessionWorker = startSessionWorker(runtime);
  const stopReceiptChecks = billing && startReceiptChecks(runtime, billing);
  return () => {
    stopSessionWorker();
    stopReceiptChecks?.();
  };
}
