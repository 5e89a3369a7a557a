// The base map has streets only in Montevideo, so the highways are invented curves between towns.
import {
  computeDistanceM,
  interpolateCoordinate,
  offsetCoordinate,
  type Coordinate,
} from '../../common/geo';
import { convertKmhToMps } from '../../common/units';
import { MONTEVIDEO_ENDPOINTS } from './montevideoRoutes';
import type { RoutePoint } from './streets/buildStreetGraph';
import type { StreetRouter } from './streets/createStreetRouter';

type Waypoint = [latitude: number, longitude: number];

interface TripLeg {
  route: RoutePoint[];
  /** The time until the next leg starts. */
  breakMinutes: number;
}

const HIGHWAY = { speedLimitMps: convertKmhToMps(100), isMainRoad: true };
const VERTEX_SPACING_M = 120;

const PANDO: Waypoint = [-34.726, -55.955];
const MINAS: Waypoint = [-34.386, -55.234];
const ROCHA: Waypoint = [-34.483, -54.345];
const SAN_CARLOS: Waypoint = [-34.791, -54.918];
const PUNTA_DEL_ESTE: Waypoint = [-34.955, -54.937];
const PIRIAPOLIS: Waypoint = [-34.855, -55.272];

/** Returns a winding road that excludes `from` and ends at `to`. */
function buildRoad(from: Coordinate, to: Coordinate): Coordinate[] {
  const lengthM = computeDistanceM(from, to);
  const vertexCount = Math.ceil(lengthM / VERTEX_SPACING_M);
  return Array.from({ length: vertexCount }, (_, index) => {
    const fraction = (index + 1) / vertexCount;
    const distanceM = fraction * lengthM;
    const amplitudeM =
      Math.min(1000, lengthM / 25) * Math.sin(Math.PI * fraction);
    return offsetCoordinate(
      interpolateCoordinate(from, to, fraction),
      amplitudeM * Math.sin(distanceM / 4300),
      amplitudeM * (Math.sin(distanceM / 3100) + Math.sin(distanceM / 900) / 5),
    );
  });
}

function buildHighway(...waypoints: Waypoint[]): RoutePoint[] {
  const points = waypoints.map(([latitude, longitude]) => ({
    latitude,
    longitude,
  }));
  return points
    .flatMap((point, index) =>
      index === 0 ? point : buildRoad(points[index - 1]!, point),
    )
    .map(point => ({ ...point, ...HIGHWAY }));
}

/** Returns a two-day round trip from `home`, over the hills of Minas and back along the coast. */
export function planSierraTrip(
  router: StreetRouter,
  home: Coordinate,
): TripLeg[] {
  const departure = router.findRoute(home, MONTEVIDEO_ENDPOINTS.airport);
  const arrival = router.findRoute(MONTEVIDEO_ENDPOINTS.airport, home);
  const cityLimit: Waypoint = [arrival[0]!.latitude, arrival[0]!.longitude];
  return [
    {
      route: [
        ...departure,
        ...buildHighway(cityLimit, [-34.752, -56.003], PANDO).slice(1),
      ],
      breakMinutes: 12,
    },
    {
      route: buildHighway(PANDO, [-34.69, -55.7], [-34.6, -55.47], MINAS),
      breakMinutes: 190,
    },
    {
      route: buildHighway(MINAS, [-34.29, -55.03], [-34.21, -54.76], ROCHA),
      breakMinutes: 1130,
    },
    {
      route: buildHighway(
        ROCHA,
        [-34.67, -54.6],
        SAN_CARLOS,
        [-34.9, -54.94],
        PUNTA_DEL_ESTE,
      ),
      breakMinutes: 215,
    },
    {
      route: buildHighway(
        PUNTA_DEL_ESTE,
        [-34.89, -54.99],
        [-34.84, -55.13],
        PIRIAPOLIS,
      ),
      breakMinutes: 25,
    },
    {
      route: [
        ...buildHighway(
          PIRIAPOLIS,
          [-34.77, -55.39],
          [-34.75, -55.76],
          cityLimit,
        ),
        ...arrival.slice(1),
      ],
      breakMinutes: 0,
    },
  ];
}
