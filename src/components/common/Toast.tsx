import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { DURATIONS_MS, MAX_FONT_SIZES, RADII, SHADOWS, SPACING } from '../../constants/tokens';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../hooks/useServices';
import type { ToastRequest } from '../../hooks/useToast';
import { AppText } from './AppText';
import { FadeIn } from './FadeIn';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Touchable } from './Touchable';

export interface ToastEntry extends ToastRequest {
  id: number;
}

interface ToastProps {
  toast: ToastEntry;
  onDismiss: (id: number) => void;
}

export function Toast({ toast: { id, message, action }, onDismiss }: ToastProps): ReactElement {
  const { t } = useTranslation();
  const { isScreenReaderEnabled } = useServices();
  const hasActedRef = useRef(false);
  useAnnouncement(message);

  useEffect(() => {
    const timer = setTimeout(async () => {
      // Reaching an action with a screen reader can take longer than the timeout.
      if (!action || !(await isScreenReaderEnabled())) onDismiss(id);
    }, DURATIONS_MS.toast);
    return () => clearTimeout(timer);
  }, [action, id, isScreenReaderEnabled, onDismiss]);

  function handleAction(): void {
    if (hasActedRef.current) return;
    hasActedRef.current = true;
    onDismiss(id);
    action?.onPress();
  }

  return (
    <FadeIn>
      <Row role="alert" gap="xs" style={styles.toast}>
        <Row isFlexible canWrap justify="space-between">
          <AppText variant="caption" tone="page" maxFontSize={MAX_FONT_SIZES.header}>
            {message}
          </AppText>
          {action && (
            <Touchable label={action.label} onPress={handleAction} style={styles.action}>
              <AppText variant="bodyStrong" tone="page" maxFontSize={MAX_FONT_SIZES.header}>
                {action.label}
              </AppText>
            </Touchable>
          )}
        </Row>
        <IconButton
          label={t('common.dismiss')}
          icon="close"
          tone="page"
          onPress={() => onDismiss(id)}
        />
      </Row>
    </FadeIn>
  );
}

const styles = StyleSheet.create((theme) => ({
  toast: {
    marginTop: SPACING.sm,
    padding: SPACING.xs,
    paddingLeft: SPACING.md,
    borderRadius: RADII.row,
    backgroundColor: theme.colors.text,
    boxShadow: SHADOWS.row,
  },
  action: { justifyContent: 'center', paddingHorizontal: SPACING.xs },
}));
