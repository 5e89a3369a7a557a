import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CityStanding } from '../../../../common/api';
import { NumberText } from '../../../shared/components/NumberText';
import { Text } from '../../../shared/components/Text';
import { colors, radii, spacing } from '../../../shared/constants/theme';
import { formatRank } from '../../../shared/game/scores';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { RankNumber } from './RankNumber';

interface CityStandingRowProps {
  standing: CityStanding;
  /** The first city's cell count, which fills the bar. */
  maxCellCount: number;
  isOwn: boolean;
}

const BAR_HEIGHT = 4;

export const CityStandingRow = memo(function CityStandingRowContent({
  standing,
  maxCellCount,
  isOwn,
}: CityStandingRowProps) {
  const { t } = useTranslation('leaderboards');
  const { rank, city, countryName, areaM2, cellCount, driverCount } = standing;
  const area = useFormatters().formatArea(areaM2);
  const details = [
    isOwn
      ? t('cities.ownCity')
      : [city.regionCode, countryName].filter(Boolean).join(', '),
    t('cities.driverCount', { count: driverCount }),
  ];

  return (
    <View
      accessible
      aria-label={[formatRank(rank), city.name, ...details, area.text].join(
        ', ',
      )}
      style={[styles.row, isOwn && styles.ownRow]}
    >
      <RankNumber rank={rank} />
      <View style={styles.content}>
        <View style={styles.summary}>
          <View style={styles.text}>
            <Text variant="row" numberOfLines={1}>
              {city.name}
            </Text>
            <Text
              variant="caption"
              color={isOwn ? 'accent' : 'textSecondary'}
              numberOfLines={2}
            >
              {details.join(' · ')}
            </Text>
          </View>
          <NumberText {...area} size={21} />
        </View>
        <View style={styles.track}>
          <View
            style={[
              styles.bar,
              isOwn && styles.ownBar,
              { width: `${(100 * cellCount) / maxCellCount}%` },
            ]}
          />
        </View>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  ownRow: { backgroundColor: colors.surface, borderColor: colors.accent },
  content: { flex: 1, gap: spacing.sm, paddingBottom: spacing.xs },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
  track: {
    overflow: 'hidden',
    backgroundColor: colors.surfaceRaised,
    borderRadius: radii.full,
  },
  bar: {
    minWidth: BAR_HEIGHT,
    height: BAR_HEIGHT,
    backgroundColor: colors.textMuted,
    borderRadius: radii.full,
  },
  ownBar: { backgroundColor: colors.accent },
});
