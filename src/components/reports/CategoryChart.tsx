import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_FONT_SIZES, SPACING } from '../../constants/tokens';
import { requireById } from '../../domain/collections';
import type { MonthReport } from '../../domain/reports/monthReport';
import type { Category } from '../../domain/types';
import { useChartSelection } from '../../hooks/useChartSelection';
import { useFormat } from '../../hooks/useFormat';
import { ChartCard } from '../charts/ChartCard';
import { DonutChart } from '../charts/DonutChart';
import { AppText } from '../common/AppText';
import { Emoji } from '../common/Emoji';
import type { ReportProps } from './types';

interface CategoryChartProps extends Pick<ReportProps, 'onOpenRecords'> {
  report: MonthReport;
  categories: Category[];
  currency: string;
}

export function CategoryChart({
  report,
  categories,
  currency,
  onOpenRecords,
}: CategoryChartProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useFormat();
  const { selectedIndex, selectIndex } = useChartSelection(report.categories);

  const slices = report.categories.map(({ categoryId, amount, percent }) => {
    const { name, icon, colorHex } = requireById(categories, categoryId);
    const detail = {
      amount: formatMoney(amount, currency),
      percent: formatPercent(percent),
      onPress: () => onOpenRecords({ unit: 'month', range: report.range, categoryId }),
    };
    return { label: name, icon, color: colorHex, value: Number(amount), detail };
  });
  const [largest] = slices;
  if (!largest) return null;

  const selected = selectedIndex === null ? undefined : slices[selectedIndex];
  const featured = selected ?? largest;
  const sentences = [
    t('reports.categoriesSummary', {
      name: largest.label,
      amount: largest.detail.amount,
      percent: largest.detail.percent,
    }),
    report.uncategorizedSpent > 0 &&
      t('reports.categoriesExcluded', { amount: formatMoney(report.uncategorizedSpent, currency) }),
  ];

  return (
    <ChartCard
      title={t('reports.categoriesTitle')}
      summary={sentences.filter(Boolean).join(' ')}
      legendItems={slices}
      selection={
        selected && {
          label: selected.label,
          value: selected.detail.amount,
          onOpenRecords: selected.detail.onPress,
        }
      }
    >
      <DonutChart slices={slices} selectedIndex={selectedIndex} onSelect={selectIndex}>
        <Emoji emoji={featured.icon} size={SPACING.xl} />
        <AppText variant="heading" maxFontSize={MAX_FONT_SIZES.amount}>
          {featured.detail.percent}
        </AppText>
      </DonutChart>
    </ChartCard>
  );
}
