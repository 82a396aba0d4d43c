import fc from 'fast-check';
import { isDeepStrictEqual } from 'node:util';
import { expect, test, vi } from 'vitest';
import { getPropertyParameters } from '../../support/propertyRuns';
import { syncHistoryProperty } from './syncHistoryProperty';

vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });

vi.mock('@dayfern/core/logic/records/mergeRecords', () => {
  function mergeRecords(_name, first, second) {
    const comparison = first.version - second.version || first.updatedAt - second.updatedAt;
    return comparison > 0 || (comparison === 0 && first.purged) ? first : second;
  }

  function mergeRemoteRecord(name, local, remote) {
    const merged = { ...mergeRecords(name, local, remote), dirty: false };
    return { ...merged, dirty: !isDeepStrictEqual(merged, remote) };
  }

  return { mergeRecords, mergeRemoteRecord };
});

test('the sync property finds a lost edit when whole records win conflicts', async () => {
  const result = await fc.check(syncHistoryProperty, getPropertyParameters(40));

  expect(result.errorInstance?.message).toContain('Lost edit');
});
