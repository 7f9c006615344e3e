import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { splitByMatches } from '../../lib/search/highlightMatches';
import { createThemedStyles } from '../../lib/theme/theme';
import { fontFamilies } from '../../lib/theme/tokens';

interface HighlightedTextProps {
  text: string;
  query: string;
}

/** Spans for use inside an AppText, with the parts that match `query` emphasized. */
export function HighlightedText({ text, query }: HighlightedTextProps): ReactNode {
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
