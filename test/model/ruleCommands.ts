import { postDueRecords } from '../../src/store/thunks/catchUpThunks';
import * as ruleThunks from '../../src/store/thunks/ruleThunks';
import { postDue, removeWhere, shiftDay, skipDay } from './plainModel';

export const RULE_COMMANDS = {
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
