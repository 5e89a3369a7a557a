import type { Queryable } from '../../database/createDatabase';
import { getEntry } from '../../database/historyQueries';
import {
  findRecord,
  getDriveTotals,
  listVisitedTowns,
} from '../../database/statisticsRepository';
import { listPeriodTotals } from '../../database/totalsRepository';
import {
  clampDay,
  listLatestMonths,
} from '../../domain/periods/calendarPeriods';
import { buildChartBars, selectBarUnit } from '../../domain/periods/chartBars';
import type { DayRange } from '../../shared/types/history';
import {
  RECORD_FIELDS,
  type ComparisonRange,
  type DistancesByDay,
  type DriveRecord,
  type Period,
  type PeriodStatistics,
} from '../../shared/types/periodStatistics';

/** Keys the distance of each day or month by its first day. */
async function readDistances(
  database: Queryable,
  unit: 'day' | 'month',
  range: DayRange,
): Promise<DistancesByDay> {
  const totals = await listPeriodTotals(database, unit, range);
  return new Map(
    totals.map(({ period, distanceM }) => [
      unit === 'day' ? period : `${period}-01`,
      distanceM,
    ]),
  );
}

async function readRecords(
  database: Queryable,
  period: Period,
): Promise<DriveRecord[]> {
  const records: DriveRecord[] = [];
  for (const field of RECORD_FIELDS) {
    const record = await findRecord(database, period, field);
    const drive = record && (await getEntry(database, record.driveId));
    if (drive) {
      records.push({ field, value: record.value, drive });
    }
  }
  return records;
}

export async function readPeriodStatistics(
  database: Queryable,
  period: Period,
  comparisonRange: ComparisonRange | null,
): Promise<PeriodStatistics> {
  const barUnit = selectBarUnit(period);
  const distanceUnit =
    barUnit === 'day' || barUnit === 'week' ? 'day' : 'month';
  const calendarRange = {
    ...period,
    firstDay: clampDay(listLatestMonths(period)[0]!.firstDay, period),
  };
  return {
    period,
    distancesByDay: await readDistances(database, 'day', calendarRange),
    bars: buildChartBars(
      period,
      barUnit,
      await readDistances(database, distanceUnit, period),
    ),
    totals: await getDriveTotals(database, period),
    records: await readRecords(database, period),
    towns: await listVisitedTowns(database, period),
    comparison: comparisonRange && {
      range: comparisonRange,
      totals: await getDriveTotals(
        database,
        comparisonRange,
        comparisonRange.maxLocalStartMs,
      ),
    },
  };
}
