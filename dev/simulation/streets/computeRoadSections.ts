import simplify from 'simplify-js';
import {
  METERS_PER_LATITUDE_DEGREE,
  RADIANS_PER_DEGREE,
  wrapDegrees,
} from '../../../common/geo';
import type { RoutePoint } from './buildStreetGraph';

/** Removes the small kinks of mapped streets, which a driver does not follow. */
const SIMPLIFICATION_TOLERANCE_M = 4;
/** The largest distance between a corner and the arc that replaces it. */
const MAX_CORNER_OFFSET_M = 4;
const MAX_LATERAL_ACCELERATION_MPS2 = 2.2;
/** A driver takes a smaller bend gently, so that two of them do not resemble a lane change. */
const MIN_CORNER_ANGLE_RAD = 30 * RADIANS_PER_DEGREE;
const MAX_BEND_ACCELERATION_MPS2 = 0.8;
const MAX_HEADING_RATE_RAD_S = 0.6;

/** A straight line or a circular arc. */
export interface RoadSection {
  lengthM: number;
  /** Positive to the right. */
  curvatureRadPerM: number;
  maxSpeedMps: number;
  isMainRoad: boolean;
}

interface Line {
  lengthM: number;
  headingRad: number;
  end: RoutePoint;
}

function simplifyRoute(route: readonly RoutePoint[]): Line[] {
  const origin = route[0]!;
  const metersPerLongitudeDegree =
    METERS_PER_LATITUDE_DEGREE * Math.cos(origin.latitude * RADIANS_PER_DEGREE);
  const vertices = route.map(({ latitude, longitude }) => ({
    x: (longitude - origin.longitude) * metersPerLongitudeDegree,
    y: (latitude - origin.latitude) * METERS_PER_LATITUDE_DEGREE,
  }));
  const keptVertices = simplify(vertices, SIMPLIFICATION_TOLERANCE_M);
  return keptVertices.slice(1).map((to, index) => {
    const from = keptVertices[index]!;
    return {
      lengthM: Math.hypot(to.x - from.x, to.y - from.y),
      headingRad: Math.atan2(to.x - from.x, to.y - from.y),
      end: route[vertices.indexOf(to)]!,
    };
  });
}

/** Returns the arc that is tangent to both lines, and the length that it replaces on each. */
function computeCornerArc(
  from: Line,
  to: Line,
): { arc: RoadSection; tangentM: number } {
  const angleRad =
    wrapDegrees((to.headingRad - from.headingRad) / RADIANS_PER_DEGREE) *
    RADIANS_PER_DEGREE;
  const magnitudeRad = Math.abs(angleRad);
  const tangentM = Math.min(
    from.lengthM / 2,
    to.lengthM / 2,
    MAX_CORNER_OFFSET_M / Math.tan(magnitudeRad / 4),
  );
  const radiusM = tangentM / Math.tan(magnitudeRad / 2);
  const lateralMps2 =
    magnitudeRad < MIN_CORNER_ANGLE_RAD
      ? MAX_BEND_ACCELERATION_MPS2
      : MAX_LATERAL_ACCELERATION_MPS2;
  return {
    tangentM,
    arc: {
      lengthM: radiusM * magnitudeRad,
      curvatureRadPerM: Math.sign(angleRad) / radiusM,
      maxSpeedMps: Math.min(
        to.end.speedLimitMps,
        Math.sqrt(lateralMps2 * radiusM),
        MAX_HEADING_RATE_RAD_S * radiusM,
      ),
      isMainRoad: to.end.isMainRoad,
    },
  };
}

/** Converts `route` to straights and arcs with a continuous heading. */
export function computeRoadSections(route: readonly RoutePoint[]): {
  sections: RoadSection[];
  startHeadingRad: number;
} {
  const lines = simplifyRoute(route);
  const corners = lines
    .slice(1)
    .map((line, index) => computeCornerArc(lines[index]!, line));
  const sections = lines.flatMap((line, index) => {
    const corner = corners[index];
    const straight: RoadSection = {
      lengthM:
        line.lengthM -
        (corners[index - 1]?.tangentM ?? 0) -
        (corner?.tangentM ?? 0),
      curvatureRadPerM: 0,
      maxSpeedMps: line.end.speedLimitMps,
      isMainRoad: line.end.isMainRoad,
    };
    return corner ? [straight, corner.arc] : [straight];
  });
  return {
    sections: sections.filter(section => section.lengthM > 0),
    startHeadingRad: lines[0]!.headingRad,
  };
}
