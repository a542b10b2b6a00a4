import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ImportPreview } from '../../domain/files/import/importPreview';
import { getSignedAmount } from '../../domain/records/record';
import { useFormat } from '../../hooks/useFormat';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { FactList } from '../common/FactList';
import { Row } from '../common/Layout';
import { RowSurface } from '../common/RowSurface';

interface ImportSummaryProps {
  preview: ImportPreview;
}

const VISIBLE_ROW_COUNT = 5;

export function ImportSummary({
  preview: { rows, duplicateCount, nets },
}: ImportSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatNumber, formatSignedMoney } = useFormat();
  return (
    <Card title={t('importing.preview')}>
      <FactList
        facts={[
          { label: t('importing.newRecords'), value: formatNumber(rows.length) },
          { label: t('importing.duplicates'), value: formatNumber(duplicateCount) },
          ...nets.map(({ currency, total }) => ({
            label: t('importing.netIn', { currency }),
            value: formatSignedMoney(total, currency),
          })),
        ]}
      />
      <View>
        {rows.slice(0, VISIBLE_ROW_COUNT).map((row, index) => (
          <RowSurface key={index}>
            <Row canWrap justify="space-between">
              <AppText variant="caption">{formatDay(row.date)}</AppText>
              <AppText variant="bodyStrong" tone={row.type} isNumeric>
                {formatSignedMoney(getSignedAmount(row), row.goal.currency)}
              </AppText>
            </Row>
            <AppText variant="small" tone="muted" numberOfLines={2}>
              {[row.memo, row.category, row.goal.name].filter(Boolean).join(' · ')}
            </AppText>
          </RowSurface>
        ))}
        {rows.length > VISIBLE_ROW_COUNT && (
          <AppText variant="caption" tone="muted" align="center">
            {t('importing.moreRows', { count: rows.length - VISIBLE_ROW_COUNT })}
          </AppText>
        )}
      </View>
    </Card>
  );
}
