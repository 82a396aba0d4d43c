import { DAY_MS } from '@dayfern/core/domain/time';
import { readCountSetting } from '../readCountSetting';
import type { RateLimit } from './rateLimit';

/** Companion requests in 24 hours. Plan limits alone bound nothing: a reinstall is a new guest. */
export type Ceilings = { perIpAddress: number; total: number };

const DEFAULT_CEILINGS: Ceilings = { perIpAddress: 1000, total: 100_000 };

export function readCeilings(settings: NodeJS.Dict<string>, defaults = DEFAULT_CEILINGS): Ceilings {
  return {
    perIpAddress: readCountSetting(settings, 'AI_DAILY_CEILING_PER_IP', defaults.perIpAddress),
    total: readCountSetting(settings, 'AI_DAILY_CEILING_TOTAL', defaults.total),
  };
}

export function toRateLimits(ceilings: Ceilings, ipAddress: string): RateLimit[] {
  return [
    { key: `companion/ip/${ipAddress}`, maxCount: ceilings.perIpAddress, windowMs: DAY_MS },
    {
      key: 'companion/total',
      maxCount: ceilings.total,
      windowMs: DAY_MS,
      errorCode: 'serviceBusy',
    },
  ];
}
