import { CATEGORY_COLORS } from '../src/constants/colors';
import { DEFAULT_CATEGORIES } from '../src/domain/initialData';
import { buildData, buildGoal, buildRecord } from '../test/builders';
import { auditScreen, DISPLAY_VARIANTS } from './support/auditScreen';
import { test } from './support/fixtures';

const COLORS = Object.values(CATEGORY_COLORS);
const EXTRA_CATEGORIES = Array.from({ length: 30 }, (_, index) => ({
  ...DEFAULT_CATEGORIES[0],
  id: `category-${index}`,
  name: `Category ${index + 1}`,
  colorHex: COLORS[index % COLORS.length],
}));

const DATA_SETS = {
  'one-record': { records: [buildRecord(1)] },
  'one-category': { records: [buildRecord(9000), buildRecord(-2500, { categoryId: 'food' })] },
  'thirty-categories': {
    categories: [...DEFAULT_CATEGORIES, ...EXTRA_CATEGORIES],
    records: EXTRA_CATEGORIES.map(({ id }, index) =>
      buildRecord(-((index + 1) ** 2) * 10, { categoryId: id }),
    ),
  },
  'negative-balance': {
    records: [buildRecord(-80_000), buildRecord(12_000, { date: '2027-03-02' })],
  },
  'one-large-amount': {
    records: [
      buildRecord(500_000),
      buildRecord(500, { date: '2027-01-03' }),
      buildRecord(-500, { date: '2027-01-31' }),
    ],
  },
  'yen-billions': {
    goals: [buildGoal({ currency: 'JPY', targetMinor: 90_000_000_000 })],
    records: [buildRecord(12_345_678_901), buildRecord(-2_500_000_000)],
  },
};

for (const { name: variantName, path, options } of [DISPLAY_VARIANTS[0], DISPLAY_VARIANTS.at(-1)]) {
  test.describe(variantName, () => {
    test.use(options);

    for (const [dataName, data] of Object.entries(DATA_SETS)) {
      test(`charts of ${dataName} have whole labels`, async ({ app }) => {
        await app.launch({ data: buildData(data), path });
        await app.openTab('Reports');
        await app.pressButtons(/^Goal: /, 'Bike');
        for (const period of ['Monthly', 'Yearly', 'Weekly']) {
          await app.chooseOption(period);
          await auditScreen(app, `${dataName}-${period}`);
        }
      });
    }
  });
}
