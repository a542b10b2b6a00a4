import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { RADII, SIZES, SPACING } from '../../constants/tokens';
import type { WidgetContent } from '../../domain/widget/widgetContent';
import { useActiveScheme } from '../../hooks/useThemeColor';
import { ProgressRing } from '../charts/ProgressRing';
import { AppText } from '../common/AppText';
import { Row } from '../common/Layout';

interface WidgetPreviewProps {
  content: WidgetContent;
}

export function WidgetPreview({
  content: { title, figures, palettes },
}: WidgetPreviewProps): ReactElement {
  const { t } = useTranslation();
  const palette = palettes[useActiveScheme()];
  return (
    <Row
      role="group"
      aria-label={t('widget.preview')}
      gap="md"
      justify="center"
      canWrap
      style={styles.widget}
    >
      {figures ? (
        <>
          <ProgressRing
            percent={Math.round(figures.progress * 100)}
            color={palette.ring}
            size={SIZES.cardRing}
            textVariant="subheading"
          />
          <View style={styles.texts}>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="heading" isNumeric>
              {figures.balanceText}
            </AppText>
            <AppText variant="caption" tone="muted">
              {figures.targetText}
            </AppText>
            <AppText variant="label" style={styles.countdown(palette.countdown)}>
              {figures.countdownText}
            </AppText>
          </View>
        </>
      ) : (
        <AppText variant="bodyStrong" tone="muted" align="center">
          {title}
        </AppText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  widget: {
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.card,
    backgroundColor: theme.colors.surface,
  },
  texts: { maxWidth: '100%' },
  countdown: (color: string) => ({ color }),
}));
