import type { Unsubscribe } from '@dayfern/core/ports/device';
import { startReceiptChecks } from '../../store/plus/purchases';
import type { Runtime } from '../../store/runtime';

export function startAccountSession(runtime: Runtime): Unsubscribe {
  const { billing } = runtime.services;
  const stopReceiptChecks = billing && startReceiptChecks(runtime, billing);
  return () => stopReceiptChecks?.();
}
