import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AppState, KeyboardAvoidingView, Modal, Pressable, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import { MAX_FONT_SIZES, RADII, SCRIM_COLOR, SPACING } from '../../constants/tokens';
import { AppText } from './AppText';

interface DialogProps {
  title: string;
  /** Called for the scrim, Android's Back and the screen reader's escape gesture. */
  onDismiss: () => void;
  /** Fills the available height, which a virtualized list needs. */
  isFullHeight?: boolean;
  children: ReactNode;
}

const MAX_WIDTH = 400;

export function Dialog({
  title,
  onDismiss,
  isFullHeight = false,
  children,
}: DialogProps): ReactElement {
  const insets = useSafeAreaInsets();

  // Returning to the app can raise a confirmation, and iOS cannot present two sibling modals.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'background') onDismiss();
    });
    return () => subscription.remove();
  }, [onDismiss]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      onRequestClose={onDismiss}
    >
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={onDismiss}
        style={styles.scrim}
      />
      <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={{ flex: 1 }}>
        <View pointerEvents="box-none" style={styles.viewport(insets.top, insets.bottom)}>
          <View onAccessibilityEscape={onDismiss} style={styles.dialog(isFullHeight)}>
            <AppText
              role="heading"
              aria-level={2}
              variant="heading"
              maxFontSize={MAX_FONT_SIZES.amount}
              numberOfLines={3}
              style={styles.title}
            >
              {title}
            </AppText>
            {children}
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create((theme) => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: SCRIM_COLOR },
  viewport: (topInset: number, bottomInset: number) => ({
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingTop: topInset + SPACING.lg,
    paddingBottom: bottomInset + SPACING.lg,
  }),
  dialog: (isFullHeight: boolean) => ({
    width: '100%',
    maxWidth: MAX_WIDTH,
    flexGrow: isFullHeight ? 1 : 0,
    flexShrink: 1,
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: theme.colors.card,
  }),
  title: { flexShrink: 0, paddingTop: SPACING.xs },
}));
