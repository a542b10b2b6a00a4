import fc from 'fast-check';

import {
  createDayArbitrary,
  PROPERTY_OPTIONS,
  repetitionArbitrary,
} from '../../../test/arbitraries';
import { buildData, buildRecordInput, buildRule, buildRuleInput } from '../../../test/builders';
import recurrenceCases from '../../../test/cases/recurrence.json';
import { TestApp } from '../../../test/TestApp';
import { planClockRepair } from '../../domain/recurrence/clockRepair';
import { postDueRecords } from '../thunks/catchUpThunks';
import { archiveGoal, unarchiveGoal } from '../thunks/goalThunks';
import { deleteRecord, updateRecord } from '../thunks/recordThunks';
import {
  applyClockRepair,
  deleteRule,
  restoreOccurrence,
  saveRule,
  skipOccurrence,
} from '../thunks/ruleThunks';
import { updateSettings } from '../thunks/settingsThunks';

async function launchWithRule(ruleFields, today) {
  const app = await TestApp.open({ data: buildData({ rules: [buildRule(ruleFields)] }) });
  await app.launchOn(today);
  return app;
}

function editRule(app, changes) {
  return app.dispatch(saveRule({ ...app.data.rules[0], ...changes }, 'rule'));
}

test.each(recurrenceCases)(
  'case %#: a $rule.frequency rule from $rule.startDate on $today',
  async ({ rule, today, due }) => {
    expect((await launchWithRule(rule, today)).recordDates).toEqual(due);
  },
);

test('launching on any days gives the records of launching once on the last', async () => {
  const launchDaysArbitrary = fc.array(createDayArbitrary('2027-01-01', 500), { minLength: 1 });
  const endDateArbitrary = fc.option(createDayArbitrary('2027-04-01', 300));
  await fc.assert(
    fc.asyncProperty(
      repetitionArbitrary,
      createDayArbitrary('2027-01-01', 89),
      endDateArbitrary,
      launchDaysArbitrary,
      async (repetition, startDate, endDate, launchDays) => {
        const rule = { ...repetition, startDate, endDate };
        const sortedDays = [...launchDays].sort();
        const app = await launchWithRule(rule, sortedDays[0]);
        for (const day of sortedDays) await app.launchOn(day);
        expect(app.recordDates).toEqual(
          (await launchWithRule(rule, sortedDays.at(-1))).recordDates,
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('five foregrounds after a daylight saving change post each Monday once', async () => {
  setTimeZone('America/New_York');
  const app = await launchWithRule({ weekdays: [1], startDate: '2027-03-01' }, '2027-03-01');
  for (const time of ['00:00', '00:30', '12:00', '20:30', '23:59']) {
    app.device.now = Date.parse(`2027-03-16T${time}:00-04:00`);
    await app.dispatch(postDueRecords());
  }
  expect(app.recordDates).toEqual(['2027-03-01', '2027-03-08', '2027-03-15']);
});

test('a rule that is due today posts when it is saved', async () => {
  const app = await TestApp.open({ data: buildData() });
  await app.dispatch(saveRule(buildRuleInput({ dayOfMonth: 15 })));
  expect(app.recordDates).toEqual(['2027-01-15']);
});

test('nothing is written when nothing is due', async () => {
  const app = await launchWithRule({ weekdays: [1], startDate: '2027-01-22' }, '2027-01-15');
  expect(app.storage.listMutations()).toEqual([]);
});

test('a catch-up whose write failed posts in full at the next attempt', async () => {
  const app = await TestApp.open({
    data: buildData({ rules: [buildRule({ startDate: '2026-11-01' })] }),
  });
  app.storage.injectFault('reject', 0);
  await expect(app.dispatch(postDueRecords())).rejects.toThrow();
  await app.dispatch(postDueRecords());
  expect(app.recordDates).toEqual(['2026-11-01', '2026-12-01', '2027-01-01']);
});

test('a generated record that is moved and then deleted never comes back', async () => {
  const app = await launchWithRule({ dayOfMonth: 25 }, '2027-01-26');
  await app.dispatch(
    updateRecord(app.records[0], buildRecordInput(10_000, { date: '2027-01-22' })),
  );
  await app.launchOn('2027-01-27');
  expect(app.recordDates).toEqual(['2027-01-22']);
  await app.dispatch(deleteRecord(app.records[0]));
  await app.launchOn('2027-01-28');
  expect(app.recordDates).toEqual([]);
});

test('extending a running rule posts every month once', async () => {
  const app = await launchWithRule(
    { dayOfMonth: 20, startDate: '2027-06-01', endDate: '2027-10-31' },
    '2027-09-10',
  );
  await editRule(app, { endDate: '2027-12-31' });
  await app.launchOn('2028-01-25');
  expect(app.recordDates).toEqual(
    ['06', '07', '08', '09', '10', '11', '12'].map((month) => `2027-${month}-20`),
  );
});

test('an edit posts what was due on the old terms and applies after today', async () => {
  const app = await launchWithRule({}, '2027-01-15');
  app.setToday('2027-02-01');
  await editRule(app, { amountMinor: 777 });
  await app.launchOn('2027-03-01');
  expect(app.records.map(({ amountMinor }) => amountMinor)).toEqual([10_000, 777]);
});

test.each([
  ['switching a rule back on', { active: false }, { active: true }],
  ['extending a rule that had ended', { endDate: '2027-01-31' }, { endDate: null }],
])('%s skips the gap', async (_name, ruleFields, changes) => {
  const app = await launchWithRule(ruleFields, '2027-06-10');
  await editRule(app, changes);
  await app.launchOn('2027-07-02');
  expect(app.recordDates).toEqual(['2027-07-01']);
});

test('an archived goal posts nothing and resumes from the day it is unarchived', async () => {
  const app = await launchWithRule({}, '2027-01-15');
  await app.dispatch(archiveGoal('bike'));
  await app.launchOn('2027-05-01');
  await app.dispatch(unarchiveGoal('bike'));
  expect(app.recordDates).toEqual(['2027-05-01']);
});

test('deleting a rule keeps its records', async () => {
  const app = await launchWithRule({}, '2027-02-01');
  await app.dispatch(deleteRule('rule'));
  await app.launchOn('2027-05-01');
  expect(app.recordDates).toEqual(['2027-02-01']);
});

test('a skipped occurrence is not posted unless it is restored', async () => {
  const app = await launchWithRule({}, '2027-01-15');
  await app.dispatch(skipOccurrence('rule', '2027-02-01'));
  await app.dispatch(skipOccurrence('rule', '2027-03-01'));
  await app.dispatch(restoreOccurrence('rule', '2027-03-01'));
  await app.launchOn('2027-03-05');
  expect(app.recordDates).toEqual(['2027-03-01']);
});

describe('after the clock was a year ahead', () => {
  async function launchAfterWrongClock() {
    const app = await launchWithRule({ weekdays: [1] }, '2028-01-15');
    await app.launchOn('2027-01-15');
    return app;
  }

  test('52 weekly records are offered for removal', async () => {
    expect(
      planClockRepair((await launchAfterWrongClock()).data, '2027-01-15').removedRecords,
    ).toHaveLength(52);
  });

  test('the repair rewinds the rule without repeating an edited or deleted record', async () => {
    const app = await launchAfterWrongClock();
    await app.dispatch(updateRecord(app.records[0], buildRecordInput(5, { date: '2027-01-17' })));
    await app.dispatch(deleteRecord(app.records[1]));
    await app.dispatch(applyClockRepair());
    await app.launchOn('2027-02-02');
    expect(app.recordDates).toEqual(['2027-01-17', '2027-02-01']);
  });

  test('a declined repair is not offered again', async () => {
    const app = await launchAfterWrongClock();
    await app.dispatch(updateSettings({ clockRepairDeclinedThrough: '2028-01-15' }));
    expect(planClockRepair(app.data, '2027-01-16')).toBeNull();
  });

  test('no repair is offered within two days of the generated date', async () => {
    const { data } = await launchAfterWrongClock();
    expect(planClockRepair(data, '2028-01-13')).toBeNull();
    expect(planClockRepair(data, '2028-01-12')).not.toBeNull();
  });
});

test('no repair is offered while the clock is years behind', async () => {
  const { data } = await launchWithRule({}, '2028-01-15');
  expect(planClockRepair(data, '2020-01-01')).toBeNull();
});
