import { correctBalance, saveMove } from '../../src/store/thunks/adjustmentThunks';
import { importRecords } from '../../src/store/thunks/fileThunks';
import { addRecord, deleteRecord, updateRecord } from '../../src/store/thunks/recordThunks';
import { createModelRecord, getBalance, removeWhere, shiftDay, skipDay } from './plainModel';

export const RECORD_COMMANDS = {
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
