import { countRemainingUses, type AiFeature } from '@dayfern/core/domain/planLimits';
import { useAccountStatus } from '../../store/account/serverClient';
import { useClock } from '../../store/hooks';
import { useRuntime } from '../../store/runtime';

export function useRemainingUses(feature: AiFeature): number {
  const { device } = useRuntime().services;
  const account = useAccountStatus();
  return useClock(({ today }) => countRemainingUses(account, feature, today, device.getNow()));
}
