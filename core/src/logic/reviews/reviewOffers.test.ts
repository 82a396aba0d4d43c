import { expect, test } from 'vitest';
import { DEFAULT_SETTINGS } from '../../domain/settings';
import { listOfferablePeriods } from './reviewOffers';

const SUNDAY = '2027-01-10';

function listKinds(conditions) {
  const periods = listOfferablePeriods({
    today: SUNDAY,
    time: '19:00',
    settings: { ...DEFAULT_SETTINGS, proactiveOn: true },
    isPlus: false,
    seenReviews: {},
    ...conditions,
  });
  return periods.map((period) => period.kind);
}

test('a free user is offered only the evening review', () => {
  expect(listKinds({})).toEqual(['evening']);
});

test('a Plus user is offered the weekly review too', () => {
  expect(listKinds({ isPlus: true })).toEqual(['evening', 'weekly']);
});

test('nothing is offered with proactive reminders off', () => {
  expect(listKinds({ isPlus: true, settings: DEFAULT_SETTINGS })).toEqual([]);
});

test('nothing is offered in quiet time', () => {
  expect(listKinds({ isPlus: true, time: '22:00' })).toEqual([]);
});

test('a review that was seen is not offered again', () => {
  expect(listKinds({ seenReviews: { evening: SUNDAY } })).toEqual([]);
});

test('seeing the previous review does not suppress the next', () => {
  expect(listKinds({ seenReviews: { evening: '2027-01-09' } })).toEqual(['evening']);
});
