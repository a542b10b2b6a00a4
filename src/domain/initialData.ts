import { CATEGORY_COLORS } from '../constants/colors';
import { FALLBACK_CURRENCY_CODE, isCurrencyCode } from '../constants/currencies';
import { defaultCategoryNames } from '../locales/en/defaultCategoryNames';
import { OTHER_CATEGORY_ID } from './categories/categoryRules';
import type { AppData, Category, Settings } from './types';

const CATEGORY_TEMPLATES = [
  { id: 'food', icon: '🍔', kind: 'expense', colorHex: CATEGORY_COLORS.orange },
  { id: 'transport', icon: '🚌', kind: 'expense', colorHex: CATEGORY_COLORS.blue },
  { id: 'shopping', icon: '🛍️', kind: 'expense', colorHex: CATEGORY_COLORS.pink },
  { id: 'bills', icon: '🧾', kind: 'expense', colorHex: CATEGORY_COLORS.teal },
  { id: 'fun', icon: '🎉', kind: 'expense', colorHex: CATEGORY_COLORS.purple },
  { id: OTHER_CATEGORY_ID, icon: '📦', kind: 'expense', colorHex: CATEGORY_COLORS.gray },
  { id: 'salary', icon: '💼', kind: 'saving', colorHex: CATEGORY_COLORS.green },
  { id: 'transfer', icon: '🏦', kind: 'saving', colorHex: CATEGORY_COLORS.indigo },
] as const;

export const DEFAULT_CATEGORIES: Category[] = CATEGORY_TEMPLATES.map((template, sortOrder) => ({
  ...template,
  name: defaultCategoryNames[template.id],
  sortOrder,
}));

export const DEFAULT_SETTINGS: Settings = {
  themeIndex: 0,
  appearance: 'system',
  defaultCurrency: FALLBACK_CURRENCY_CODE,
  weekStart: 1,
  showFutureRecurring: false,
  widgetGoalId: null,
  hasCreatedGoal: false,
  lastBackupAt: null,
  clockRepairDeclinedThrough: null,
};

/** Returns the data of a fresh install. `regionCurrency` is the device region's currency code. */
export function createInitialData(regionCurrency: string | null): AppData {
  const isSupported = regionCurrency !== null && isCurrencyCode(regionCurrency);
  return {
    goals: [],
    records: {},
    categories: DEFAULT_CATEGORIES,
    rules: [],
    quickItems: [],
    milestones: [],
    settings: {
      ...DEFAULT_SETTINGS,
      defaultCurrency: isSupported ? regionCurrency : FALLBACK_CURRENCY_CODE,
    },
  };
}
