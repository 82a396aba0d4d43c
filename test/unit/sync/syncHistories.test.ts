import fc from 'fast-check';
import { test, vi } from 'vitest';
import { getPropertyParameters, PROPERTY_TEST_OPTIONS } from '../../support/propertyRuns';
import { syncHistoryProperty } from './syncHistoryProperty';

// A retry timer would make a history depend on the speed of the machine.
vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });

test('three devices converge, lose no edit and revive no deleted task', PROPERTY_TEST_OPTIONS, () =>
  fc.assert(syncHistoryProperty, getPropertyParameters(40)),
);
