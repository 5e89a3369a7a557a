import { offsetCoordinate, type Coordinate } from '../../common/geo';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../common/units';
import {
  MONTEVIDEO_ENDPOINTS,
  MONTEVIDEO_ROUTES,
} from '../simulation/montevideoRoutes';
import { createRandom } from '../simulation/random';

export interface SampleTrip {
  name: string | null;
  startMs: number;
  waypoints: Coordinate[];
}

const HISTORY_DAY_COUNT = 42;
const [COASTAL_ROUTE, ...OTHER_ROUTES] = MONTEVIDEO_ROUTES;
/** Scatters the destinations, so that recent drives still add cells. */
const MAX_DESTINATION_OFFSET_M = 2500;
const HOME = MONTEVIDEO_ENDPOINTS.pocitos;
const DESTINATIONS = Object.values(MONTEVIDEO_ENDPOINTS).filter(
  endpoint => endpoint !== HOME,
);

/** The result depends only on the date, so each start of the server plans the same history. */
function planDay(dayNumber: number, utcOffsetMinutes: number): SampleTrip[] {
  const random = createRandom(dayNumber);
  const midnightMs = dayNumber * DAY_MS - utcOffsetMinutes * MINUTE_MS;
  function sampleStartMs(earliestHour: number, latestHour: number) {
    const offsetMs = random.sampleUniform(earliestHour, latestHour) * HOUR_MS;
    return midnightMs + offsetMs - (offsetMs % SECOND_MS);
  }

  if (dayNumber % 6 === 0) {
    return [];
  }
  if (dayNumber % 3 === 2) {
    const route =
      OTHER_ROUTES[Math.floor(dayNumber / 3) % OTHER_ROUTES.length]!;
    return [{ ...route, startMs: sampleStartMs(10, 17) }];
  }
  const destination = random.sampleBoolean(0.3)
    ? MONTEVIDEO_ENDPOINTS.ciudadVieja
    : offsetCoordinate(
        DESTINATIONS[dayNumber % DESTINATIONS.length]!,
        random.sampleUniform(
          -MAX_DESTINATION_OFFSET_M,
          MAX_DESTINATION_OFFSET_M,
        ),
        random.sampleUniform(0, MAX_DESTINATION_OFFSET_M),
      );
  return [
    {
      name: null,
      startMs: sampleStartMs(7.5, 9),
      waypoints: [HOME, destination],
    },
    {
      name: null,
      startMs: sampleStartMs(17, 19.5),
      waypoints: [destination, HOME],
    },
  ];
}

/** Returns six weeks of trips that end before `nowMs`, oldest first. The last follows the coast. */
export function planSampleTrips(
  nowMs: number,
  utcOffsetMinutes: number,
): SampleTrip[] {
  const todayNumber = Math.floor(
    (nowMs + utcOffsetMinutes * MINUTE_MS) / DAY_MS,
  );
  const lastStartMs = nowMs - (nowMs % MINUTE_MS) - HOUR_MS;
  const trips = Array.from({ length: HISTORY_DAY_COUNT }, (_, index) =>
    planDay(todayNumber - HISTORY_DAY_COUNT + 1 + index, utcOffsetMinutes),
  )
    .flat()
    .filter(trip => trip.startMs < lastStartMs - HOUR_MS);
  return [...trips, { ...COASTAL_ROUTE, startMs: lastStartMs }];
}
