import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  NumberText,
  type NumberTextProps,
} from '../../../shared/components/NumberText';
import { RowsSkeleton } from '../../../shared/components/RowsSkeleton';
import { SkeletonBlock } from '../../../shared/components/Skeleton';
import { Text } from '../../../shared/components/Text';
import { TintedCard } from '../../../shared/components/TintedCard';
import { radii, spacing } from '../../../shared/constants/theme';
import {
  SIDE_COLORS,
  type ComparisonSide,
} from '../../../shared/game/comparison';
import { ComparisonBar } from '../../../shared/game/ComparisonBar';
import { formatRank } from '../../../shared/game/scores';

/** A city or a club. */
interface Competitor {
  rank: number | null;
  name: string;
  cellCount: number;
  /** The displayed value. */
  score: Pick<NumberTextProps, 'value' | 'unit'>;
}

interface CompetitorColumnProps {
  side: ComparisonSide;
  competitor: Competitor;
  scoreSize: number;
}

/** If either score has more characters, both are set in a smaller size. */
const MAX_FULL_SIZE_SCORE_LENGTH = 5;

function CompetitorColumn({
  side,
  competitor,
  scoreSize,
}: CompetitorColumnProps) {
  const align = side === 'rival' ? 'right' : undefined;
  return (
    <View style={[styles.column, side === 'rival' && styles.rivalColumn]}>
      <Text variant="label" color={SIDE_COLORS[side]} align={align}>
        {formatRank(competitor.rank)}
      </Text>
      <Text
        variant="heading"
        numberOfLines={2}
        maxFontSizeMultiplier={1.2}
        align={align}
        style={styles.name}
      >
        {competitor.name}
      </Text>
      <NumberText
        {...competitor.score}
        size={scoreSize}
        allowFontScaling={false}
        color={SIDE_COLORS[side]}
      />
    </View>
  );
}

/** Compares the driver's city or club with its closest rival. */
export function RivalryCard({
  own,
  rival,
}: Record<ComparisonSide, Competitor>) {
  const { t } = useTranslation('leaderboards');
  const cellDifference = own.cellCount - rival.cellCount;
  const { name } = rival;
  const scoreLength = Math.max(
    own.score.value.length,
    rival.score.value.length,
  );
  const scoreSize = scoreLength > MAX_FULL_SIZE_SCORE_LENGTH ? 22 : 30;

  return (
    <TintedCard accessible color="accent" style={styles.card}>
      <View style={styles.columns}>
        <CompetitorColumn side="own" competitor={own} scoreSize={scoreSize} />
        <Text
          variant="label"
          color="textMuted"
          maxFontSizeMultiplier={1.2}
          style={styles.versus}
        >
          {t('versus')}
        </Text>
        <CompetitorColumn
          side="rival"
          competitor={rival}
          scoreSize={scoreSize}
        />
      </View>
      <ComparisonBar values={{ own: own.cellCount, rival: rival.cellCount }} />
      <Text variant="caption" color="textSecondary" align="center">
        {cellDifference === 0
          ? t('rivalry.tied', { name })
          : t(cellDifference > 0 ? 'rivalry.ahead' : 'rivalry.behind', {
              name,
              count: Math.abs(cellDifference),
            })}
      </Text>
    </TintedCard>
  );
}

export function StandingsSkeleton() {
  return (
    <RowsSkeleton>
      <SkeletonBlock width="36%" height={14} />
      <SkeletonBlock height={168} borderRadius={radii.card} />
    </RowsSkeleton>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  columns: { flexDirection: 'row', gap: spacing.xs },
  column: { flex: 1, gap: 2 },
  rivalColumn: { alignItems: 'flex-end' },
  name: { flexGrow: 1 },
  versus: { alignSelf: 'center' },
});
