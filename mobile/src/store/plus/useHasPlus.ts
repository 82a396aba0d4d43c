import { hasPlus } from '@dayfern/core/domain/account';
import { useAccountStatus } from '../account/serverClient';
import { useClock } from '../hooks';
import { useRuntime } from '../runtime';

/** Evaluated on each clock tick, so that an expiry shows without a server response. */
export function useHasPlus(): boolean {
  const { device } = useRuntime().services;
  const account = useAccountStatus();
  return useClock(() => hasPlus(account, device.getNow()));
}
