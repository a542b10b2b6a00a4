import { object, type AnyObjectSchema } from 'yup';

import { GOAL_ICONS } from '../../constants/emoji';
import { formatDecimal } from '../money/formatMoney';
import { parseSignedAmount, requireAmount, type DecimalMark } from '../money/parseAmount';
import type { Catalog, Day, Goal } from '../types';
import { checkDay, checkName } from '../validation/checks';
import { checkAmountText, createTextField, endDayField } from '../validation/fields';
import { getDefaultColorIndex, type GoalChanges, type NewGoal } from './goal';

export interface GoalFormValues extends Omit<NewGoal, 'targetMinor'> {
  target: string;
  alreadySaved: string;
}

export function createGoalFormValues({ goals, settings }: Catalog, today: Day): GoalFormValues {
  return {
    name: '',
    icon: GOAL_ICONS[0],
    target: '',
    alreadySaved: '',
    currency: settings.defaultCurrency,
    startDate: today,
    goalDate: null,
    colorIndex: getDefaultColorIndex(goals.length),
  };
}

export function toGoalFormValues(goal: Goal, decimalMark: DecimalMark): GoalFormValues {
  const { name, icon, currency, startDate, goalDate, colorIndex } = goal;
  const target = formatDecimal(goal.targetMinor, currency, decimalMark);
  return { name, icon, currency, startDate, goalDate, colorIndex, target, alreadySaved: '' };
}

function isTargetUnchanged(values: GoalFormValues, decimalMark: DecimalMark, goal?: Goal): boolean {
  return goal !== undefined && values.target === toGoalFormValues(goal, decimalMark).target;
}

function hasOpeningAmount(
  { alreadySaved, currency }: GoalFormValues,
  decimalMark: DecimalMark,
): boolean {
  const result = parseSignedAmount(alreadySaved, { currency, decimalMark });
  return result.error ? result.error !== 'amountMissing' : result.minor !== 0;
}

/** `goal` is the goal being edited, if any. */
export function createGoalFormSchema(decimalMark: DecimalMark, goal?: Goal): AnyObjectSchema {
  return object({
    name: createTextField(checkName),
    target: createTextField((text, values: GoalFormValues) =>
      isTargetUnchanged(values, decimalMark, goal)
        ? null
        : checkAmountText(text, { currency: values.currency, decimalMark }),
    ),
    alreadySaved: createTextField((text, values: GoalFormValues) =>
      hasOpeningAmount(values, decimalMark)
        ? checkAmountText(text, { currency: values.currency, decimalMark })
        : null,
    ),
    startDate: createTextField(checkDay),
    goalDate: endDayField,
  });
}

function parseCommonFields({
  name,
  icon,
  currency,
  startDate,
  goalDate,
  colorIndex,
}: GoalFormValues): Omit<NewGoal, 'targetMinor'> {
  return { name: name.trim(), icon, currency, startDate, goalDate, colorIndex };
}

export function parseNewGoal(values: GoalFormValues, decimalMark: DecimalMark): NewGoal {
  const targetMinor = requireAmount(values.target, { currency: values.currency, decimalMark });
  return { ...parseCommonFields(values), targetMinor };
}

export function parseGoalChanges(
  values: GoalFormValues,
  decimalMark: DecimalMark,
  goal: Goal,
): GoalChanges {
  return isTargetUnchanged(values, decimalMark, goal)
    ? parseCommonFields(values)
    : parseNewGoal(values, decimalMark);
}

export function parseOpeningAmount(values: GoalFormValues, decimalMark: DecimalMark): number {
  if (!hasOpeningAmount(values, decimalMark)) return 0;
  return requireAmount(values.alreadySaved, { currency: values.currency, decimalMark });
}
