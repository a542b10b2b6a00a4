// A reference implementation that shares no code with the app. Entities have unique keys instead
// of ids: goals and categories use their icon, and rules and records their memo.

export const OTHER_KEY = '📦';
const MS_PER_DAY = 86_400_000;

export function shiftDay(day, dayCount) {
  return new Date(Date.parse(day) + dayCount * MS_PER_DAY).toISOString().slice(0, 10);
}

function occursOn(rule, day) {
  if (day < rule.startDate || (rule.endDate && day > rule.endDate)) return false;
  const date = new Date(day);
  if (rule.frequency === 'monthly') {
    const isLastDay = shiftDay(day, 1).endsWith('-01');
    return (
      date.getUTCDate() === rule.dayOfMonth || (isLastDay && date.getUTCDate() < rule.dayOfMonth)
    );
  }
  const weekIndex = Math.floor((date - new Date(rule.startDate)) / (7 * MS_PER_DAY));
  return rule.weekdays.includes(date.getUTCDay()) && weekIndex % rule.everyWeeks === 0;
}

export function createModelRecord(fields) {
  const category = fields.category ?? (fields.amount < 0 && !fields.kind ? OTHER_KEY : null);
  return { kind: 'regular', memo: '', occurrenceDate: null, isEdited: false, ...fields, category };
}

export function postDue(model, today) {
  for (const rule of model.rules) {
    if (!rule.active || model.goals.find(({ key }) => key === rule.goal).archived) continue;
    const { goal, amount, category, memo } = rule;
    const firstDay = rule.lastGeneratedDate ? shiftDay(rule.lastGeneratedDate, 1) : rule.startDate;
    for (let day = firstDay; day <= today; day = shiftDay(day, 1)) {
      if (!occursOn(rule, day) || rule.skippedDates.includes(day)) continue;
      model.records.push(
        createModelRecord({ goal, amount, category, memo, date: day, occurrenceDate: day }),
      );
      rule.lastGeneratedDate = today;
    }
  }
}

export function getBalance(model, goalKey, lastDay = '9999') {
  return model.records
    .filter(({ goal, date }) => goal === goalKey && date <= lastDay)
    .reduce((sum, { amount }) => sum + amount, 0);
}

export function unlinkMoves(model, goalKey) {
  const memos = model.records
    .filter(({ goal, kind }) => goal === goalKey && kind === 'move')
    .map(({ memo }) => memo);
  for (const record of model.records.filter(({ memo }) => memos.includes(memo))) {
    Object.assign(record, { kind: 'regular', category: record.amount < 0 ? OTHER_KEY : null });
  }
}

export function skipDay(rule, day) {
  if (!rule.skippedDates.includes(day)) rule.skippedDates.push(day);
}

/** Converts the app's data to the model's shape. */
export function toModel(data) {
  const keysById = new Map([...data.goals, ...data.categories].map(({ id, icon }) => [id, icon]));
  const toEntry = ({ goalId, type, amountMinor, categoryId }) => ({
    goal: keysById.get(goalId),
    amount: type === 'saving' ? amountMinor : -amountMinor,
    category: categoryId && keysById.get(categoryId),
  });

  return {
    goals: data.goals.map(({ icon, name, targetMinor, currency, archived, reachedDate }) => ({
      key: icon,
      name,
      targetMinor,
      currency,
      archived,
      isFinished: reachedDate !== null,
    })),
    categories: data.categories.map(({ icon, name, kind }) => ({ key: icon, name, kind })),
    quickItems: data.quickItems.map((item) => ({ ...toEntry(item), memo: item.label })),
    rules: data.rules.map(
      ({ id: _id, goalId, type, amountMinor, categoryId, skippedDates, ...fields }) => ({
        ...fields,
        ...toEntry({ goalId, type, amountMinor, categoryId }),
        skippedDates: [...skippedDates],
      }),
    ),
    records: Object.values(data.records)
      .flat()
      .map((record) => {
        const { kind, date, memo, occurrenceDate } = record;
        return {
          ...toEntry(record),
          kind,
          date,
          memo,
          occurrenceDate,
          isEdited: record.updatedAt !== record.createdAt,
        };
      }),
    milestones: data.milestones.map(({ goalId, percent }) => ({
      goal: keysById.get(goalId),
      percent,
    })),
    themeIndex: data.settings.themeIndex,
  };
}

/** Removes the differences that do not matter: the order of records and of skipped dates. */
export function normalizeModel(model) {
  return {
    ...model,
    rules: model.rules.map((rule) => ({ ...rule, skippedDates: [...rule.skippedDates].sort() })),
    records: model.records
      .map(({ goal, date, amount, kind, category, memo, occurrenceDate, isEdited }) =>
        [goal, date, amount, kind, category, memo, occurrenceDate, isEdited].join(),
      )
      .sort(),
  };
}

export function cloneModel(model) {
  return JSON.parse(JSON.stringify(model));
}

export function removeWhere(model, listName, predicate) {
  model[listName] = model[listName].filter((item) => !predicate(item));
}

export function listEntries(model) {
  return [...model.records, ...model.rules, ...model.quickItems];
}
