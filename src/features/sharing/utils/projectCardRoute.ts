import { computeBounds } from '../../../../common/geo';
import {
  createProjection,
  resolveCamera,
  type Projection,
} from '../../../domain/geometry/camera';
import { computeMetersPerPoint } from '../../../domain/geometry/mercator';
import {
  buildSvgPath,
  projectFeature,
} from '../../../shared/map/utils/svgPaths';
import type { MapInsets } from '../../../shared/types/map';
import type { CardRoute } from './buildCardRoute';
import { buildLatticeLayers } from './buildLatticeLayers';
import { buildRoundedPath } from './buildRoundedPath';
import { getHaloStyle } from './cardCells';
import { CARD_SIZE, type CardVariant } from './cardLayout';
import { sampleLines } from './sampleLines';
import { layOutRouteLabels } from './townLabels';

/** About 0.25 m per pixel, at which the visible third of a 600 m drive fills the card. */
const MAX_ZOOM = 18;
const FIT_PADDING_PX = 24;
const CORNER_SIZE_M = 20;
const SAMPLE_STEP_PX = 10;

const NEW_CELL_STYLE = { fillOpacity: 0.44, strokeOpacity: 0.85 };
const REPEATED_CELL_STYLE = { fillOpacity: 0.27, strokeOpacity: 0.65 };

/** Returns `Path` props in drawing order. */
function buildCellLayers(
  { haloRings, repeatedCells, newCells }: CardRoute,
  projection: Projection,
) {
  const haloLayers = haloRings.map((features, index) => ({
    features,
    ...getHaloStyle(index),
  }));
  return [
    ...haloLayers,
    { features: repeatedCells, ...REPEATED_CELL_STYLE },
    { features: newCells, ...NEW_CELL_STYLE },
  ]
    .filter(layer => layer.features.length > 0)
    .map(({ features, ...style }) => ({
      d: buildSvgPath(features, projection),
      ...style,
    }));
}

/**
 * Fits `route` inside `insetsPx` and returns its SVG path data, or null if nothing is visible. A
 * card without cells has the decorative lattice instead.
 */
export function projectCardRoute(
  route: CardRoute,
  variant: CardVariant,
  insetsPx: MapInsets,
) {
  const hasCells = variant === 'detailed' && route.cellVertices.length > 0;
  const bounds = computeBounds(
    route.lineVertices.concat(hasCells ? route.cellVertices : []),
  );
  if (!bounds) {
    return null;
  }
  const size = { width: CARD_SIZE.widthPx, height: CARD_SIZE.heightPx };
  const camera = resolveCamera(
    { bounds, padding: FIT_PADDING_PX, maxZoom: MAX_ZOOM },
    size,
    insetsPx,
  );
  const projection = createProjection(camera, size);
  const cornerSizePx =
    CORNER_SIZE_M / computeMetersPerPoint(camera.center.latitude, camera.zoom);
  const lines = route.lines.map(
    line => projectFeature(line, projection).points,
  );
  const gaps = route.gaps.map(gap => projectFeature(gap, projection).points);
  const routePoints = sampleLines([...lines, ...gaps], SAMPLE_STEP_PX);
  const bottomLeft = projection.project({
    latitude: bounds.south,
    longitude: bounds.west,
  });
  const topRight = projection.project({
    latitude: bounds.north,
    longitude: bounds.east,
  });

  return {
    linePath: lines.map(line => buildRoundedPath(line, cornerSizePx)).join(''),
    gapPath: buildSvgPath(route.gaps, projection),
    cellLayers: hasCells ? buildCellLayers(route, projection) : [],
    latticeLayers: hasCells ? [] : buildLatticeLayers(routePoints, insetsPx),
    labels: layOutRouteLabels(route.towns, routePoints, projection, insetsPx),
    gradientAxis: {
      x1: bottomLeft.x,
      y1: bottomLeft.y,
      x2: topRight.x,
      y2: topRight.y,
    },
  };
}
