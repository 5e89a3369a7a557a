import type { HeadToHeadStatistics } from '../../../../common/api';
import {
  getLeadingSide,
  type ComparisonSide,
  type ComparisonValues,
} from '../../../shared/game/comparison';
import {
  formatScore,
  type ScoreDimension,
  type ScoreFormatters,
} from '../../../shared/game/scores';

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

/** Two values that `formatters` displays alike are a tie, and are returned as equal. */
export function compareStatistics(
  own: HeadToHeadStatistics,
  rival: HeadToHeadStatistics,
  formatters: ScoreFormatters,
): StatisticComparison[] {
  return STATISTICS.map(({ name, dimension }) => {
    const formatValue = (value: number) =>
      formatScore(formatters, dimension, value).text;
    const isTie = formatValue(own[name]) === formatValue(rival[name]);
    return {
      name,
      dimension,
      values: { own: own[name], rival: isTie ? own[name] : rival[name] },
    };
  });
}

/** Counts the statistics that each side leads. A tie counts for neither. */
export function computeScore(
  comparisons: StatisticComparison[],
): ComparisonValues {
  const countLeads = (side: ComparisonSide) =>
    comparisons.filter(({ values }) => getLeadingSide(values) === side).length;
  return { own: countLeads('own'), rival: countLeads('rival') };
}
