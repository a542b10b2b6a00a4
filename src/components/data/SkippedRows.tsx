import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatRowProblem } from '../../domain/files/import/formatRowProblem';
import type { ImportSource } from '../../domain/files/import/importSource';
import type { SkippedRow } from '../../domain/files/import/types';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';

interface SkippedRowsProps {
  rows: SkippedRow[];
  format: ImportSource['format'];
}

const PAGE_SIZE = 25;

export function SkippedRows({ rows, format }: SkippedRowsProps): ReactElement | null {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (rows.length === 0) return null;

  return (
    <Card title={t('importing.skipped')}>
      {rows.slice(0, visibleCount).map((row) => (
        <View key={row.line} accessible>
          <AppText variant="label">{t(`importing.position.${format}`, { line: row.line })}</AppText>
          <AppText variant="caption" tone="muted">
            {formatRowProblem(row, t)}
          </AppText>
        </View>
      ))}
      {rows.length > visibleCount && (
        <Button
          label={t('importing.showMore')}
          variant="plain"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Card>
  );
}
