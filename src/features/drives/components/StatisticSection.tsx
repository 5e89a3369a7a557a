import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../shared/components/Card';
import { Text } from '../../../shared/components/Text';
import { spacing } from '../../../shared/constants/theme';
import type { DriveEventType } from '../../../shared/types/driveStatistics';
import type { StatisticItem } from '../utils/statisticItems';
import { StatisticTile } from './StatisticTile';

interface StatisticSectionProps {
  title: string;
  items: StatisticItem[];
  /** Says why some items were not measured. */
  footnote?: string;
  onShowEvents(eventType: DriveEventType): void;
  /** Shown between the title and the items. */
  children?: ReactNode;
}

export function StatisticSection({
  title,
  items,
  footnote,
  onShowEvents,
  children,
}: StatisticSectionProps) {
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="label" color="textMuted">
        {title}
      </Text>
      {children}
      <View style={styles.grid}>
        {items.map(item => (
          <StatisticTile
            key={item.label}
            {...item}
            onShowEvents={onShowEvents}
          />
        ))}
      </View>
      {footnote ? (
        <Text variant="caption" color="textMuted" style={styles.footnote}>
          {footnote}
        </Text>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  footnote: { marginBottom: spacing.sm },
});
