import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { BORDERS, RADII, SIZES, SPACING } from '../../constants/tokens';
import type { Option } from '../../hooks/useDialogs';
import { useIsLargeText } from '../../hooks/useFontScale';
import { AppText } from './AppText';
import { Emoji } from './Emoji';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type TileTone = 'accent' | 'saving' | 'expense';

interface TileOption<Value> extends Option<Value> {
  icon?: IconName;
  tone?: TileTone;
}

interface TilePickerProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly TileOption<Value>[];
  selectedValues: readonly Value[];
  onPress: (value: Value) => void;
  columnCount: number;
  isMultiSelect?: boolean;
  isEmojiOnly?: boolean;
}

export function TilePicker<Value>({
  label,
  options,
  selectedValues,
  onPress,
  columnCount,
  isMultiSelect,
  isEmojiOnly,
}: TilePickerProps<Value>): ReactElement {
  const isLargeText = useIsLargeText();
  const visibleColumnCount =
    isLargeText && !isEmojiOnly ? Math.floor(columnCount / 2) : columnCount;

  return (
    <View role={isMultiSelect ? 'group' : 'radiogroup'} aria-label={label} style={styles.grid}>
      {options.map(({ value, label: optionLabel, emoji, icon, tone = 'accent' }) => {
        const isSelected = selectedValues.includes(value);
        const isHorizontal = icon !== undefined || visibleColumnCount === 1;
        return (
          <View key={String(value)} style={styles.cell(visibleColumnCount)}>
            <Touchable
              label={optionLabel}
              role={isMultiSelect ? 'checkbox' : 'radio'}
              aria-checked={isSelected}
              onPress={() => onPress(value)}
              style={styles.tile(isSelected ? tone : null, isHorizontal)}
            >
              {emoji !== undefined && <Emoji emoji={emoji} size={SIZES.icon} />}
              {icon && <Icon name={icon} tone={isSelected ? tone : 'muted'} />}
              {!isEmojiOnly && (
                <AppText
                  variant={isSelected ? 'label' : 'caption'}
                  tone={isSelected ? tone : 'text'}
                  align="center"
                >
                  {optionLabel}
                </AppText>
              )}
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: (columnCount: number) => ({
    // Rounding down keeps the last cell of a row from wrapping.
    width: `${Math.floor(10_000 / columnCount) / 100}%` as const,
    minWidth: SIZES.touchTarget + SPACING.sm,
    padding: SPACING.xs,
  }),
  tile: (selectedTone: TileTone | null, isHorizontal: boolean) => ({
    flexGrow: 1,
    flexDirection: isHorizontal ? 'row' : 'column',
    minHeight: SIZES.input,
    alignItems: 'center',
    justifyContent: 'center',
    gap: isHorizontal ? SPACING.sm : SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.row,
    borderWidth: BORDERS.selected,
    borderColor: selectedTone ? theme.colors[selectedTone] : theme.colors.surface,
    backgroundColor: selectedTone ? theme.tints[selectedTone] : theme.colors.surface,
  }),
}));
