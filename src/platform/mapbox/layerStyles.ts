import type {
  CircleLayerStyle,
  FillLayerStyle,
  LineLayerStyle,
} from '@rnmapbox/maps';
import {
  buildLineWidth,
  convertToExpression,
} from '../../shared/map/utils/styleExpressions';
import type { CircleLayer, FillLayer, LineLayer } from '../../shared/types/map';

export function buildFillStyle(layer: FillLayer): FillLayerStyle {
  return {
    fillColor: convertToExpression(layer.color),
    fillOpacity: convertToExpression(layer.opacity ?? 1),
    fillAntialias: false,
  };
}

export function buildLineStyle(
  layer: LineLayer,
  progress: number,
): LineLayerStyle {
  return {
    lineColor: convertToExpression(layer.color),
    lineOpacity: convertToExpression(layer.opacity ?? 1),
    lineWidth: buildLineWidth(layer),
    lineJoin: 'round',
    lineCap: layer.dashPattern ? 'butt' : 'round',
    lineDasharray: layer.dashPattern,
    // The range that Mapbox hides.
    lineTrimOffset: layer.reveal === 'length' ? [progress, 1] : undefined,
  };
}

export function buildCircleStyle(layer: CircleLayer): CircleLayerStyle {
  return {
    circleColor: convertToExpression(layer.color),
    circleOpacity: convertToExpression(layer.opacity ?? 1),
    circleRadius: layer.radius,
    circleStrokeColor: layer.stroke?.color,
    circleStrokeWidth: layer.stroke?.width,
  };
}
