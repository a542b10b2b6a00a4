import fc from 'fast-check';

import { MAX_AMOUNT_MINOR } from '../src/constants/limits';
import { addDays } from '../src/domain/days';
import { normalizeMemo } from '../src/domain/text';
import { buildRecord } from './builders';

export const PROPERTY_OPTIONS = { seed: 20270115, numRuns: 60 };

export function createDayArbitrary(firstDay, dayCount) {
  return fc.nat(dayCount).map((offset) => addDays(firstDay, offset));
}

export const repetitionArbitrary = fc.oneof(
  fc.record({ dayOfMonth: fc.integer({ min: 1, max: 31 }) }),
  fc.record({
    weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
    everyWeeks: fc.integer({ min: 1, max: 4 }),
  }),
);

const memoArbitrary = fc
  .oneof(
    fc.constantFrom('', '=1+1', "'=1+1", 'Δώρο 貯金 🎁', 'a, "b"\nc', '-5', '@home'),
    fc.string({ unit: fc.constantFrom(...'=+-@\'",;|\t\n a1é') }),
    fc.string({ unit: 'grapheme-composite' }),
  )
  .map(normalizeMemo);

/** Records of the goals "bike" and "trip", from 2025 to 2027. */
export const recordsArbitrary = fc.array(
  fc
    .record({
      amountMinor: fc.oneof(
        fc.integer({ min: 1, max: 99_999 }),
        fc.integer({ min: 1, max: MAX_AMOUNT_MINOR }),
      ),
      category: fc.constantFrom(
        [1, null],
        [1, 'salary'],
        [1, 'other'],
        [-1, 'food'],
        [-1, 'bills'],
        [-1, 'other'],
      ),
      goalId: fc.constantFrom('bike', 'trip'),
      date: fc.oneof(createDayArbitrary('2025-11-01', 500), createDayArbitrary('2026-02-20', 20)),
      memo: memoArbitrary,
    })
    .map(({ amountMinor, category: [sign, categoryId], ...fields }) =>
      buildRecord(sign * amountMinor, { ...fields, categoryId }),
    ),
  { minLength: 1, maxLength: 60, size: 'max' },
);
