// TODO: scaffold, replaced by the feature's implementation.
import type { AiFeature } from '@dayfern/core/domain/planLimits';

/** Resolves when the sheet has closed. The caller then reads the account status again. */
export async function openUpgradeSheet(_reason?: AiFeature | 'memory'): Promise<void> {}
