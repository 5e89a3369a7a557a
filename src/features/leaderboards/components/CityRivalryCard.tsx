import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CityStanding } from '../../../../common/api';
import { NumberText } from '../../../shared/components/NumberText';
import { Text } from '../../../shared/components/Text';
import { TintedCard } from '../../../shared/components/TintedCard';
import { spacing } from '../../../shared/constants/theme';
import {
  SIDE_COLORS,
  type ComparisonSide,
} from '../../../shared/game/comparison';
import { ComparisonBar } from '../../../shared/game/ComparisonBar';
import { formatRank } from '../../../shared/game/scores';
import { useFormatters } from '../../../shared/hooks/useFormatters';

type OwnCityStanding = Omit<CityStanding, 'rank'> & { rank: number | null };

interface CityRivalryCardProps {
  own: OwnCityStanding;
  rival: CityStanding;
}

interface CityColumnProps {
  side: ComparisonSide;
  standing: OwnCityStanding;
}

function CityColumn({ side, standing }: CityColumnProps) {
  const { formatArea } = useFormatters();
  const align = side === 'rival' ? 'right' : undefined;
  return (
    <View style={[styles.column, side === 'rival' && styles.rivalColumn]}>
      <Text variant="label" color={SIDE_COLORS[side]} align={align}>
        {formatRank(standing.rank)}
      </Text>
      <Text
        variant="heading"
        numberOfLines={2}
        maxFontSizeMultiplier={1.2}
        align={align}
        style={styles.cityName}
      >
        {standing.city.name}
      </Text>
      <NumberText
        {...formatArea(standing.areaM2)}
        size={30}
        allowFontScaling={false}
        color={SIDE_COLORS[side]}
      />
    </View>
  );
}

/** Compares the driver's city with its closest rival. */
export function CityRivalryCard({ own, rival }: CityRivalryCardProps) {
  const { t } = useTranslation('leaderboards');
  const cellDifference = own.cellCount - rival.cellCount;
  const city = rival.city.name;

  return (
    <TintedCard accessible color="accent" style={styles.card}>
      <View style={styles.columns}>
        <CityColumn side="own" standing={own} />
        <Text
          variant="label"
          color="textMuted"
          maxFontSizeMultiplier={1.2}
          style={styles.versus}
        >
          {t('versus')}
        </Text>
        <CityColumn side="rival" standing={rival} />
      </View>
      <ComparisonBar values={{ own: own.cellCount, rival: rival.cellCount }} />
      <Text variant="caption" color="textSecondary" align="center">
        {cellDifference === 0
          ? t('cities.tied', { city })
          : t(cellDifference > 0 ? 'cities.ahead' : 'cities.behind', {
              city,
              count: Math.abs(cellDifference),
            })}
      </Text>
    </TintedCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  columns: { flexDirection: 'row', gap: spacing.xs },
  column: { flex: 1, gap: 2 },
  rivalColumn: { alignItems: 'flex-end' },
  cityName: { flexGrow: 1 },
  versus: { alignSelf: 'center' },
});
