import type { ReactElement, ReactNode } from 'react';
import { Switch } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { ROLE_COLORS } from '../../constants/colors';
import type { Tone } from '../../constants/themes';
import { SIZES, SPACING } from '../../constants/tokens';
import { useIsLargeText } from '../../hooks/useFontScale';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';

interface RowContentProps {
  title: string;
  description?: string;
  value?: string;
  valueTone?: Tone;
  icon?: IconName;
  /** Shown in the icon's position. */
  leading?: ReactNode;
  trailing?: ReactNode;
  isDestructive?: boolean;
}

interface ListRowProps extends RowContentProps {
  onPress: () => void;
}

interface SwitchRowProps extends Pick<RowContentProps, 'title' | 'description' | 'icon'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

// react-native-web reads `activeThumbColor` while the switch is on.
const THUMB_COLORS = {
  thumbColor: ROLE_COLORS.light.page,
  activeThumbColor: ROLE_COLORS.light.page,
};

function RowContent({
  title,
  description,
  value,
  valueTone = 'muted',
  icon,
  leading,
  trailing,
  isDestructive,
}: RowContentProps): ReactElement {
  const isLargeText = useIsLargeText();
  const valueText = value !== undefined && (
    <AppText variant="label" tone={valueTone} style={!isLargeText && styles.inlineValue}>
      {value}
    </AppText>
  );
  return (
    <Row gap={isLargeText ? 'sm' : 'md'} style={styles.content}>
      {!isLargeText &&
        (icon ? <Icon name={icon} tone={isDestructive ? 'expense' : 'accent'} /> : leading)}
      <Column isFlexible>
        <AppText tone={isDestructive ? 'expense' : 'text'}>{title}</AppText>
        {description !== undefined && (
          <AppText variant="small" tone="muted">
            {description}
          </AppText>
        )}
        {isLargeText && valueText}
      </Column>
      {!isLargeText && valueText}
      {trailing}
    </Row>
  );
}

export function ListRow({ onPress, ...content }: ListRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const label = [content.title, content.value, content.description].filter(Boolean).join(', ');
  return (
    <Touchable label={label} onPress={() => onPress()}>
      <RowContent
        trailing={!isLargeText && <Icon name="chevron-forward" tone="muted" isSmall />}
        {...content}
      />
    </Touchable>
  );
}

export function SwitchRow({ value, onChange, ...content }: SwitchRowProps): ReactElement {
  const { theme } = useUnistyles();
  return (
    <RowContent
      {...content}
      trailing={
        <Switch
          // Switch does not map aria-label on phones.
          accessibilityLabel={content.title}
          value={value}
          onValueChange={onChange}
          hitSlop={SPACING.md}
          {...THUMB_COLORS}
          trackColor={{ true: theme.colors.accent, false: theme.colors.inputBorder }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { minHeight: SIZES.header, paddingVertical: SPACING.sm },
  inlineValue: { maxWidth: '50%' },
});
