import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { spacing } from '../../lib/theme/tokens';
import { RailAdvice } from './RailAdvice';
import { RailControl } from './RailControl';

export function RailCard({ onOpenMounting }: { onOpenMounting(): void }): ReactNode {
  return (
    <Card style={styles.card}>
      <RailControl rail="front" />
      <RailControl rail="rear" />
      <RailAdvice onOpenMounting={onOpenMounting} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.sm },
});
