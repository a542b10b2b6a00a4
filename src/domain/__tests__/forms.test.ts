import { buildGoal, buildRule } from '../../../test/builders';
import { TODAY } from '../../../test/createServices';
import { createCategoryFormSchema } from '../categories/categoryForm';
import { createGoalFormSchema, toGoalFormValues } from '../goals/goalForm';
import { DEFAULT_CATEGORIES } from '../initialData';
import { createCorrectionFormSchema } from '../records/adjustmentForms';
import { createRuleFormSchema, previewRule, toRuleFormValues } from '../recurrence/ruleForm';
import { truncateText } from '../text';

const USD_FORMAT = { currency: 'USD', decimalMark: '.' };

function collectErrors(schema, values) {
  try {
    schema.validateSync(values, { abortEarly: false });
    return {};
  } catch (error) {
    return Object.fromEntries(error.inner.map(({ path, message }) => [path, message]));
  }
}

describe('goal form', () => {
  const values = toGoalFormValues(buildGoal(), '.');

  test.each([
    [{ name: '   ' }, { name: 'nameMissing' }],
    [{ name: '🎁'.repeat(40) }, {}],
    [{ name: '🎁'.repeat(41) }, { name: 'nameTooLong' }],
    [{ target: '0' }, { target: 'amountNotAboveZero' }],
    [{ target: '10000000000' }, { target: 'amountOverLimit' }],
    [{ target: '1.5', currency: 'JPY' }, { target: 'amountTooManyDecimals' }],
    [{ alreadySaved: '0' }, {}],
    [{ alreadySaved: 'abc' }, { alreadySaved: 'amountNotANumber' }],
    [{ goalDate: '2027-01-14' }, { goalDate: 'dayBeforeStart' }],
  ])('%j gives %j', (changes, expected) => {
    expect(collectErrors(createGoalFormSchema('.'), { ...values, ...changes })).toEqual(expected);
  });

  test('an overdue goal is valid without moving its date', () => {
    const goal = buildGoal({ startDate: '2020-01-01', goalDate: '2020-06-01' });
    expect(collectErrors(createGoalFormSchema('.', goal), toGoalFormValues(goal, '.'))).toEqual({});
  });
});

describe('rule form', () => {
  const values = { ...toRuleFormValues({}, USD_FORMAT, TODAY), amount: '100' };

  test.each([
    [{ startDate: '0001-01-01' }, { startDate: 'dayTooEarly' }],
    [{ frequency: 'weekly', weekdays: [] }, { weekdays: 'weekdaysMissing' }],
    [{ dayOfMonth: '32' }, { dayOfMonth: 'dayOfMonthInvalid' }],
    [{ dayOfMonth: '' }, { dayOfMonth: 'dayOfMonthInvalid' }],
    [{ dayOfMonth: ' ２５ ' }, {}],
    [{ endDate: '2027-01-14' }, { endDate: 'dayBeforeStart' }],
    [{ memo: 'x'.repeat(2001) }, { memo: 'memoTooLong' }],
  ])('case %#: reports the invalid field', (changes, expected) => {
    expect(collectErrors(createRuleFormSchema(USD_FORMAT), { ...values, ...changes })).toEqual(
      expected,
    );
  });

  test('previews what a back-dated rule posts and its next three dates', () => {
    expect(
      previewRule(
        { ...values, dayOfMonth: '1', startDate: '2024-02-01' },
        USD_FORMAT,
        undefined,
        TODAY,
      ),
    ).toEqual({
      dueCount: 36,
      dueTotal: 360_000,
      nextDays: ['2027-02-01', '2027-03-01', '2027-04-01'],
    });
  });

  test('previews no records for an edited rule', () => {
    expect(
      previewRule({ ...values, startDate: '2024-02-01' }, USD_FORMAT, buildRule(), TODAY).dueCount,
    ).toBe(0);
  });
});

test.each([
  [{ name: ' fOOd ', kind: 'expense' }, undefined, { name: 'categoryNameTaken' }],
  [{ name: 'Food', kind: 'saving' }, undefined, {}],
  [{ name: 'other', kind: 'saving' }, undefined, { name: 'categoryNameTaken' }],
  [{ name: 'FOOD', kind: 'expense' }, 'food', {}],
])('category %j saved as %s gives %j', (values, categoryId, expected) => {
  expect(collectErrors(createCategoryFormSchema(DEFAULT_CATEGORIES, categoryId), values)).toEqual(
    expected,
  );
});

test.each([
  ['0', {}],
  ['-5', {}],
  ['100', { balance: 'balanceUnchanged' }],
])('correcting a balance of 100 to %s gives %j', (balance, expected) => {
  expect(collectErrors(createCorrectionFormSchema(USD_FORMAT, 10_000), { balance })).toEqual(
    expected,
  );
});

test('text is never cut inside a code point', () => {
  expect(truncateText('🎁🎁🎁', 2)).toBe('🎁🎁');
});
