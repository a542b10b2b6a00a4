import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import { BORDERS, MAX_FONT_SIZES, SIZES, SPACING } from '../../constants/tokens';
import { useToastClearance } from '../../hooks/useToastClearance';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { Column } from './Layout';

export interface HeaderAction {
  label: string;
  icon: IconName;
  onPress: () => void;
}

interface ScreenProps {
  title: string;
  /** "tab" and "root" have no back button. Under "tab", the tab bar covers the bottom inset. */
  level?: 'stack' | 'tab' | 'root';
  actions?: HeaderAction[];
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({
  title,
  level = 'stack',
  actions = [],
  footer,
  children,
}: ScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  useToastClearance(
    Math.max(footerHeight, SIZES.bottomClearance) + (level === 'tab' ? SIZES.header : 0),
  );
  // Equal side widths keep the title centred.
  const sideWidth = Math.max(actions.length, 1) * SIZES.touchTarget;

  return (
    <View role="main" style={styles.page(insets.top, level === 'tab' ? 0 : insets.bottom)}>
      {/* Android is edge-to-edge and does not resize the window, so both platforms need padding. */}
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View style={styles.header}>
          <View style={styles.headerSide(sideWidth)}>
            {level === 'stack' && (
              <IconButton
                label={t('common.back')}
                icon="arrow-back"
                onPress={() => navigation.goBack()}
              />
            )}
          </View>
          <AppText
            role="heading"
            aria-level={1}
            variant="subheading"
            align="center"
            numberOfLines={2}
            maxFontSize={MAX_FONT_SIZES.header}
            style={styles.title}
          >
            {title}
          </AppText>
          <View style={styles.headerSide(sideWidth)}>
            {actions.map((action) => (
              <IconButton key={action.label} {...action} />
            ))}
          </View>
        </View>
        <Column isFlexible>{children}</Column>
        {footer ? (
          <View
            style={styles.footer}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          >
            {footer}
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  page: (paddingTop: number, paddingBottom: number) => ({
    flex: 1,
    paddingTop,
    paddingBottom,
    backgroundColor: theme.colors.page,
  }),
  header: {
    minHeight: SIZES.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    borderBottomWidth: BORDERS.rule,
    borderBottomColor: theme.colors.divider,
  },
  headerSide: (width: number) => ({ width, flexDirection: 'row' }),
  title: { flex: 1 },
  footer: {
    gap: SPACING.sm,
    padding: SPACING.md,
    borderTopWidth: BORDERS.rule,
    borderTopColor: theme.colors.divider,
  },
}));
