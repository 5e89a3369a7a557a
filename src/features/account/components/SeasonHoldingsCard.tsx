import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { cardStyles } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { Skeleton, SkeletonBlock } from '../../../shared/components/Skeleton';
import { Statistic } from '../../../shared/components/Statistic';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { radii, spacing } from '../../../shared/constants/theme';
import { formatRemainingTime } from '../../../shared/game/formatRemainingTime';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { useServices } from '../../../shared/hooks/useServices';
import { useLocalCellCount, useSeason } from '../../territory';

const CARD_HEIGHT = 116;
const NUMBER_SIZE = 32;

/** The driver's cells this season. It has no error state, because the trophy shelf below shows one. */
export function SeasonHoldingsCard() {
  const { t } = useTranslation('account');
  const { clock } = useServices();
  const navigation = useAppNavigation();
  const { formatArea, formatMonth, formatNumber } = useFormatters();
  const { data: season, isFetching } = useSeason();
  const allTimeCellCount = useLocalCellCount().data;
  const remainingMs = season
    ? Date.parse(season.endsAt) - clock.getTimeMs()
    : 0;

  // The holdings of a cached season that has since ended no longer exist.
  if (!season || remainingMs <= 0) {
    return (
      isFetching && (
        <Skeleton>
          <SkeletonBlock height={CARD_HEIGHT} borderRadius={radii.card} />
        </Skeleton>
      )
    );
  }
  return (
    <Touchable
      onPress={() => navigation.navigate('Territory', { tab: 'season' })}
      style={[cardStyles.card, styles.card]}
    >
      <View style={styles.row}>
        <Text variant="label" color="textMuted" style={styles.column}>
          {t('profile.season', { month: formatMonth(season.seasonId) })}
        </Text>
        <Text variant="captionStrong" color="textSecondary">
          {formatRemainingTime(remainingMs)}
        </Text>
        <Icon name="chevron-right" color="textMuted" />
      </View>
      <View style={styles.row}>
        <Statistic
          label={t('profile.cells', { count: season.cellCount })}
          value={formatNumber(season.cellCount)}
          size={NUMBER_SIZE}
          color="accent"
          style={styles.column}
        />
        <Statistic
          label={t('profile.area')}
          {...formatArea(season.areaM2)}
          size={NUMBER_SIZE}
          style={styles.column}
        />
        {allTimeCellCount !== undefined && (
          <Statistic
            label={t('profile.allTimeCells')}
            value={formatNumber(allTimeCellCount)}
            size={NUMBER_SIZE}
            style={styles.column}
          />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: CARD_HEIGHT, gap: spacing.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
  column: { flexGrow: 1 },
});
