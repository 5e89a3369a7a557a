import type { HeadToHeadStatistics } from '../../../../common/api';
import {
  getLeadingSide,
  type ComparisonSide,
  type ComparisonValues,
} from '../../../shared/game/comparison';
import type { ScoreDimension } from '../../../shared/game/scores';

interface StatisticDefinition {
  name: keyof HeadToHeadStatistics;
  dimension: ScoreDimension;
}

export interface StatisticComparison extends StatisticDefinition {
  values: ComparisonValues;
}

export const STATISTICS: StatisticDefinition[] = [
  { name: 'distanceM', dimension: 'distance' },
  { name: 'driveCount', dimension: 'count' },
  { name: 'activeDayCount', dimension: 'count' },
  { name: 'areaM2', dimension: 'area' },
  { name: 'claimedCellCount', dimension: 'count' },
  { name: 'longestRideM', dimension: 'distance' },
  { name: 'trophyCount', dimension: 'count' },
];

export function compareStatistics(
  own: HeadToHeadStatistics,
  rival: HeadToHeadStatistics,
): StatisticComparison[] {
  return STATISTICS.map(statistic => ({
    ...statistic,
    values: { own: own[statistic.name], rival: rival[statistic.name] },
  }));
}

/** Counts the statistics that each side leads. A tie counts for neither. */
export function computeScore(
  own: HeadToHeadStatistics,
  rival: HeadToHeadStatistics,
): ComparisonValues {
  const leadingSides = compareStatistics(own, rival).map(({ values }) =>
    getLeadingSide(values),
  );
  const countLeads = (side: ComparisonSide) =>
    leadingSides.filter(leadingSide => leadingSide === side).length;
  return { own: countLeads('own'), rival: countLeads('rival') };
}
