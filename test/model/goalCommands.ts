import * as goalThunks from '../../src/store/thunks/goalThunks';
import { buildNewGoal } from '../builders';
import {
  createModelRecord,
  getBalance,
  listEntries,
  postDue,
  removeWhere,
  shiftDay,
  unlinkMoves,
} from './plainModel';

export const GOAL_COMMANDS = {
  addGoal({ model, key, today, entry }) {
    const fields = { name: key, targetMinor: 90_000, currency: 'USD' };
    const openingMinor = Math.max(entry.amount, 0);
    model.goals.push({ key, ...fields, archived: false, isFinished: false });
    if (openingMinor)
      model.records.push(
        createModelRecord({ goal: key, amount: openingMinor, kind: 'opening', date: today }),
      );
    return goalThunks.addGoal(
      buildNewGoal({ ...fields, icon: key, startDate: today }),
      openingMinor,
    );
  },
  changeCurrency({ model, goal, ids, key }) {
    const [currency, factor] = goal.currency === 'USD' ? ['KWD', 10] : ['USD', 0.1];
    const entries = listEntries(model).filter((entry) => entry.goal === goal.key);
    const rescaleAmount = (amount) =>
      Math.sign(amount) * Math.round(Number((Math.abs(amount) * factor).toFixed(1)));
    if (entries.some(({ amount }) => rescaleAmount(amount) === 0)) return;
    for (const entry of entries) entry.amount = rescaleAmount(entry.amount);
    Object.assign(goal, { currency, name: key, targetMinor: rescaleAmount(goal.targetMinor) });
    unlinkMoves(model, goal.key);
    return goalThunks.updateGoal(ids.goal, { currency, name: key });
  },
  deleteGoal({ model, goal, ids }) {
    if (model.goals.length < 4) return;
    unlinkMoves(model, goal.key);
    removeWhere(model, 'goals', (item) => item === goal);
    for (const listName of ['records', 'rules', 'quickItems', 'milestones'])
      removeWhere(model, listName, (item) => item.goal === goal.key);
    return goalThunks.deleteGoal(ids.goal);
  },
  reverseGoals({ model, data }) {
    model.goals.reverse();
    return goalThunks.reorderGoals(data.goals.map(({ id }) => id).reverse());
  },
  toggleArchive({ model, goal, ids, today }) {
    if (!goal.archived) {
      postDue(model, today);
      goal.archived = true;
      return goalThunks.archiveGoal(ids.goal);
    }
    Object.assign(goal, { archived: false, isFinished: false });
    for (const rule of model.rules.filter((item) => item.goal === goal.key)) {
      if ((rule.lastGeneratedDate ?? '') < today) rule.lastGeneratedDate = shiftDay(today, -1);
    }
    postDue(model, today);
    return goalThunks.unarchiveGoal(ids.goal);
  },
  finishGoal({ model, goal, ids, key, today }) {
    if (goal.archived || getBalance(model, goal.key) < goal.targetMinor) return;
    postDue(model, today);
    Object.assign(goal, { archived: true, isFinished: true });
    model.records.push(
      createModelRecord({ goal: goal.key, amount: -goal.targetMinor, date: today, memo: key }),
    );
    return goalThunks.finishGoal(ids.goal, {
      amountMinor: goal.targetMinor,
      categoryId: null,
      memo: key,
    });
  },
  flagMilestones({ model, goal, ids }) {
    for (const percent of [25, 50, 75, 100]) {
      const isReached =
        goal.isFinished || getBalance(model, goal.key) * 100 >= goal.targetMinor * percent;
      const isFlagged = model.milestones.some(
        (flag) => flag.goal === goal.key && flag.percent === percent,
      );
      if (isReached && !isFlagged) model.milestones.push({ goal: goal.key, percent });
    }
    return goalThunks.flagMilestones(ids.goal);
  },
};
