import { useTranslation } from 'react-i18next';
import type {
  LeaderboardMetric,
  LeaderboardPage,
} from '../../../../common/api';
import {
  formatRank,
  formatScore,
  type ScoreDimension,
} from '../../../shared/game/scores';
import { useDriverLabels } from '../../../shared/game/useDriverLabels';
import { useFormatters } from '../../../shared/hooks/useFormatters';

const DIMENSION_BY_METRIC: Record<LeaderboardMetric, ScoreDimension> = {
  distance: 'distance',
  area: 'area',
  longest_ride: 'distance',
  trophies: 'count',
};

/** Returns the text of one leaderboard entry, for the podium and for a row. */
export function useRowLabels(
  row: LeaderboardPage['ownRow'],
  metric: LeaderboardMetric,
) {
  const { t } = useTranslation('leaderboards');
  const driverLabels = useDriverLabels(row);
  const score = formatScore(
    useFormatters(),
    DIMENSION_BY_METRIC[metric],
    row.value,
  );
  // Only trophies count without a drive in the period.
  const rankText =
    row.rank === null && row.value > 0
      ? t('driveToRank')
      : formatRank(row.rank);
  return {
    ...driverLabels,
    rankText,
    score,
    accessibilityLabel: [
      rankText,
      driverLabels.name,
      driverLabels.carName,
      score.text,
    ]
      .filter(Boolean)
      .join(', '),
  };
}
