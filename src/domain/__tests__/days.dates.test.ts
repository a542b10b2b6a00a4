import {
  addDays,
  countDaysBetween,
  getWeekRange,
  listDays,
  toLocalDay,
  toLocalNoon,
} from '../days';
import { formatDay } from '../formatDay';
import { checkDay, checkEndDay, checkRecordDay } from '../validation/checks';

test.each([
  ['Asia/Hong_Kong', '2027-04-29T07:30:00+08:00'],
  ['America/Los_Angeles', '2027-04-29T22:00:00-07:00'],
])('an instant in %s falls on its local day', (timeZone, instant) => {
  setTimeZone(timeZone);
  expect(toLocalDay(Date.parse(instant))).toBe('2027-04-29');
});

test('a day is shown as itself in any time zone', () => {
  expect(formatDay('2027-04-29', 'en-US')).toBe('Apr 29, 2027');
});

test('a locale with another calendar still shows the Gregorian year', () => {
  expect(formatDay('2027-04-29', 'th-TH')).toContain('2027');
});

test('every day of a year survives conversion to local time', () => {
  const days = listDays({ from: '2027-01-01', to: '2027-12-31' });
  expect(new Set(days).size).toBe(365);
  expect(days.map((day) => toLocalDay(toLocalNoon(day)))).toEqual(days);
});

test.each(['2027-03-13', '2027-04-03', '2027-09-04', '2027-11-06'])(
  'arithmetic ignores the clock change after %s',
  (day) => {
    expect(countDaysBetween(day, addDays(day, 2))).toBe(2);
  },
);

test.each([
  [0, { from: '2027-01-10', to: '2027-01-16' }],
  [1, { from: '2027-01-11', to: '2027-01-17' }],
])('week start %d decides the week', (weekStart, expected) => {
  expect(getWeekRange('2027-01-15', weekStart)).toEqual(expected);
});

test.each([
  ['1969-12-31', 'dayTooEarly'],
  ['0001-01-01', 'dayTooEarly'],
  ['2027-02-29', 'dayInvalid'],
  ['2028-02-29', null],
  ['1970-01-01', null],
])('checkDay(%s) returns %s', (day, expected) => {
  expect(checkDay(day)).toBe(expected);
});

test('a record may be dated at most five years ahead', () => {
  expect(checkRecordDay('2032-01-15', '2027-01-15')).toBeNull();
  expect(checkRecordDay('2032-01-16', '2027-01-15')).toBe('dayTooFarAhead');
});

test('an end date may equal the start date but not precede it', () => {
  expect(checkEndDay('2027-01-15', '2027-01-15')).toBeNull();
  expect(checkEndDay('2027-01-14', '2027-01-15')).toBe('dayBeforeStart');
});
