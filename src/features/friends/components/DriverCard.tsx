import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CarModel, DriverStanding } from '../../../../common/api';
import { Icon } from '../../../shared/components/Icon';
import { Skeleton, SkeletonBlock } from '../../../shared/components/Skeleton';
import { Statistic } from '../../../shared/components/Statistic';
import { Text } from '../../../shared/components/Text';
import { TintedCard } from '../../../shared/components/TintedCard';
import { Touchable } from '../../../shared/components/Touchable';
import { colors, radii, sizes, spacing } from '../../../shared/constants/theme';
import { ClubCrest } from '../../../shared/game/ClubCrest';
import { getMedalColor } from '../../../shared/game/scores';
import { selectCrest } from '../../../shared/game/selectCrest';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { CarIllustration, getBodyStyle } from '../../garage';
import { TrophyCounts } from '../../trophies';

interface DriverCardProps {
  car: CarModel | null;
  /** Null for a hidden driver. */
  standing: DriverStanding | null;
  /** Called before the club's page opens. */
  onClubPress?(): void;
}

function SeasonTotals({ cityRank, worldRank, cellCount }: DriverStanding) {
  const { t } = useTranslation(['friends', 'trophies']);
  const { formatNumber } = useFormatters();
  const getRankProps = (rank: number | null) => ({
    value: rank === null ? '–' : t('trophies:recap.rank', { rank }),
    color: getMedalColor(rank),
  });
  const totals = [
    { label: t('driver.cityRank'), ...getRankProps(cityRank) },
    { label: t('driver.worldRank'), ...getRankProps(worldRank) },
    {
      label: t('driver.cells', { count: cellCount }),
      value: formatNumber(cellCount),
    },
  ];

  return (
    <View style={[styles.row, styles.totals]}>
      {totals.map(total => (
        <Statistic
          key={total.label}
          {...total}
          size={26}
          style={styles.total}
        />
      ))}
    </View>
  );
}

function ClubLink({
  club,
  onClubPress,
}: Pick<DriverCardProps, 'onClubPress'> & {
  club: NonNullable<DriverStanding['club']>;
}) {
  const { t } = useTranslation('clubs');
  const navigation = useAppNavigation();

  function openClub() {
    onClubPress?.();
    navigation.navigate('Club', { clubId: club.id });
  }

  return (
    <Touchable
      aria-label={`${t('club.title')}, ${club.name}`}
      onPress={openClub}
      style={styles.row}
    >
      <ClubCrest crest={selectCrest(club.name, club.isOwn)} size={34} />
      <Text variant="row" numberOfLines={1} style={styles.fill}>
        {club.name}
      </Text>
      <Icon name="chevron-right" color="textMuted" />
    </Touchable>
  );
}

/** A driver's car, season ranks, club and trophies. */
export function DriverCard({ car, standing, onClubPress }: DriverCardProps) {
  const { t } = useTranslation(['friends', 'garage']);
  return (
    <TintedCard color="accent" style={styles.card}>
      <View style={styles.car}>
        <View style={styles.fill}>
          {car && (
            <Text variant="label" color="accent">
              {car.make}
            </Text>
          )}
          <Text variant="heading" color={car ? 'textPrimary' : 'textSecondary'}>
            {car?.model ?? t('garage:noCar')}
          </Text>
          {standing?.city && (
            <Text variant="caption" color="textSecondary" numberOfLines={2}>
              {standing.city.name}
            </Text>
          )}
        </View>
        <View style={styles.drawing}>
          <CarIllustration bodyStyle={car && getBodyStyle(car)} />
        </View>
      </View>
      {standing ? (
        <>
          <SeasonTotals {...standing} />
          {standing.club && (
            <ClubLink club={standing.club} onClubPress={onClubPress} />
          )}
          <TrophyCounts counts={standing.trophyCounts} style={styles.row} />
        </>
      ) : (
        <View style={styles.row}>
          <Icon name="eye-off" size={20} color="textSecondary" />
          <Text variant="caption" color="textSecondary" style={styles.fill}>
            {t('driver.hidden')}
          </Text>
        </View>
      )}
    </TintedCard>
  );
}

/** Stands for the card and the button below it. */
export function DriverCardSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock height={300} borderRadius={radii.card} />
      <SkeletonBlock height={sizes.button} borderRadius={radii.full} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, borderColor: colors.border },
  car: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
  },
  drawing: { width: '62%', marginRight: -spacing.sm },
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  totals: { flexWrap: 'wrap', paddingBottom: spacing.md },
  total: { flexGrow: 1 },
  fill: { flex: 1 },
  skeleton: { gap: spacing.xxl },
});
