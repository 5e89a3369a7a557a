import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { HexBadge } from '../../../shared/components/HexBadge';
import { NumberText } from '../../../shared/components/NumberText';
import { Text } from '../../../shared/components/Text';
import {
  Touchable,
  type TouchableProps,
} from '../../../shared/components/Touchable';
import { spacing } from '../../../shared/constants/theme';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import type { HistoryEntry } from '../../../shared/types/history';
import { formatEntryDays, getEntryTitle } from '../../drives';

interface TimelineRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'onPress'
> {
  entry: HistoryEntry;
  isActive: boolean;
  /** The content of the hexagon. */
  badge: ReactNode;
  /** Further lines below the times. */
  children?: ReactNode;
}

export const BADGE_SIZE = 34;

export function TimelineRow({
  entry,
  isActive,
  badge,
  children,
  ...touchableProps
}: TimelineRowProps) {
  const formatters = useFormatters();
  const days = formatEntryDays(entry, formatters, 'short');
  const startTime = formatters.formatTime(
    entry.startedAtMs,
    entry.utcOffsetMinutes,
  );
  return (
    <Touchable {...touchableProps} style={styles.row}>
      <HexBadge size={BADGE_SIZE} color={isActive ? 'accent' : 'textMuted'}>
        {badge}
      </HexBadge>
      <View style={styles.text}>
        <Text
          variant="row"
          color={isActive ? 'textPrimary' : 'textSecondary'}
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
        >
          {getEntryTitle(entry)}
        </Text>
        <Text
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={1.4}
        >
          {entry.type === 'trip' ? days : `${days} · ${startTime}`}
        </Text>
        {children}
      </View>
      <NumberText
        {...formatters.formatDistance(entry.distanceM)}
        color={isActive ? 'textPrimary' : 'textSecondary'}
        size={20}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  text: { flex: 1 },
});
