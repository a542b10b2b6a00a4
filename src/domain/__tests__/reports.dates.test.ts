import { sum } from 'd3-array';
import fc from 'fast-check';

import { PROPERTY_OPTIONS, recordsArbitrary } from '../../../test/arbitraries';
import {
  buildData,
  buildGoal,
  buildMove,
  buildRecord,
  buildRule,
  buildTwoGoals,
} from '../../../test/builders';
import { TODAY } from '../../../test/createServices';
import { getWeekRange, listMonthsOfYear } from '../days';
import { groupRecordsByMonth } from '../records/recordChanges';
import { buildCalendarMonth } from '../reports/calendarMonth';
import { allocatePercents } from '../reports/categoryBreakdown';
import { listGoalScopes } from '../reports/goalScope';
import { buildMonthReport } from '../reports/monthReport';
import { buildWeekReport } from '../reports/weekReport';
import { buildYearReport } from '../reports/yearReport';

const [ALL_GOALS, BIKE_ONLY] = listGoalScopes(buildTwoGoals());

function sumAmounts(records, type) {
  return sum(
    records.filter((record) => record.type === type),
    ({ amountMinor }) => amountMinor,
  );
}

function computeExpectedTotals(records, includesDate) {
  const included = records.filter(({ date }) => includesDate(date));
  const saved = sumAmounts(included, 'saving');
  const spent = sumAmounts(included, 'expense');
  return { saved, spent, net: saved - spent };
}

function checkProperty(assertProperty) {
  fc.assert(
    fc.property(recordsArbitrary, (records) =>
      assertProperty(records, groupRecordsByMonth(records)),
    ),
    { ...PROPERTY_OPTIONS, numRuns: 25 },
  );
}

describe('against plain sums', () => {
  test('days add up to their month', () => {
    checkProperty((records, recordsByMonth) => {
      for (const month of listMonthsOfYear(2026)) {
        const { totals, days } = buildMonthReport(recordsByMonth, ALL_GOALS, month);
        expect(days).toMatchObject(
          days.map(({ range }) => computeExpectedTotals(records, (date) => date === range.from)),
        );
        expect(totals).toMatchObject(
          computeExpectedTotals(records, (date) => date.startsWith(month)),
        );
      }
    });
  });

  test('months add up to their year', () => {
    checkProperty((records, recordsByMonth) => {
      const { totals, months } = buildYearReport(recordsByMonth, ALL_GOALS, 2026, TODAY);
      expect(months).toMatchObject(
        listMonthsOfYear(2026).map((month) =>
          computeExpectedTotals(records, (date) => date.startsWith(month)),
        ),
      );
      expect(totals).toMatchObject(
        computeExpectedTotals(records, (date) => date.startsWith('2026')),
      );
    });
  });

  test('categories add up to the expenses, and shares to 100', () => {
    checkProperty((records, recordsByMonth) => {
      for (const month of listMonthsOfYear(2026)) {
        const { categories } = buildMonthReport(recordsByMonth, ALL_GOALS, month);
        const { spent } = computeExpectedTotals(records, (date) => date.startsWith(month));
        expect(sum(categories, ({ amount }) => amount)).toBe(spent);
        expect(sum(categories, ({ percent }) => percent)).toBe(spent > 0 ? 100 : 0);
      }
    });
  });

  test('each point of the line is the balance at the end of its month', () => {
    checkProperty((records, recordsByMonth) => {
      const expected = listMonthsOfYear(2026).map(
        (month) => computeExpectedTotals(records, (date) => date <= `${month}-31`).net,
      );
      expect(buildYearReport(recordsByMonth, ALL_GOALS, 2026, TODAY).balances).toEqual(expected);
    });
  });
});

test('equal shares are split by largest remainder', () => {
  expect(allocatePercents([100, 100, 100])).toEqual([34, 33, 33]);
});

test.each([
  ['the present month', '2027-01-01', [600, 600]],
  ['the last record', '2027-04-01', [500, 500, 500, 600]],
])('the yearly line opens at the carried balance and stops at %s', (_name, date, expected) => {
  const records = groupRecordsByMonth([
    buildRecord(500, { date: '2025-06-01' }),
    buildRecord(100, { date }),
  ]);
  expect(buildYearReport(records, BIKE_ONLY, 2027, '2027-02-10')).toMatchObject({
    openingBalance: 500,
    balances: expected,
  });
});

describe('weekly report', () => {
  const amountsByDate = {
    '2026-12-27': 1,
    '2026-12-28': 2,
    '2027-01-02': 4,
    '2027-01-03': 8,
    '2027-01-04': 16,
    '2027-01-24': 32,
    '2027-01-25': 64,
    '2027-01-31': 128,
    '2027-02-01': 256,
  };

  test.each([
    ['2026-12-30', 1, 2 + 4 + 8],
    ['2026-12-30', 0, 1 + 2 + 4],
    ['2027-01-27', 1, 64 + 128],
    ['2027-01-27', 0, 32 + 64],
    ['2027-01-31', 0, 128 + 256],
  ])('totals the week of %s with week start %d', (day, weekStart, expected) => {
    const records = groupRecordsByMonth(
      Object.entries(amountsByDate).map(([date, amount]) => buildRecord(amount, { date })),
    );
    expect(
      buildWeekReport(records, ALL_GOALS, getWeekRange(day, weekStart).from).totals.saved,
    ).toBe(expected);
  });

  test('a change is relative to the magnitude of the previous total, and null when that is 0', () => {
    const records = groupRecordsByMonth([
      buildRecord(-5000, { date: '2027-01-05' }),
      buildRecord(2500),
    ]);
    expect(buildWeekReport(records, ALL_GOALS, '2027-01-11').changes).toEqual({
      saved: null,
      spent: -100,
      net: 150,
    });
  });

  test('the top category has the largest total', () => {
    const records = groupRecordsByMonth([
      buildRecord(-40, { categoryId: 'bills' }),
      buildRecord(-30, { categoryId: 'food' }),
      buildRecord(-30, { categoryId: 'food' }),
    ]);
    expect(buildWeekReport(records, ALL_GOALS, '2027-01-11').topCategory).toMatchObject({
      categoryId: 'food',
      amount: 60,
    });
  });
});

test('"All goals" is offered once per currency and includes archived goals', () => {
  const goals = [...buildTwoGoals({ currency: 'JPY' }), buildGoal({ id: 'old', archived: true })];
  const scopes = listGoalScopes(goals).filter(({ goal }) => goal === null);
  expect(scopes.map(({ currency, goalIds }) => [currency, ...goalIds])).toEqual([
    ['USD', 'bike', 'old'],
    ['JPY', 'trip'],
  ]);
});

test('a move is neither saved nor spent under "All goals"', () => {
  const records = groupRecordsByMonth(buildMove(700, 'bike', 'trip'));
  expect(buildMonthReport(records, ALL_GOALS, '2027-01').totals).toMatchObject({
    saved: 0,
    spent: 0,
  });
});

test('moves and corrections stay out of the category breakdown', () => {
  const records = groupRecordsByMonth([
    ...buildMove(700, 'bike', 'trip'),
    buildRecord(-50, { kind: 'correction', categoryId: null }),
  ]);
  expect(buildMonthReport(records, BIKE_ONLY, '2027-01')).toMatchObject({
    categories: [],
    uncategorizedSpent: 750,
  });
});

describe('calendar', () => {
  function listUpcomingDays(month, overrides = {}) {
    const data = buildData({
      rules: [buildRule({ dayOfMonth: 20 })],
      settings: { showFutureRecurring: true },
      ...overrides,
    });
    const days = buildCalendarMonth(data, ALL_GOALS, month, TODAY).weeks.flat();
    return days.filter((cell) => cell?.upcomingRules.length).map(({ day }) => day);
  }

  test.each([
    [0, 5],
    [1, 4],
  ])('with week start %d, 1 January 2027 is in column %d', (weekStart, column) => {
    const { weeks } = buildCalendarMonth(
      buildData({ settings: { weekStart } }),
      ALL_GOALS,
      '2027-01',
      TODAY,
    );
    expect(weeks[0][column].day).toBe('2027-01-01');
  });

  test('shows occurrences up to twelve months ahead', () => {
    expect(listUpcomingDays('2027-12')).toEqual(['2027-12-20']);
    expect(listUpcomingDays('2028-01')).toEqual([]);
  });

  test('shows no occurrences of an archived goal', () => {
    expect(listUpcomingDays('2027-02', { goals: [buildGoal({ archived: true })] })).toEqual([]);
  });
});
