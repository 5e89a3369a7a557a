import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SeasonRecap } from '../../../../common/api';
import { Icon } from '../../../shared/components/Icon';
import { NumberText } from '../../../shared/components/NumberText';
import { Text } from '../../../shared/components/Text';
import { spacing } from '../../../shared/constants/theme';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { getMedalColor, PODIUM_SIZE } from '../../game/utils/getMedalColor';
import { HoneycombBackdrop } from './HoneycombBackdrop';
import { Medal } from './Medal';

interface RecapHeadlineProps {
  recap: SeasonRecap;
}

const MEDAL_SIZE = 144;
const MAX_RANK_FONT_SIZE = 56;
/** The font size at which one character would fill the medal's face. */
const SINGLE_CHARACTER_FONT_SIZE = 170;

function RankMedal({ rank }: { rank: number | null }) {
  const { t } = useTranslation('trophies');
  const color = getMedalColor(rank) ?? 'accent';
  const text = rank === null ? null : t('recap.rank', { rank });

  return (
    <HoneycombBackdrop color={color} height={190}>
      <Medal size={MEDAL_SIZE} color={color} />
      <View style={styles.medalContent}>
        {text ? (
          <NumberText
            value={text}
            size={Math.min(
              MAX_RANK_FONT_SIZE,
              SINGLE_CHARACTER_FONT_SIZE / text.length,
            )}
            color={color}
            allowFontScaling={false}
          />
        ) : (
          <Icon name="flag-checkered" size={MAX_RANK_FONT_SIZE} color={color} />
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
