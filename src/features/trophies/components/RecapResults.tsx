import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SeasonRecap } from '../../../../common/api';
import { Card } from '../../../shared/components/Card';
import { ListRow } from '../../../shared/components/ListRow';
import { Notice } from '../../../shared/components/Notice';
import { Statistic } from '../../../shared/components/Statistic';
import { TintedCard } from '../../../shared/components/TintedCard';
import { spacing } from '../../../shared/constants/theme';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { findMissingTrophyReason } from '../utils/findMissingTrophyReason';
import { TROPHY_COLORS, TrophyArtwork } from './TrophyArtwork';

interface RecapResultsProps {
  recap: SeasonRecap;
}

const REASON_ICONS = {
  hidden: 'eye-off',
  noCityDrive: 'map-marker-question',
} as const;

/** One card per trophy, followed by the season's totals. */
export function RecapResults({ recap }: RecapResultsProps) {
  const { t } = useTranslation('trophies');
  const { formatArea, formatDistance, formatNumber } = useFormatters();
  const missingTrophyReason = findMissingTrophyReason(recap);
  const totals = [
    { label: t('recap.area'), ...formatArea(recap.areaM2) },
    {
      label: t('recap.cells', { count: recap.cellCount }),
      value: formatNumber(recap.cellCount),
    },
    { label: t('recap.distance'), ...formatDistance(recap.distanceM) },
    {
      label: t('recap.drives', { count: recap.driveCount }),
      value: formatNumber(recap.driveCount),
    },
  ];

  return (
    <View style={styles.results}>
      {recap.trophies.map(({ id, kind, city }) => (
        <TintedCard key={id} color={TROPHY_COLORS[kind]} style={styles.trophy}>
          <ListRow
            leading={<TrophyArtwork kind={kind} size={60} />}
            title={t(`kinds.${kind}.name`)}
            subtitle={t(`kinds.${kind}.result`, { city: city?.name })}
          />
        </TintedCard>
      ))}
      {missingTrophyReason && (
        <Notice
          icon={REASON_ICONS[missingTrophyReason]}
          title={t(`recap.missingTrophy.${missingTrophyReason}.title`)}
          message={t(`recap.missingTrophy.${missingTrophyReason}.message`)}
        />
      )}
      <Card style={styles.totals}>
        {totals.map(total => (
          <Statistic
            key={total.label}
            {...total}
            size={30}
            style={styles.total}
          />
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  results: { gap: spacing.sm },
  totals: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  total: { width: '50%', alignItems: 'center' },
  trophy: { paddingVertical: 0 },
});
