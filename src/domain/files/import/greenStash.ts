import * as v from 'valibot';

import { toLocalDay } from '../../days';
import { removeFloatNoise } from '../../money/digits';
import { parseAmount, type AmountResult } from '../../money/parseAmount';
import { forEachBatch, type Task } from '../../task';
import { normalizeMemo } from '../../text';
import type { Day, Goal } from '../../types';
import { checkDay, checkMemo, checkRecordDay } from '../../validation/checks';
import { normalizeDateText, parseNormalizedDate } from '../csv/dateText';
import { createLabeler } from '../goalLabels';
import { GoalDirectory } from './GoalDirectory';
import type { ImportContext, ImportDraft, ImportGoal, ImportRow, RowProblem } from './types';

const epochMilliseconds = v.pipe(
  v.number(),
  v.check((time) => !Number.isNaN(new Date(time).getTime())),
);

/** Version 1 stores text, and later versions a timestamp. An empty string or 0 means none. */
function parseDeadline(deadline: string | number): Day | null {
  if (!deadline) return null;
  if (typeof deadline === 'number') return toLocalDay(deadline);
  return parseNormalizedDate(normalizeDateText(deadline, 'en'), 'dmy') ?? deadline;
}

const transactionSchema = v.object({
  type: v.string(),
  timeStamp: epochMilliseconds,
  amount: v.number(),
  notes: v.nullish(v.string(), ''),
});

const goalSchema = v.object({
  title: v.pipe(v.string(), v.trim(), v.nonEmpty()),
  targetAmount: v.number(),
  deadline: v.pipe(
    v.nullish(v.union([v.string(), epochMilliseconds]), 0),
    v.transform(parseDeadline),
    v.check((day) => day === null || !checkDay(day)),
  ),
  archived: v.nullish(v.boolean(), false),
});

export const greenStashSchema = v.object({
  data: v.array(
    v.object({ goal: goalSchema, transactions: v.nullish(v.array(transactionSchema), []) }),
  ),
});

export type GreenStashBackup = v.InferOutput<typeof greenStashSchema>;

function parseFloatAmount(amount: number, currency: string): AmountResult {
  return parseAmount(removeFloatNoise(amount), { currency, decimalMark: '.' });
}

function readTransaction(
  { type, timeStamp, amount, notes }: v.InferOutput<typeof transactionSchema>,
  goal: ImportGoal,
  today: Day,
): ImportRow | RowProblem {
  if (type !== 'Deposit' && type !== 'Withdraw') return { code: 'typeUnknown', value: type };
  const parsedAmount = parseFloatAmount(amount, goal.currency);
  if (parsedAmount.error) return { code: parsedAmount.error, value: String(amount) };

  const date = toLocalDay(timeStamp);
  const memo = normalizeMemo(notes);
  const code = checkRecordDay(date, today) ?? checkMemo(memo);
  if (code) return { code, value: date };
  return {
    goal,
    date,
    memo,
    type: type === 'Deposit' ? 'saving' : 'expense',
    kind: 'regular',
    amountMinor: parsedAmount.minor,
    category: '',
  };
}

export function* createGreenStashDraft(
  backup: GreenStashBackup,
  storedGoals: readonly Goal[],
  { today, newGoalCurrency: currency }: ImportContext,
): Task<ImportDraft> {
  const draft: ImportDraft = {
    goals: [],
    rows: [],
    skipped: [],
    questions: [{ topic: 'currency' }],
    answers: {},
    defaultGoal: null,
    statesCurrency: false,
  };
  const directory = new GoalDirectory(storedGoals);
  const createLabel = createLabeler();

  const entries = backup.data.flatMap(
    ({ goal: { title, targetAmount, deadline, archived }, transactions }) => {
      const resolved = directory.resolveGoal(createLabel(title), currency);
      const target = parseFloatAmount(targetAmount, currency);
      const goal = resolved.id
        ? resolved
        : {
            ...resolved,
            archived,
            goalDate: deadline,
            targetMinor: target.error ? null : target.minor,
          };
      draft.goals.push(goal);
      return transactions.map((transaction) => ({ goal, transaction }));
    },
  );

  yield* forEachBatch(entries, (batch) => {
    for (const { goal, transaction } of batch) {
      const result =
        goal.currency === currency
          ? readTransaction(transaction, goal, today)
          : ({ code: 'amountOtherCurrency', value: currency } as const);
      const line = draft.rows.length + draft.skipped.length + 1;
      if ('code' in result) draft.skipped.push({ ...result, line, currency: goal.currency });
      else draft.rows.push(result);
    }
  });
  return draft;
}
