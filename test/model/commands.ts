import { correctBalance, saveMove } from '../../src/store/thunks/adjustmentThunks';
import { postDueRecords } from '../../src/store/thunks/catchUpThunks';
import { deleteCategory, saveCategory } from '../../src/store/thunks/categoryThunks';
import { importRecords } from '../../src/store/thunks/fileThunks';
import * as goalThunks from '../../src/store/thunks/goalThunks';
import * as quickItemThunks from '../../src/store/thunks/quickItemThunks';
import { addRecord, deleteRecord, updateRecord } from '../../src/store/thunks/recordThunks';
import * as ruleThunks from '../../src/store/thunks/ruleThunks';
import { updateSettings } from '../../src/store/thunks/settingsThunks';
import { deleteAllData, replaceAllData } from '../../src/store/thunks/storageThunks';
import { buildNewGoal } from '../builders';
import {
  cloneModel,
  createModelRecord,
  getBalance,
  OTHER_KEY,
  postDue,
  shiftDay,
  skipDay,
  unlinkMoves,
} from './plainModel';

// Each command changes the model and returns the thunk that should make the same change in the
// app. It returns undefined when it does not apply. See createStep for the arguments.

function removeWhere(model, listName, predicate) {
  model[listName] = model[listName].filter((item) => !predicate(item));
}

function listEntries(model) {
  return [...model.records, ...model.rules, ...model.quickItems];
}

const GOAL_COMMANDS = {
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

const RECORD_COMMANDS = {
  addRecord({ model, entry, input, date }) {
    model.records.push(createModelRecord({ ...entry, date }));
    return addRecord({ ...input, date });
  },
  editRecord({ record, recordKey, entry, input, date }) {
    if (!record || record.kind === 'move') return;
    Object.assign(
      record,
      entry,
      { date, memo: record.memo, isEdited: true },
      record.kind === 'correction' && { category: null },
    );
    return updateRecord(recordKey, { ...input, date, memo: record.memo });
  },
  deleteRecord({ model, record, recordKey }) {
    if (!record) return;
    removeWhere(
      model,
      'records',
      (item) => item === record || (record.kind === 'move' && item.memo === record.memo),
    );
    const rule = model.rules.find(({ memo }) => memo === record.memo);
    if (rule) skipDay(rule, record.occurrenceDate);
    return deleteRecord(recordKey);
  },
  saveMove({ model, data, goal, ids, record, recordKey, input: { amountMinor, memo }, date }) {
    const index = model.goals.findIndex(
      (other) => other !== goal && other.currency === goal.currency,
    );
    if (index === -1) return;
    const isEdited = record?.kind === 'move';
    if (isEdited) removeWhere(model, 'records', (item) => item.memo === record.memo);
    const fields = { kind: 'move', date, memo, isEdited };
    model.records.push(
      createModelRecord({ ...fields, goal: goal.key, amount: -amountMinor }),
      createModelRecord({ ...fields, goal: model.goals[index].key, amount: amountMinor }),
    );
    return saveMove(
      { goalId: ids.goal, destinationGoalId: data.goals[index].id, amountMinor, date, memo },
      isEdited ? recordKey : undefined,
    );
  },
  correctBalance({ model, goal, ids, entry, today }) {
    const amount = entry.amount - getBalance(model, goal.key, today);
    if (amount !== 0)
      model.records.push(
        createModelRecord({ goal: goal.key, amount, kind: 'correction', date: today }),
      );
    return correctBalance(ids.goal, entry.amount);
  },
  importRows({ model, entry, input, ids, date }) {
    const dates = Array.from({ length: 40 }, (_, index) => shiftDay(date, -5 * index));
    model.records.push(
      ...dates.map((day) => createModelRecord({ ...entry, category: null, date: day })),
    );
    const rows = dates.map((day) => ({
      ...input,
      goal: { id: ids.goal },
      kind: 'regular',
      category: '',
      date: day,
    }));
    return importRecords({ rows, newGoals: [] }, []);
  },
};

const RULE_COMMANDS = {
  addRule({ model, entry, input, schedule, today }) {
    model.rules.push({ ...entry, ...schedule, lastGeneratedDate: null, skippedDates: [] });
    postDue(model, today);
    return ruleThunks.saveRule({ ...input, ...schedule });
  },
  editRule({ model, data, rule, ids, schedule, today }) {
    if (!rule) return;
    postDue(model, today);
    Object.assign(
      rule,
      schedule,
      (rule.lastGeneratedDate ?? '') < today && { lastGeneratedDate: today },
    );
    return ruleThunks.saveRule(
      { ...data.rules.find(({ id }) => id === ids.rule), ...schedule },
      ids.rule,
    );
  },
  deleteRule({ model, rule, ids, today }) {
    if (model.rules.length < 3) return;
    postDue(model, today);
    removeWhere(model, 'rules', (item) => item === rule);
    return ruleThunks.deleteRule(ids.rule);
  },
  skipOccurrence({ rule, ids, today }) {
    if (!rule) return;
    skipDay(rule, shiftDay(today, 1));
    return ruleThunks.skipOccurrence(ids.rule, shiftDay(today, 1));
  },
  restoreOccurrence({ model, rule, ids }) {
    const day = rule?.skippedDates.at(-1);
    if (!day || model.records.some(({ occurrenceDate }) => occurrenceDate === day)) return;
    rule.skippedDates.pop();
    return ruleThunks.restoreOccurrence(ids.rule, day);
  },
  postDueRecords({ model, today }) {
    postDue(model, today);
    return postDueRecords();
  },
  repairClock({ model, today }) {
    if (!model.rules.some(({ lastGeneratedDate }) => lastGeneratedDate > shiftDay(today, 2)))
      return;
    for (const rule of model.rules.filter(({ lastGeneratedDate }) => lastGeneratedDate > today)) {
      const isEarly = ({ memo, occurrenceDate }) => memo === rule.memo && occurrenceDate > today;
      removeWhere(model, 'records', (record) => isEarly(record) && !record.isEdited);
      model.records.filter(isEarly).forEach(({ occurrenceDate }) => skipDay(rule, occurrenceDate));
      rule.lastGeneratedDate = today;
    }
    return ruleThunks.applyClockRepair();
  },
};

const CATALOG_COMMANDS = {
  saveQuickItem({ model, quickItem, ids, entry, input: { memo, ...fields } }) {
    const isEdit = model.quickItems.length > 3;
    if (isEdit) Object.assign(quickItem, entry);
    else model.quickItems.push(entry);
    return quickItemThunks.saveQuickItem(
      { ...fields, label: memo },
      isEdit ? ids.quickItem : undefined,
    );
  },
  postQuickItem({ model, data, quickItem, ids, today }) {
    if (!quickItem) return;
    model.records.push(createModelRecord({ ...quickItem, date: today }));
    return quickItemThunks.postQuickItem(data.quickItems.find(({ id }) => id === ids.quickItem));
  },
  deleteQuickItem({ model, quickItem, ids }) {
    if (model.quickItems.length < 3) return;
    removeWhere(model, 'quickItems', (item) => item === quickItem);
    return quickItemThunks.deleteQuickItem(ids.quickItem);
  },
  reverseQuickItems({ model, data }) {
    model.quickItems.reverse();
    return quickItemThunks.reorderQuickItems(data.quickItems.map(({ id }) => id).reverse());
  },
  addCategory({ model, key, input: { type: kind } }) {
    model.categories.push({ key, name: key, kind });
    return saveCategory({ name: key, icon: key, kind, colorHex: '#123456' });
  },
  renameCategory({ data, category, ids, key }) {
    category.name = key;
    return saveCategory(
      { ...data.categories.find(({ id }) => id === ids.category), name: key },
      ids.category,
    );
  },
  deleteCategory({ model, category, ids }) {
    if (category.key === OTHER_KEY || model.categories.length < 6) return;
    removeWhere(model, 'categories', (item) => item === category);
    for (const entry of listEntries(model))
      if (entry.category === category.key) entry.category = OTHER_KEY;
    return deleteCategory(ids.category);
  },
  changeTheme({ model }) {
    model.themeIndex = (model.themeIndex + 1) % 10;
    return updateSettings({ themeIndex: model.themeIndex });
  },
  restoreBackup({ model, backup, today, isRare }) {
    if (!isRare) return;
    Object.assign(model, cloneModel(backup.model));
    postDue(model, today);
    return replaceAllData(backup.data);
  },
  deleteAllData({ model, initialModel, isRare }) {
    if (!isRare) return;
    Object.assign(model, cloneModel(initialModel));
    return deleteAllData();
  },
};

export const COMMANDS = {
  ...GOAL_COMMANDS,
  ...RECORD_COMMANDS,
  ...RULE_COMMANDS,
  ...CATALOG_COMMANDS,
};
