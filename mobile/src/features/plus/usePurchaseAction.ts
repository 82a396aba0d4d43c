import type { Billing } from '@dayfern/core/ports/billing';
import { useState } from 'react';
import type { PurchaseOutcome } from '../../store/plus/purchases';
import { useRuntime, type Runtime } from '../../store/runtime';
import { describePurchaseError, plusStrings } from '../../strings/plus';

/** Runs Buy or Restore, and passes its outcome to `showMessage` in the user's words. */
export function usePurchaseAction(
  runAction: (runtime: Runtime, billing: Billing) => Promise<PurchaseOutcome>,
  showMessage: (message: string) => void,
): { isRunning: boolean; start: () => Promise<void> } {
  const runtime = useRuntime();
  const [isRunning, setIsRunning] = useState(false);

  async function start(): Promise<void> {
    const { billing } = runtime.services;
    if (!billing) return showMessage(plusStrings.unavailable);
    if (isRunning) return;

    setIsRunning(true);
    try {
      showMessage(plusStrings.outcomes[await runAction(runtime, billing)]);
    } catch (error) {
      showMessage(describePurchaseError(error));
    }
    setIsRunning(false);
  }

  return { isRunning, start };
}
