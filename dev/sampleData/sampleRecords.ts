import type { NewRecord } from '../../src/domain/records/record';
import type { Random } from './random';

type Template = [
  type: NewRecord['type'],
  categoryId: string | null,
  memo: string,
  maxMinor: number,
];

const TEMPLATES: Template[] = [
  ['saving', 'transfer', 'Spare change', 2400],
  ['saving', 'transfer', 'Left over this week', 6000],
  ['saving', 'salary', 'Overtime', 9000],
  ['saving', null, 'Packed lunch', 1200],
  ['saving', null, 'Sold old books', 4500],
  ['saving', null, '', 4000],
  ['expense', 'food', 'Café with Zoë', 1800],
  ['expense', 'food', 'Pizza night', 3200],
  ['expense', 'transport', 'Taxi home', 2600],
  ['expense', 'shopping', 'Birthday gift', 4000],
  ['expense', 'bills', 'Phone bill', 3500],
  ['expense', 'fun', 'Cinema tickets', 2800],
];

export function createSampleFields(random: Random): Omit<NewRecord, 'goalId' | 'date'> {
  const [type, categoryId, memo, maxMinor] = random.pickItem(TEMPLATES);
  return { type, categoryId, memo, amountMinor: random.nextInteger(maxMinor / 4, maxMinor) };
}
