import { createContext, use, type ReactNode } from 'react';
import { Text } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { FONT_FAMILIES } from '../../constants/tokens';
import { splitAtMatches } from '../../domain/search/highlight';

interface HighlightedTextProps {
  text: string;
}

/** The folded search terms to mark. Empty outside Search. */
export const SearchTermsContext = createContext<readonly string[]>([]);

/** Must be rendered inside a text component. */
export function HighlightedText({ text }: HighlightedTextProps): ReactNode {
  const terms = use(SearchTermsContext);
  if (terms.length === 0) return text;
  return splitAtMatches(text, terms).map((segment, index) =>
    segment.isMatch ? (
      <Text key={index} style={styles.match}>
        {segment.text}
      </Text>
    ) : (
      segment.text
    ),
  );
}

const styles = StyleSheet.create((theme) => ({
  match: {
    fontFamily: FONT_FAMILIES.bold,
    color: theme.colors.accent,
    backgroundColor: theme.tints.accent,
  },
}));
