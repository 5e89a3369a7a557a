import type { ExpressionSpecification, LayerSpecification } from 'maplibre-gl';
import { colors } from '../../../src/shared/constants/theme';
import {
  buildLineWidth,
  convertToExpression,
} from '../../../src/shared/map/utils/styleExpressions';
import type { MapLayer } from '../../../src/shared/types/map';

export function convertToLayerSpecification(
  layer: MapLayer,
  sourceId: string,
): LayerSpecification {
  const base = { id: layer.id, source: sourceId };
  const color = convertToExpression(layer.color);
  const opacity = convertToExpression(layer.opacity ?? 1);
  switch (layer.type) {
    case 'fill':
      return {
        ...base,
        type: 'fill',
        paint: {
          'fill-color': color,
          'fill-opacity': opacity,
          'fill-antialias': false,
        },
      };
    case 'line':
      return {
        ...base,
        type: 'line',
        layout: {
          'line-join': 'round',
          'line-cap': layer.dashPattern ? 'butt' : 'round',
        },
        paint: {
          'line-color': color,
          'line-opacity': opacity,
          'line-width': buildLineWidth(layer),
          ...(layer.dashPattern && { 'line-dasharray': layer.dashPattern }),
        },
      };
    case 'circle':
      return {
        ...base,
        type: 'circle',
        paint: {
          'circle-color': color,
          'circle-opacity': opacity,
          'circle-radius': layer.radius,
          'circle-stroke-color': layer.stroke?.color ?? colors.transparent,
          'circle-stroke-width': layer.stroke?.width ?? 0,
        },
      };
  }
}

/** MapLibre has no `line-trim-offset`, so a gradient hides the line beyond `progress`. */
export function buildTrimGradient(
  layer: MapLayer,
  progress: number,
): ExpressionSpecification {
  return [
    'case',
    ['<=', ['line-progress'], progress],
    convertToExpression(layer.color),
    colors.transparent,
  ];
}
