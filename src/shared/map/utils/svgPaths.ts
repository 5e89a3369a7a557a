import type { Position } from 'geojson';
import type { Projection } from '../../../domain/geometry/camera';
import type { Point } from '../../../domain/geometry/mercator';
import type { LayerValue, MapFeature, MapLayer } from '../../types/map';

export interface ProjectedFeature {
  feature: MapFeature;
  points: Point[];
  /** SVG path data. That of a Point feature only moves to it. */
  path: string;
}

export interface PathBatch {
  color: string;
  opacity: number;
  path: string;
}

/** Rounds to 2 decimals, which keeps the error of a run of relative commands below a pixel. */
export function formatPoint(x: number, y: number): string {
  return `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;
}

export function getPositions({ geometry }: MapFeature): Position[] {
  switch (geometry.type) {
    case 'Point':
      return [geometry.coordinates];
    case 'LineString':
      return geometry.coordinates;
    case 'Polygon':
      return geometry.coordinates[0]!.slice(0, -1);
  }
}

export function projectFeature(
  feature: MapFeature,
  projection: Projection,
): ProjectedFeature {
  const points = projection.projectPositions(getPositions(feature));
  const vertices = points.map(point => formatPoint(point.x, point.y));
  const closeCommand = feature.geometry.type === 'Polygon' ? 'Z' : '';
  return { feature, points, path: `M${vertices.join('L')}${closeCommand}` };
}

/** Returns the SVG path data of line and polygon features. */
export function buildSvgPath(
  features: readonly MapFeature[],
  projection: Projection,
): string {
  return features
    .map(feature => projectFeature(feature, projection).path)
    .join('');
}

export function computePathLength(points: readonly Point[]): number {
  let length = 0;
  for (let index = 1; index < points.length; index++) {
    const from = points[index - 1]!;
    const to = points[index]!;
    length += Math.hypot(to.x - from.x, to.y - from.y);
  }
  return length;
}

function resolveValue<Value extends string | number>(
  value: LayerValue<Value>,
  feature: MapFeature,
): Value {
  return typeof value === 'object'
    ? feature.properties?.[value.property]
    : value;
}

/** Returns relative path commands that draw a circle around the current point. */
function buildCircleCommands(radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `m${-radius} 0${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

/** Merges features of equal colour and opacity, because each SVG element is a native view. */
export function batchFeatures(
  features: readonly ProjectedFeature[],
  layer: MapLayer,
): PathBatch[] {
  // An SVG stroke is centred on the outline, whereas a layer's stroke lies outside `radius`.
  const suffix =
    layer.type === 'circle'
      ? buildCircleCommands(layer.radius + (layer.stroke?.width ?? 0) / 2)
      : '';
  const batches = new Map<string, PathBatch>();
  for (const { feature, path } of features) {
    const color = resolveValue(layer.color, feature);
    const opacity = resolveValue(layer.opacity ?? 1, feature);
    const batch = batches.get(color + opacity) ?? { color, opacity, path: '' };
    batch.path += path + suffix;
    batches.set(color + opacity, batch);
  }
  return [...batches.values()];
}
