import { describe, expect, it } from 'vitest';
import {
  createReviewPeriod,
  findDueEveningPeriod,
  getCarryDay,
  getDueWeeklyPeriod,
  getReviewId,
  listDuePeriods,
} from './reviewPeriods';

const THURSDAY = '2027-01-07';

describe('findDueEveningPeriod', () => {
  it.each(['05:00', '12:00', '17:59'])('finds no period at %s', (time) => {
    expect(findDueEveningPeriod(THURSDAY, time)).toBeNull();
  });

  it.each([
    ['18:00', THURSDAY],
    ['23:59', THURSDAY],
    ['00:30', '2027-01-06'],
    ['04:59', '2027-01-06'],
  ])('at %s covers %s', (time, expectedDay) => {
    expect(findDueEveningPeriod(THURSDAY, time)).toEqual({
      kind: 'evening',
      periodStart: expectedDay,
      periodEnd: expectedDay,
    });
  });
});

describe('getDueWeeklyPeriod', () => {
  it.each([
    ['Saturday', '2027-01-09', '2026-12-28', '2027-01-03'],
    ['Sunday', '2027-01-10', '2027-01-04', '2027-01-10'],
    ['Monday', '2027-01-11', '2027-01-04', '2027-01-10'],
    ['Saturday', '2027-01-16', '2027-01-04', '2027-01-10'],
  ])('on %s %s covers %s to %s', (_weekday, today, periodStart, periodEnd) => {
    expect(getDueWeeklyPeriod(today)).toEqual({ kind: 'weekly', periodStart, periodEnd });
  });
});

describe('listDuePeriods', () => {
  it.each([
    ['12:00', ['weekly']],
    ['19:00', ['evening', 'weekly']],
  ])('at %s lists %j', (time, expectedKinds) => {
    expect(listDuePeriods(THURSDAY, time).map((period) => period.kind)).toEqual(expectedKinds);
  });
});

describe('getCarryDay', () => {
  it.each([
    ['21:00', '2027-01-08'],
    ['00:30', THURSDAY],
    ['05:00', '2027-01-08'],
  ])('at %s is %s', (time, expectedDay) => {
    expect(getCarryDay(THURSDAY, time)).toBe(expectedDay);
  });
});

describe('getReviewId', () => {
  it('joins the kind and the first day', () => {
    expect(getReviewId(createReviewPeriod('weekly', '2027-01-04'))).toBe('weekly-2027-01-04');
  });
});
