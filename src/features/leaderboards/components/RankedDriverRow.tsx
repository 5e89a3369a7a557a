import { memo } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type {
  Driver,
  LeaderboardMetric,
  LeaderboardPage,
} from '../../../../common/api';
import { NumberText } from '../../../shared/components/NumberText';
import { Touchable } from '../../../shared/components/Touchable';
import { colors, radii, spacing } from '../../../shared/constants/theme';
import { DriverIdentity } from '../../../shared/game/DriverIdentity';
import { useRowLabels } from '../hooks/useRowLabels';
import { RankNumber } from './RankNumber';

export interface RankedDriverRowProps {
  row: LeaderboardPage['ownRow'];
  metric: LeaderboardMetric;
  onPress(driver: Driver): void;
  style?: StyleProp<ViewStyle>;
}

export const RankedDriverRow = memo(function RankedDriverRowContent({
  row,
  metric,
  onPress,
  style,
}: RankedDriverRowProps) {
  const { isOwn, rankText, score, accessibilityLabel } = useRowLabels(
    row,
    metric,
  );

  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={row.isHidden}
      onPress={() => onPress(row)}
      style={[styles.row, isOwn && styles.ownRow, style]}
    >
      <RankNumber rank={row.rank} />
      <DriverIdentity
        driver={row}
        subtitle={row.rank === null ? rankText : undefined}
      />
      <NumberText {...score} size={21} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  ownRow: { backgroundColor: colors.surface },
});
