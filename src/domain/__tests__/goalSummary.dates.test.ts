import { buildGoal } from '../../../test/builders';
import { TODAY } from '../../../test/createServices';
import { t } from '../../../test/translate';
import { formatCountdown } from '../goals/formatCountdown';
import { summarizeGoal } from '../goals/goalSummary';

function getSummary(balance, goalFields = {}) {
  return summarizeGoal(buildGoal(goalFields), balance, TODAY);
}

test.each([
  [995, 1000, 99],
  [29, 100, 29],
  [1000, 1000, 100],
  [1500, 1000, 100],
])('%d of %d is %d percent', (balance, targetMinor, expected) => {
  expect(getSummary(balance, { targetMinor }).progressPercent).toBe(expected);
});

test('required per day rounds up', () => {
  expect(getSummary(0, { targetMinor: 10_000, goalDate: '2027-01-18' }).requiredPerDay).toBe(3334);
});

test.each([
  [10_000, 3333],
  [20_000, 6667],
  [-1, 0],
])('%d over three days averages %d', (balance, expected) => {
  expect(getSummary(balance, { startDate: '2027-01-13' }).averagePerDay).toBe(expected);
});

test('the average of a goal that starts later divides by one', () => {
  expect(getSummary(500, { startDate: '2027-06-01' }).averagePerDay).toBe(500);
});

test('a negative balance adds to the remaining amount', () => {
  expect(getSummary(-2000)).toMatchObject({ progressPercent: 0, remaining: 52_000 });
});

test('there is no required amount on the goal date', () => {
  expect(getSummary(0, { goalDate: TODAY }).requiredPerDay).toBeNull();
});

test.each([
  ['0 days left', 0, TODAY],
  ['1 day left', 0, '2027-01-16'],
  ['Overdue', 49_999, '2027-01-14'],
  ['Reached', 50_000, '2027-01-14'],
  ['No goal date', 0, null],
])('the countdown reads "%s"', (expected, balance, goalDate) => {
  expect(formatCountdown(t, getSummary(balance, { goalDate }))).toBe(expected);
});
