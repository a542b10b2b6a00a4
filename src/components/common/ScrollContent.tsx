import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, type ViewStyle } from 'react-native';

import { SIZES, SPACING } from '../../constants/tokens';

/** For virtualized lists. The end of the list scrolls clear of the floating button. */
export const LIST_CONTENT_STYLE: ViewStyle = {
  padding: SPACING.md,
  paddingBottom: SIZES.bottomClearance,
};

const CONTENT_STYLE: ViewStyle = {
  gap: SPACING.md,
  padding: SPACING.md,
  paddingBottom: SPACING.xl,
};

export function ScrollContent({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={CONTENT_STYLE}
    >
      {children}
    </ScrollView>
  );
}
