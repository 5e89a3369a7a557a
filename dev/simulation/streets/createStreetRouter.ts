import type { Node, NodeId } from 'ngraph.graph';
import { aStar } from 'ngraph.path';
import { computeDistanceM, type Coordinate } from '../../../common/geo';
import {
  buildStreetGraph,
  type RoadCollection,
  type RoutePoint,
  type StreetGraph,
} from './buildStreetGraph';

/** Overestimating the remaining cost visits far fewer nodes and lengthens routes only slightly. */
const HEURISTIC_COST_PER_METER = 1.3;

export interface StreetRouter {
  /** Returns a legal route through the junctions that are nearest to `waypoints`. */
  findRoute(...waypoints: readonly Coordinate[]): RoutePoint[];
}

function findReachableIds(
  graph: StreetGraph,
  startId: NodeId,
  direction: 'toId' | 'fromId',
): Set<NodeId> {
  const reachableIds = new Set([startId]);
  for (const nodeId of reachableIds) {
    graph.getLinks(nodeId)?.forEach(link => reachableIds.add(link[direction]));
  }
  return reachableIds;
}

/** Returns the strongly connected component of the junction with the most links. */
function findConnectedNodes(graph: StreetGraph): Node<Coordinate>[] {
  const nodes: Node<Coordinate>[] = [];
  graph.forEachNode(node => {
    nodes.push(node);
  });
  const hub = nodes.reduce((best, node) =>
    (node.links?.size ?? 0) > (best.links?.size ?? 0) ? node : best,
  );
  const downstreamIds = findReachableIds(graph, hub.id, 'toId');
  const upstreamIds = findReachableIds(graph, hub.id, 'fromId');
  return nodes.filter(
    node => downstreamIds.has(node.id) && upstreamIds.has(node.id),
  );
}

function findNearestNodeId(
  nodes: readonly Node<Coordinate>[],
  target: Coordinate,
): NodeId {
  const distancesM = nodes.map(node => computeDistanceM(node.data, target));
  const minDistanceM = distancesM.reduce((a, b) => Math.min(a, b));
  return nodes[distancesM.indexOf(minDistanceM)]!.id;
}

export function createStreetRouter(roads: RoadCollection): StreetRouter {
  const graph = buildStreetGraph(roads);
  const connectedNodes = findConnectedNodes(graph);
  const pathFinder = aStar(graph, {
    oriented: true,
    distance: (_from, _to, link) => link.data.cost,
    heuristic: (from, to) =>
      HEURISTIC_COST_PER_METER * computeDistanceM(from.data, to.data),
  });
  const findLinks = (fromId: NodeId, toId: NodeId) => {
    const nodes = pathFinder.find(fromId, toId).reverse();
    return nodes
      .slice(1)
      .map((node, index) => graph.getLink(nodes[index]!.id, node.id)!);
  };
  return {
    findRoute(...waypoints) {
      const waypointIds = waypoints.map(waypoint =>
        findNearestNodeId(connectedNodes, waypoint),
      );
      const links = waypointIds
        .slice(1)
        .flatMap((toId, index) => findLinks(waypointIds[index]!, toId));
      if (links.length === 0) {
        throw new Error(
          `waypoints ${JSON.stringify(waypoints)} match fewer than 2 distinct junctions`,
        );
      }
      return links.flatMap((link, index) =>
        link.data.points.slice(index === 0 ? 0 : 1),
      );
    },
  };
}
