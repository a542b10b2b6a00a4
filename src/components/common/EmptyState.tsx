import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { SIZES, SPACING } from '../../constants/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import { EmojiDisc } from './EmojiDisc';
import { Column } from './Layout';

interface EmptyStateProps {
  emoji: string;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ emoji, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <Column gap="md" style={styles.container}>
      <EmojiDisc emoji={emoji} size={SIZES.largeDisc} />
      <Column gap="sm" style={styles.text}>
        <AppText variant="title" align="center" role="heading" aria-level={2}>
          {title}
        </AppText>
        <AppText tone="muted" align="center">
          {message}
        </AppText>
      </Column>
      {action && <Button {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingVertical: SPACING.xl, paddingHorizontal: SPACING.sm },
  text: { alignSelf: 'stretch', marginBottom: SPACING.sm },
});
