import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinLengthUnits } from '../../lib/length/formatLength';
import { spacing } from '../../lib/theme/tokens';
import { AppText } from '../AppText';

interface SummaryRowProps {
  title: string;
  detail: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The content of a ListCell: a title over a muted detail. */
export function SummaryRow({ title, detail, leading, trailing }: SummaryRowProps): ReactNode {
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.texts}>
        <AppText weight="semibold">{title}</AppText>
        <AppText variant="caption" isMuted>
          {joinLengthUnits(detail)}
        </AppText>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
});
