import { computeBounds } from '../../../../common/geo';
import type { MapInsets } from '../../../shared/types/map';
import { createProjection, resolveCamera } from '../../maps/utils/camera';
import { buildSvgPath } from '../../maps/utils/svgPaths';
import type { CardRoute } from './buildCardRoute';
import { CARD_SIZE, type CardVariant } from './cardLayout';

/** About 0.35 m per pixel: the visible third of a 600 m drive spans half of the card. */
const MAX_ZOOM = 17.5;
const FIT_PADDING_PX = 24;

const NEW_CELL_STYLE = { fillOpacity: 0.5, strokeOpacity: 0.85 };
const REPEATED_CELL_STYLE = { fillOpacity: 0.28, strokeOpacity: 0.6 };
const INNER_HALO_STYLE = { fillOpacity: 0.08, strokeOpacity: 0.24 };
/** Each halo ring is this much as opaque as the one inside it. */
const HALO_FADE_FACTOR = 0.5;

function listCellLayers({ haloRings, repeatedCells, newCells }: CardRoute) {
  const haloLayers = haloRings.map((features, index) => ({
    features,
    fillOpacity: INNER_HALO_STYLE.fillOpacity * HALO_FADE_FACTOR ** index,
    strokeOpacity: INNER_HALO_STYLE.strokeOpacity * HALO_FADE_FACTOR ** index,
  }));
  return [
    ...haloLayers,
    { features: repeatedCells, ...REPEATED_CELL_STYLE },
    { features: newCells, ...NEW_CELL_STYLE },
  ].filter(layer => layer.features.length > 0);
}

/** Fits `route` inside `insetsPx` and returns its SVG path data, or null if nothing is visible. */
export function projectCardRoute(
  route: CardRoute,
  variant: CardVariant,
  insetsPx: MapInsets,
) {
  const hasCells = variant === 'detailed';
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
  const bottomLeft = projection.project({
    latitude: bounds.south,
    longitude: bounds.west,
  });
  const topRight = projection.project({
    latitude: bounds.north,
    longitude: bounds.east,
  });
  const cellLayers = hasCells ? listCellLayers(route) : [];

  return {
    linePath: buildSvgPath(route.lines, projection),
    gapPath: buildSvgPath(route.gaps, projection),
    cellLayers: cellLayers.map(({ features, ...style }) => ({
      path: buildSvgPath(features, projection),
      ...style,
    })),
    gradientAxis: {
      x1: bottomLeft.x,
      y1: bottomLeft.y,
      x2: topRight.x,
      y2: topRight.y,
    },
  };
}
