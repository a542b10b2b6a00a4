import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { RADII, SPACING } from '../../constants/tokens';
import type { Option } from '../../hooks/useDialogs';
import { AppText } from './AppText';
import type { FieldBinding } from './FormField';
import { Row } from './Layout';
import { Touchable } from './Touchable';

interface PillGroupProps<Value> extends FieldBinding<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
}

export function PillGroup<Value>({
  label,
  options,
  value,
  onChange,
}: PillGroupProps<Value>): ReactElement {
  return (
    <Row role="radiogroup" aria-label={label} canWrap>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            label={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.pill(isSelected)}
          >
            <AppText variant="label" tone={isSelected ? 'page' : 'text'} align="center">
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  pill: (isSelected: boolean) => ({
    flexGrow: 1,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: isSelected ? theme.colors.accent : theme.colors.surface,
  }),
}));
