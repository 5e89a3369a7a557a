import type { FeatureCollection, LineString, Position } from 'geojson';
import createGraph, { type Graph } from 'ngraph.graph';
import { computeDistanceM, type Coordinate } from '../../../common/geo';
import { convertKmhToMps } from '../../../common/units';

const DEFAULT_SPEED_LIMIT_KMH = 45;
const COORDINATE_SCALE = 1e5;
/** The routing cost per metre of each OpenStreetMap highway class. Drivers prefer larger roads. */
const MAIN_ROAD_COSTS: Record<string, number> = {
  trunk: 1,
  primary: 1,
  secondary: 1.5,
  tertiary: 1.9,
};
const MINOR_ROAD_COST = 3.5;

export type RoadCollection = FeatureCollection<
  LineString,
  { class: string; maxspeed?: number; oneway?: boolean }
>;

/** The road properties describe the line that arrives at this point. */
export interface RoutePoint extends Coordinate {
  speedLimitMps: number;
  isMainRoad: boolean;
}

interface StreetLink {
  cost: number;
  /** Includes both junctions. */
  points: RoutePoint[];
}

export type StreetGraph = Graph<Coordinate, StreetLink>;

function computeNodeId([longitude = 0, latitude = 0]: Position): number {
  return (
    Math.round(latitude * COORDINATE_SCALE) * 360 * COORDINATE_SCALE +
    Math.round(longitude * COORDINATE_SCALE)
  );
}

/** Builds a directed graph whose nodes are the junctions and dead ends of `roads`. */
export function buildStreetGraph(roads: RoadCollection): StreetGraph {
  const streets = roads.features.filter(
    road => road.properties.class !== 'service',
  );
  const useCounts = new Map<number, number>();
  for (const nodeId of streets.flatMap(street =>
    street.geometry.coordinates.map(computeNodeId),
  )) {
    useCounts.set(nodeId, (useCounts.get(nodeId) ?? 0) + 1);
  }

  const graph: StreetGraph = createGraph();
  for (const { geometry, properties } of streets) {
    const mainRoadCost = MAIN_ROAD_COSTS[properties.class];
    const nodeIds = geometry.coordinates.map(computeNodeId);
    const points = geometry.coordinates.map(
      ([longitude = 0, latitude = 0]) => ({
        latitude,
        longitude,
        speedLimitMps: convertKmhToMps(
          properties.maxspeed ?? DEFAULT_SPEED_LIMIT_KMH,
        ),
        isMainRoad: mainRoadCost !== undefined,
      }),
    );
    let startIndex = 0;
    let cost = 0;
    for (let index = 1; index < points.length; index++) {
      cost +=
        computeDistanceM(points[index - 1]!, points[index]!) *
        (mainRoadCost ?? MINOR_ROAD_COST);
      if (index === points.length - 1 || useCounts.get(nodeIds[index]!)! > 1) {
        const from = graph.addNode(nodeIds[startIndex]!, points[startIndex]);
        const to = graph.addNode(nodeIds[index]!, points[index]);
        const linkPoints = points.slice(startIndex, index + 1);
        graph.addLink(from.id, to.id, { cost, points: linkPoints });
        if (!properties.oneway) {
          graph.addLink(to.id, from.id, {
            cost,
            points: linkPoints.toReversed(),
          });
        }
        startIndex = index;
        cost = 0;
      }
    }
  }
  return graph;
}
