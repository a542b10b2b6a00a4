import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { Translation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { SPACING } from '../../constants/tokens';
import { EmptyState } from './EmptyState';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Recovering remounts the children, which resets navigation to Goals. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <View style={styles.page}>
        <Translation>
          {(t) => (
            <EmptyState
              emoji="🔧"
              title={t('recovery.crashTitle')}
              message={t('recovery.crashMessage')}
              action={{
                label: t('recovery.crashAction'),
                onPress: () => this.setState({ hasError: false }),
              }}
            />
          )}
        </Translation>
      </View>
    );
  }
}

const styles = StyleSheet.create((theme) => ({
  page: {
    flex: 1,
    justifyContent: 'center',
    padding: SPACING.md,
    backgroundColor: theme.colors.page,
  },
}));
