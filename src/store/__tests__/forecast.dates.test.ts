import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '../../../test/arbitraries';
import { buildData, buildGoal, buildRecord, buildRule } from '../../../test/builders';
import { TODAY } from '../../../test/createServices';
import { TestApp } from '../../../test/TestApp';
import { t } from '../../../test/translate';
import { addDays, getDayInMonth } from '../../domain/days';
import {
  formatForecastLine,
  formatForecastSummary,
  getForecastStatus,
} from '../../domain/forecast/formatForecast';
import { suggestRules } from '../../domain/forecast/suggestions';
import { selectForecast } from '../selectors/forecastSelectors';
import { saveRule } from '../thunks/ruleThunks';

const FRIDAY = 5;

function getForecast(app) {
  return selectForecast(app.state, app.data.goals[0]);
}

/** `historyDays` includes today. */
function openGoal({ historyDays = 1, goal = {}, ...data }) {
  return TestApp.open({
    data: buildData({
      goals: [buildGoal({ startDate: addDays(TODAY, 1 - historyDays), ...goal })],
      ...data,
    }),
  });
}

async function computeForecast(options) {
  return getForecast(await openGoal(options));
}

function buildHabit(amount, intervalDays, count, fields = {}) {
  return Array.from({ length: count }, (_, index) =>
    buildRecord(amount, { date: addDays(TODAY, -index * intervalDays), ...fields }),
  );
}

test('without history or schedule it is too early to tell', async () => {
  const forecast = await computeForecast({ historyDays: 34, records: buildHabit(1000, 7, 4) });
  expect(formatForecastLine(forecast, t, 'en-US')).toBe('Too early to tell');
});

test('with rules alone the date is exact, and the text says so', async () => {
  const forecast = await computeForecast({ rules: [buildRule({ dayOfMonth: 31 })] });
  expect(formatForecastSummary(forecast, t, 'en-US')).toBe(
    "Going by your schedule alone, we estimate you'll get there around May 31, 2027.",
  );
});

test('a record dated later counts on its day', async () => {
  const forecast = await computeForecast({
    rules: [buildRule()],
    records: [buildRecord(30_000, { date: '2027-03-10' })],
  });
  expect(forecast.date).toBe('2027-03-10');
});

test('the forecast stops at ten years', async () => {
  expect((await computeForecast({ rules: [buildRule({ amountMinor: 416 })] })).date).toBeNull();
  expect((await computeForecast({ rules: [buildRule({ amountMinor: 417 })] })).date).toBe(
    '2037-01-01',
  );
});

describe('pace', () => {
  test('gives the expected, early and late dates', async () => {
    // 4,000 ± 2,000 in 28 days, with 45,000 to go.
    const forecast = await computeForecast({ historyDays: 35, records: buildHabit(1000, 7, 5) });
    expect(forecast).toMatchObject({
      date: addDays(TODAY, 315),
      earlyDate: addDays(TODAY, 210),
      lateDate: addDays(TODAY, 630),
      isRangeOnly: false,
    });
  });

  test('shows only the range when the late date is over twice as far off', async () => {
    const forecast = await computeForecast({ historyDays: 35, records: buildHabit(5000, 7, 2) });
    expect(formatForecastSummary(forecast, t, 'en-US')).toMatch(/get there between .* and .*\.$/);
  });

  test.each([
    { kind: 'opening' },
    { kind: 'correction' },
    { kind: 'move' },
    { recurringRuleId: 'deleted' },
  ])('leaves out records with %j', async (fields) => {
    const forecast = await computeForecast({
      historyDays: 60,
      records: [buildRecord(100), buildRecord(9000, fields)],
    });
    expect(forecast.projection.pace.net).toBe(100);
  });

  test('covers at most 182 days, also of an imported history', async () => {
    const forecast = await computeForecast({ historyDays: 1, records: buildHabit(10, 1, 400) });
    expect(forecast.projection.pace).toMatchObject({ net: 1820, dayCount: 182 });
  });

  test.each([
    ['drops a habit that a rule takes over', { amountMinor: 1100, weekdays: [FRIDAY] }, 0],
    ['keeps a habit of another amount', { amountMinor: 3000, weekdays: [FRIDAY] }, 8000],
    ['keeps a habit of another rhythm', { amountMinor: 1000, dayOfMonth: 1 }, 8000],
    [
      'keeps a habit of another type',
      { amountMinor: 1000, weekdays: [FRIDAY], type: 'expense' },
      8000,
    ],
    [
      'keeps a habit while the rule is paused',
      { amountMinor: 1000, weekdays: [FRIDAY], active: false },
      8000,
    ],
    [
      'keeps a habit that continued beside the rule',
      { amountMinor: 1000, weekdays: [1], startDate: '2026-12-20' },
      8000,
    ],
  ])('%s', async (_name, ruleFields, expectedNet) => {
    const rules = [buildRule({ startDate: '2027-01-16', ...ruleFields })];
    const forecast = await computeForecast({
      historyDays: 70,
      records: buildHabit(1000, 7, 8),
      rules,
    });
    expect(forecast.projection.pace.net).toBe(expectedNet);
  });
});

test.each([
  ['two rules replace a twice-monthly habit', [1, 15], [], 0],
  [
    'a rule replaces a habit among similar one-offs',
    [1],
    ['2026-10-14', '2026-11-18', '2026-12-09'],
    24_000,
  ],
])('%s', async (_name, daysOfMonth, oneOffDates, expectedNet) => {
  const habitDates = ['2026-10', '2026-11', '2026-12', '2027-01'].flatMap((month) =>
    daysOfMonth.map((day) => getDayInMonth(month, day)),
  );
  const forecast = await computeForecast({
    historyDays: 180,
    goal: { targetMinor: 600_000 },
    records: [
      ...habitDates.map((date) => buildRecord(10_000, { date })),
      ...oneOffDates.map((date) => buildRecord(8000, { date })),
    ],
    rules: daysOfMonth.map((dayOfMonth) =>
      buildRule({ id: `rule-${dayOfMonth}`, dayOfMonth, startDate: '2027-01-16' }),
    ),
  });
  expect(forecast.projection.pace.net).toBe(expectedNet);
});

describe('suggestions', () => {
  function getSuggestions(app) {
    return suggestRules(app.data.goals[0], getForecast(app), TODAY);
  }

  test('50.00 short with three paydays left suggests 16.67', async () => {
    const app = await openGoal({ goal: { targetMinor: 5000, goalDate: addDays(TODAY, 21) } });
    expect(getSuggestions(app)).toMatchObject({
      weekly: { amountMinor: 1667 },
      monthly: { amountMinor: 5000 },
    });
  });

  test("no date before the goal's start is counted", async () => {
    const app = await openGoal({ goal: { startDate: '2027-06-01', goalDate: '2027-07-15' } });
    expect(getSuggestions(app).monthly).toMatchObject({
      startDate: '2027-06-01',
      amountMinor: 25_000,
    });
  });

  test('saving a suggested rule always puts the goal on track', async () => {
    const caseArbitrary = fc.record({
      historyDays: fc.integer({ min: 1, max: 300 }),
      daysLeft: fc.oneof(fc.nat(400), fc.nat(5000)),
      habitAmount: fc.constantFrom(-900, 1000, 2500),
      weeklyShortfall: fc.integer({ min: 500, max: 3000 }),
      frequency: fc.constantFrom('weekly', 'monthly'),
    });
    await fc.assert(
      fc.asyncProperty(
        caseArbitrary,
        async ({ historyDays, daysLeft, habitAmount, weeklyShortfall, frequency }) => {
          const records = buildHabit(habitAmount, 7, Math.ceil(historyDays / 7));
          const targetMinor = Math.ceil(
            Math.max(habitAmount, 0) * (records.length + daysLeft / 7) +
              (weeklyShortfall * (daysLeft + 1)) / 7,
          );
          const app = await openGoal({
            historyDays,
            records,
            goal: { targetMinor, goalDate: addDays(TODAY, daysLeft) },
          });
          fc.pre(getForecastStatus(getForecast(app)) !== 'onTrack');

          await app.dispatch(saveRule(getSuggestions(app)[frequency]));
          // On the goal date itself the rule posts at once.
          const status =
            daysLeft === 0 ? app.getSummary().status : getForecastStatus(getForecast(app));
          expect(status).toBe(daysLeft === 0 ? 'reached' : 'onTrack');
        },
      ),
      { ...PROPERTY_OPTIONS, numRuns: 150 },
    );
  });
});
