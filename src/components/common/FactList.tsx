import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Tone } from '../../constants/themes';
import { BORDERS, SPACING } from '../../constants/tokens';
import { AppText } from './AppText';
import { Row } from './Layout';

export interface Fact {
  label: string;
  value: string;
  tone?: Tone;
}

interface FactListProps {
  facts: Fact[];
  isRuled?: boolean;
}

export function FactList({ facts, isRuled = true }: FactListProps): ReactElement {
  return (
    <View>
      {facts.map(({ label, value, tone }, index) => (
        <Row
          key={label}
          accessible
          justify="space-between"
          canWrap
          style={styles.fact(isRuled, index > 0)}
        >
          <AppText variant="caption" tone="muted">
            {label}
          </AppText>
          <AppText variant="bodyStrong" tone={tone} isNumeric>
            {value}
          </AppText>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  fact: (isRuled: boolean, hasPrevious: boolean) => ({
    paddingVertical: isRuled ? SPACING.sm : SPACING.xs,
    borderTopWidth: isRuled && hasPrevious ? BORDERS.rule : 0,
    borderTopColor: theme.colors.divider,
  }),
}));
