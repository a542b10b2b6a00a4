import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { RADII, SIZES, SPACING } from '../../constants/tokens';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Row } from '../common/Layout';
import { Legend, type LegendItem } from './Legend';

/** The exact figure of the bar, point or slice that was touched. */
interface ChartSelection {
  label: string;
  value: string;
  onOpenRecords?: () => void;
}

interface ChartCardProps {
  title: string;
  summary: string;
  legendItems: LegendItem[];
  selection?: ChartSelection;
  /** Shown below the summary. */
  footer?: ReactNode;
  children: ReactNode;
}

export function ChartCard({
  title,
  summary,
  legendItems,
  selection,
  footer,
  children,
}: ChartCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card title={title}>
      <View accessible role="img" aria-label={`${title}. ${summary}`}>
        {children}
      </View>
      {selection && (
        <Row role="status" canWrap justify="space-between" style={styles.selection}>
          <View style={styles.selectionText}>
            <AppText variant="small" tone="muted">
              {selection.label}
            </AppText>
            <AppText variant="label">{selection.value}</AppText>
          </View>
          {selection.onOpenRecords && (
            <Button
              label={t('reports.seeRecords')}
              variant="plain"
              onPress={selection.onOpenRecords}
            />
          )}
        </Row>
      )}
      <Legend items={legendItems} />
      <AppText variant="caption" tone="muted">
        {summary}
      </AppText>
      {footer}
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  selection: {
    minHeight: SIZES.input,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
    backgroundColor: theme.colors.surface,
  },
  selectionText: { maxWidth: '100%' },
}));
