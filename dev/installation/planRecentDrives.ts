import { offsetCoordinate } from '../../common/geo';
import { HOUR_MS, MINUTE_MS } from '../../common/units';
import {
  MONTEVIDEO_ENDPOINTS,
  MONTEVIDEO_ROUTES,
} from '../simulation/montevideoRoutes';
import type { SampleDay, SampleDrive } from './sampleDays';
import { HOME, MARKET, WORK } from './samplePlaces';

const [COASTAL_ROUTE, ...OTHER_ROUTES] = MONTEVIDEO_ROUTES;
/** Scatters the destinations, so that recent drives still add cells. */
const MAX_DESTINATION_OFFSET_M = 2500;
const DESTINATIONS = Object.values(MONTEVIDEO_ENDPOINTS).filter(
  endpoint => endpoint !== HOME,
);

/** The break at the market is short enough for a trip suggestion. */
function planErrandDay({ sampleStartMs }: SampleDay): SampleDrive[] {
  const departureMs = sampleStartMs(17, 18.5);
  return [
    { startMs: sampleStartMs(7.5, 9), waypoints: [HOME, WORK] },
    { startMs: departureMs, waypoints: [WORK, MARKET] },
    { startMs: departureMs + 35 * MINUTE_MS, waypoints: [MARKET, HOME] },
  ];
}

function planDay(day: SampleDay): SampleDrive[] {
  const { dayNumber, random, sampleStartMs } = day;
  if (dayNumber % 6 === 0) {
    return [];
  }
  if (dayNumber % 12 === 3) {
    return planErrandDay(day);
  }
  if (dayNumber % 3 === 2) {
    const route =
      OTHER_ROUTES[Math.floor(dayNumber / 3) % OTHER_ROUTES.length]!;
    return [{ ...route, startMs: sampleStartMs(10, 17) }];
  }
  const destination = random.sampleBoolean(0.3)
    ? WORK
    : offsetCoordinate(
        DESTINATIONS[dayNumber % DESTINATIONS.length]!,
        random.sampleUniform(
          -MAX_DESTINATION_OFFSET_M,
          MAX_DESTINATION_OFFSET_M,
        ),
        random.sampleUniform(0, MAX_DESTINATION_OFFSET_M),
      );
  return [
    { startMs: sampleStartMs(7.5, 9), waypoints: [HOME, destination] },
    { startMs: sampleStartMs(17, 19.5), waypoints: [destination, HOME] },
  ];
}

/** Returns the drives of `days` that end before `nowMs`, oldest first. The last follows the coast. */
export function planRecentDrives(
  days: SampleDay[],
  nowMs: number,
): SampleDrive[] {
  const lastStartMs = nowMs - (nowMs % MINUTE_MS) - HOUR_MS;
  const drives = days
    .flatMap(planDay)
    .filter(drive => drive.startMs < lastStartMs - HOUR_MS);
  return [...drives, { ...COASTAL_ROUTE, startMs: lastStartMs }];
}
