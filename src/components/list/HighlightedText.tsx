import { createContext, useContext, type ReactNode } from 'react';
import { Text } from 'react-native';

import { splitByMatches } from '../../lib/search/highlightMatches';
import { createThemedStyles } from '../../lib/theme/theme';
import { fontFamilies } from '../../lib/theme/tokens';

/** A context, so that a keystroke renders the text of a row and not the whole row. */
export const SearchQueryContext = createContext('');

/** Spans for use inside an AppText, with the parts that match the search query emphasized. */
export function HighlightedText({ text }: { text: string }): ReactNode {
  const query = useContext(SearchQueryContext);
  const styles = useStyles();
  return splitByMatches(text, query).map((part, index) =>
    part.isMatch ? (
      <Text key={index} style={styles.match}>
        {part.text}
      </Text>
    ) : (
      part.text
    ),
  );
}

const useStyles = createThemedStyles(colors => ({
  match: {
    color: colors.accent,
    backgroundColor: colors.accentContainer,
    fontFamily: fontFamilies.semibold,
  },
}));
