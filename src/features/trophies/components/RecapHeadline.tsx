import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import type { SeasonRecap } from '../../../../common/api';
import { Icon } from '../../../shared/components/Icon';
import { NumberText } from '../../../shared/components/NumberText';
import { Text } from '../../../shared/components/Text';
import { spacing } from '../../../shared/constants/theme';
import { getMedalColor, PODIUM_SIZE } from '../../../shared/game/scores';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { HoneycombBackdrop } from './HoneycombBackdrop';
import { Medal } from './Medal';

interface RecapHeadlineProps {
  recap: SeasonRecap;
}

/** The medal shrinks with the screen, which keeps the results visible on a short one. */
const MEDAL_TO_SCREEN_HEIGHT_RATIO = 0.165;
/** A longer rank is set in a smaller size, so that it fits the medal. */
const MAX_FULL_SIZE_RANK_LENGTH = 3;

function RankMedal({ rank }: { rank: number | null }) {
  const { t } = useTranslation('trophies');
  const medalSize = Math.round(
    useSafeAreaFrame().height * MEDAL_TO_SCREEN_HEIGHT_RATIO,
  );
  const symbolSize = 0.4 * medalSize;
  const color = getMedalColor(rank) ?? 'accent';
  const text = rank === null ? null : t('recap.rank', { rank });

  return (
    <HoneycombBackdrop color={color} height={1.3 * medalSize}>
      <Medal size={medalSize} color={color} />
      <View style={styles.medalContent}>
        {text ? (
          <NumberText
            value={text}
            size={
              symbolSize * Math.min(1, MAX_FULL_SIZE_RANK_LENGTH / text.length)
            }
            color={color}
            allowFontScaling={false}
          />
        ) : (
          <Icon name="flag-checkered" size={symbolSize} color={color} />
        )}
      </View>
    </HoneycombBackdrop>
  );
}

/** Shows the final rank in the driver's city, or in the world for a driver without a city. */
export function RecapHeadline({
  recap: { seasonId, city, cityRank, worldRank },
}: RecapHeadlineProps) {
  const { t } = useTranslation('trophies');
  const { formatMonth } = useFormatters();
  const rank = cityRank ?? worldRank;
  const rankDescriptions = [
    cityRank !== null &&
      t('recap.cityRank', { rank: cityRank, city: city?.name }),
    worldRank !== null && t('recap.worldRank', { rank: worldRank }),
  ].filter(Boolean);

  function getHeadline(): string {
    if (rank === null) {
      return t('recap.headlines.unranked');
    }
    if (rank === 1) {
      return t('recap.headlines.first');
    }
    return t(
      rank <= PODIUM_SIZE ? 'recap.headlines.podium' : 'recap.headlines.ranked',
    );
  }

  return (
    <View style={styles.headline}>
      <RankMedal rank={rank} />
      <Text variant="label" color="accent" align="center">
        {t('season', { month: formatMonth(seasonId) })}
      </Text>
      <Text role="heading" variant="title" align="center">
        {getHeadline()}
      </Text>
      <Text color="textSecondary" align="center">
        {rank === null ? t('recap.noCells') : rankDescriptions.join(' · ')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { gap: spacing.xs },
  medalContent: { position: 'absolute' },
});
