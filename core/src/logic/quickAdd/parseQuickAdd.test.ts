import { describe, expect, test } from 'vitest';
import { analyzeQuickAdd, parseQuickAdd } from './parseQuickAdd';

/** Thursday 2027-01-07 09:00. */
const OPTIONS = { now: new Date(2027, 0, 7, 9), locale: 'en-US' };

function parseText(text, options = {}) {
  return parseQuickAdd(text, { ...OPTIONS, ...options });
}

describe('days and times', () => {
  test.each([
    ['Call mum tomorrow', 'Call mum', '2027-01-08', null],
    ['Dentist tmrw 5p', 'Dentist', '2027-01-08', '17:00'],
    ['Call bank tomorrow at three pm', 'Call bank', '2027-01-08', '15:00'],
    ['Pick up kids at 3', 'Pick up kids', '2027-01-07', '15:00'],
    ['Pay rent on the 1st', 'Pay rent', '2027-02-01', null],
    ['Report by Friday', 'Report', '2027-01-08', null],
    ['Lunch with Jo next Friday', 'Lunch with Jo', '2027-01-15', null],
    ['Follow up in 2 weeks', 'Follow up', '2027-01-21', null],
    ['Taxes due 3/4', 'Taxes', '2027-03-04', null],
    ['Report (due Friday) for Kim', 'Report for Kim', '2027-01-08', null],
    ['Meet tomorrow at 10 Downing Street', 'Meet at 10 Downing Street', '2027-01-08', null],
    ['Essay Friday at midnight', 'Essay', '2027-01-08', '23:59'],
    ['Train at quarter to twelve pm', 'Train', '2027-01-07', '11:45'],
    ['Call Aunt Jo Friday', 'Call Aunt Jo', '2027-01-08', null],
    ['Pick up Sam Friday', 'Pick up Sam', '2027-01-08', null],
    ["Dinner at Jo's Friday", "Dinner at Jo's", '2027-01-08', null],
    ['Interview Lena Friday 3pm', 'Interview Lena', '2027-01-08', '15:00'],
    ['Saturday paint the shed', 'paint the shed', '2027-01-09', null],
    ['Get the car serviced Monday', 'Get the car serviced', '2027-01-11', null],
    ["Don't forget the cake on Saturday", "Don't forget the cake", '2027-01-09', null],
    ['Renew permit beginning of February', 'Renew permit', '2027-02-01', null],
    ['Ring Pat in two and a half hours', 'Ring Pat', '2027-01-07', '11:30'],
    ['Ring Pat 2 hours from now', 'Ring Pat', '2027-01-07', '11:00'],
    ['Oh and I need to call Jo tomorrow', 'Oh and I need to call Jo', '2027-01-08', null],
    ['Walk Dog Tomorrow', 'Walk Dog', '2027-01-08', null],
    ['Workshop 11-1pm', 'Workshop', '2027-01-07', '11:00'],
  ])('"%s"', (text, title, dueDate, dueTime) => {
    expect(parseText(text)).toStrictEqual({ title, dueDate, dueTime, repeat: null });
  });

  test.each([
    ['en-GB', '2027-04-03'],
    ['de-DE', '2027-04-03'],
    ['ar-EG', '2027-04-03'],
    ['ja-JP', '2027-03-04'],
  ])('the locale %s reads 3/4 as %s', (locale, expectedDay) => {
    expect(parseText('Taxes due 3/4', { locale }).dueDate).toBe(expectedDay);
  });

  test('a time that has passed is tomorrow', () => {
    expect(parseText('Run at 8am').dueDate).toBe('2027-01-08');
  });

  test('a morning hour that has passed means the evening', () => {
    expect(parseText('Call dad at 8')).toMatchObject({ dueDate: '2027-01-07', dueTime: '20:00' });
  });

  test("today's date is still today in the evening", () => {
    const now = new Date(2027, 0, 7, 22);
    expect(parseText('Visa form 7 January', { now }).dueDate).toBe('2027-01-07');
  });

  test('a duration in hours crosses midnight', () => {
    expect(parseText('Check the oven in 2 hours', { now: new Date(2027, 0, 7, 23) })).toMatchObject(
      {
        dueDate: '2027-01-08',
        dueTime: '01:00',
      },
    );
  });

  test('a time without a day uses defaultDay', () => {
    expect(parseText('Run at 8am', { defaultDay: '2027-01-10' }).dueDate).toBe('2027-01-10');
  });
});

describe('repeats', () => {
  test.each([
    ['every Tue 7pm', '2027-01-12', { unit: 'week', interval: 1, weekdays: [2] }],
    ['every 3 days', '2027-01-07', { unit: 'day', interval: 3, afterCompletion: false }],
    ['every other Wednesday', '2027-01-13', { unit: 'week', interval: 2, weekdays: [3] }],
    ['every mon, wed and fri', '2027-01-08', { unit: 'week', weekdays: [1, 3, 5] }],
    ['every weekend', '2027-01-09', { unit: 'week', weekdays: [0, 6] }],
    ['on the 1st of every month', '2027-02-01', { unit: 'month', dayOfMonth: 1 }],
    ['every June 5th', '2027-06-05', { unit: 'year', month: 6, dayOfMonth: 5 }],
    ['two weeks after I finish it', '2027-01-07', { interval: 2, afterCompletion: true }],
    ['every week from Monday', '2027-01-11', { unit: 'week', weekdays: [1] }],
  ])('"Bins out %s"', (phrase, dueDate, repeat) => {
    expect(parseText(`Bins out ${phrase}`)).toMatchObject({ title: 'Bins out', dueDate, repeat });
  });

  test('a capitalized plural weekday after a name is a repeat', () => {
    expect(parseText('Call Gran on Sundays').repeat).toMatchObject({ weekdays: [0] });
  });

  test('a rule for the 31st keeps its day when it starts in a short month', () => {
    expect(
      parseText('Invoice on the 31st of every month', { now: new Date(2027, 1, 3) }),
    ).toMatchObject({
      dueDate: '2027-02-28',
      repeat: { dayOfMonth: 31 },
    });
  });
});

test.each([
  'Buy sun cream',
  'Prepare SAT notes',
  'Get a second opinion',
  'Buy 3/4 inch screws',
  'Plan March newsletter',
  'Run for 30 minutes',
  'Check Black Friday deals',
  'Read The 3rd Policeman',
  'Call May about the lease',
  'Monday',
  'Dentist Feb 30 at 3pm',
  'Party on Friday 13 January',
  'Call Tuesday or Wednesday',
  'Sunday lunch at 1',
  'Plan Fish Friday',
  "Cover Jo's Thursday",
  'Propose summer Fridays',
  'Parcel posted on Monday',
  'Gift for the party on Sunday',
  'Tell Mum we arrive Friday',
  'No meetings on Wednesdays',
  'Make today count',
  'Trim hedge by 2',
  'Fix chair Dad sat on',
  'Call Thu about the lease',
  'July 4 flags',
  'Sunday in the Park tickets',
])('"%s" stays unchanged', (title) => {
  expect(parseText(title)).toStrictEqual({ title, dueDate: null, dueTime: null, repeat: null });
});

test('text far over the title limit is not parsed', () => {
  expect(parseText(`${'word '.repeat(200_000)}tomorrow`).dueDate).toBeNull();
});

describe('analyzeQuickAdd', () => {
  test('typedFields omits a day that is only implied', () => {
    expect(analyzeQuickAdd('Bins out every Tue 7pm', OPTIONS).typedFields).toEqual([
      'repeat',
      'dueTime',
    ]);
  });

  test('an ignored field keeps its words in the title', () => {
    const options = { ...OPTIONS, ignoredFields: ['dueTime'] };
    expect(analyzeQuickAdd('Dentist tomorrow at 5pm', options)).toEqual({
      result: { title: 'Dentist at 5pm', dueDate: '2027-01-08', dueTime: null, repeat: null },
      typedFields: ['dueDate'],
    });
  });
});
