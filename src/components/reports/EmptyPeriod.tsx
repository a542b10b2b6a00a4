import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../common/EmptyState';

export function EmptyPeriod(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState emoji="📊" title={t('reports.emptyTitle')} message={t('reports.emptyMessage')} />
  );
}
