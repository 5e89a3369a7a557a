// Recording a year of drives would take minutes, so each route is simulated once and then copied.
import { v4 as createUuid } from 'uuid';
import type { Coordinate } from '../../common/geo';
import { DAY_MS, MINUTE_MS } from '../../common/units';
import type { Database } from '../../src/database/createDatabase';
import { insertCompletedDrive } from '../../src/database/driveCompletion';
import { combineDrives, renameTrip } from '../../src/database/tripRepository';
import type { Drive, DriveResult } from '../../src/shared/types/drive';
import { memoize } from '../../src/shared/utils/memoize';
import { computeSimulatedResult } from '../simulation/computeSimulatedResult';
import { MONTEVIDEO_ENDPOINTS } from '../simulation/montevideoRoutes';
import { planSierraTrip } from '../simulation/planSierraTrip';
import { simulateDrive } from '../simulation/simulateDrive';
import type { RoutePoint } from '../simulation/streets/buildStreetGraph';
import type { StreetRouter } from '../simulation/streets/createStreetRouter';
import type { SampleDay, SampleDrive } from './sampleDays';
import { HOME, MARKET, WORK } from './samplePlaces';

export interface SampleContext {
  database: Database;
  router: StreetRouter;
  utcOffsetMinutes: number;
}

/** Keeps the database small enough for the preview to download and save at once. */
const FIXES_PER_STORED_POINT = 5;
const COMMUTE_PROBABILITY = 0.4;
const { airport, carrasco, cerro, prado, sayago } = MONTEVIDEO_ENDPOINTS;
const OUTING_DESTINATIONS = [
  prado,
  carrasco,
  MARKET,
  airport,
  prado,
  cerro,
  carrasco,
  sayago,
];
const SATURDAY = 6;
const SUNDAY = 0;
/** Counted from the end of the earlier days. */
const ROAD_TRIP_SATURDAY_INDEX = -9;

function getWeekday({ dayNumber }: SampleDay): number {
  return new Date(dayNumber * DAY_MS).getUTCDay();
}

function planRoutineDay(day: SampleDay): SampleDrive[] {
  const { dayNumber, random, sampleStartMs } = day;
  if (getWeekday(day) === SATURDAY) {
    const destination =
      OUTING_DESTINATIONS[dayNumber % OUTING_DESTINATIONS.length]!;
    return [
      { startMs: sampleStartMs(10, 13), waypoints: [HOME, destination] },
      { startMs: sampleStartMs(15, 22), waypoints: [destination, HOME] },
    ];
  }
  return getWeekday(day) !== SUNDAY && random.sampleBoolean(COMMUTE_PROBABILITY)
    ? [
        { startMs: sampleStartMs(7.5, 9), waypoints: [HOME, WORK] },
        { startMs: sampleStartMs(17, 19.5), waypoints: [WORK, HOME] },
      ]
    : [];
}

/** Returns the result of a drive along `routePoints` that starts at time 0. */
async function simulateResult(routePoints: RoutePoint[]): Promise<DriveResult> {
  const { summary, route } = await computeSimulatedResult(
    simulateDrive({
      route: routePoints,
      seed: routePoints.length,
      startMs: 0,
      parkingDurationS: 0,
    }),
  );
  const lastIndex = route.trackPoints.length - 1;
  const trackPoints = route.trackPoints.filter(
    (_, index) => index % FIXES_PER_STORED_POINT === 0 || index === lastIndex,
  );
  return { summary, route: { ...route, trackPoints } };
}

function storeResultCopy(
  { database, utcOffsetMinutes }: SampleContext,
  { summary, route }: DriveResult,
  startedAtMs: number,
): Promise<Drive> {
  const shiftTime = <Item extends { timestampMs: number }>(item: Item) => ({
    ...item,
    timestampMs: item.timestampMs + startedAtMs,
  });
  const trackPoints = route.trackPoints.map(shiftTime);
  const events = route.events.map(shiftTime);
  return insertCompletedDrive(
    database,
    {
      id: createUuid(),
      startMode: 'auto',
      endReason: 'parked',
      startedAtMs,
      endedAtMs: trackPoints.at(-1)!.timestampMs,
      utcOffsetMinutes,
    },
    { summary, route: { ...route, trackPoints, events } },
  );
}

async function storeRoadTrip(
  context: SampleContext,
  day: SampleDay,
): Promise<void> {
  const { database, router } = context;
  const driveIds: string[] = [];
  let startMs = day.sampleStartMs(8.5, 9.5);
  for (const { route, breakMinutes } of planSierraTrip(router, HOME)) {
    const drive = await storeResultCopy(
      context,
      await simulateResult(route),
      startMs,
    );
    driveIds.push(drive.id);
    startMs = drive.endedAtMs + breakMinutes * MINUTE_MS;
  }
  const tripId = await combineDrives(database, driveIds);
  await renameTrip(database, tripId, 'Sierras and the coast');
}

/** Stores commutes, Saturday outings and one weekend's road trip on `days`. */
export async function storeEarlierDrives(
  context: SampleContext,
  days: SampleDay[],
): Promise<void> {
  const getRoutineResult = memoize((waypoints: Coordinate[]) =>
    simulateResult(context.router.findRoute(...waypoints)),
  );
  const roadTripDay = days
    .filter(day => getWeekday(day) === SATURDAY)
    .at(ROAD_TRIP_SATURDAY_INDEX);
  for (const day of days) {
    if (day === roadTripDay) {
      await storeRoadTrip(context, day);
      continue;
    }
    for (const { startMs, waypoints } of planRoutineDay(day)) {
      await storeResultCopy(
        context,
        await getRoutineResult(waypoints),
        startMs,
      );
    }
  }
}
