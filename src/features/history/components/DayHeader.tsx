import { StyleSheet, View } from 'react-native';
import { MINUTE_MS } from '../../../../common/units';
import { Text } from '../../../shared/components/Text';
import { sizes, spacing } from '../../../shared/constants/theme';
import { useCurrentTimeMs } from '../../../shared/hooks/useCurrentTimeMs';
import { useFormatters } from '../../../shared/hooks/useFormatters';

interface DayHeaderProps {
  day: string;
  distanceM: number;
}

export function DayHeader({ day, distanceM }: DayHeaderProps) {
  const { formatDistance, formatRelativeDay } = useFormatters();
  // Re-renders, so that "Today" becomes "Yesterday" after midnight.
  useCurrentTimeMs(MINUTE_MS);

  return (
    <View style={styles.header}>
      <Text role="heading" variant="label" color="textMuted" style={styles.day}>
        {formatRelativeDay(day)}
      </Text>
      {distanceM > 0 && (
        <Text variant="label" color="textMuted">
          {formatDistance(distanceM).text}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: sizes.screenMargin + spacing.xs,
    paddingVertical: spacing.sm,
  },
  day: { flex: 1 },
});
