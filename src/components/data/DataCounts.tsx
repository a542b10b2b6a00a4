import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { countRecords } from '../../domain/records/recordQueries';
import type { AppData } from '../../domain/types';
import { useFormat } from '../../hooks/useFormat';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { FactList } from '../common/FactList';

interface DataCountsProps {
  title: string;
  data: AppData;
}

export function DataCounts({ title, data }: DataCountsProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  return (
    <Card title={title}>
      {data.goals.length > 0 && (
        <AppText variant="caption" tone="muted" numberOfLines={3}>
          {data.goals.map(({ name }) => name).join(', ')}
        </AppText>
      )}
      <FactList
        facts={[
          { label: t('restore.goals'), value: formatNumber(data.goals.length) },
          { label: t('restore.records'), value: formatNumber(countRecords(data.records)) },
          { label: t('rules.title'), value: formatNumber(data.rules.length) },
          { label: t('quickItems.title'), value: formatNumber(data.quickItems.length) },
          { label: t('categories.title'), value: formatNumber(data.categories.length) },
        ]}
      />
    </Card>
  );
}
