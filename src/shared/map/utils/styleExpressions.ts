// Expressions of the style specification that Mapbox and MapLibre have in common.
import type { LayerValue, LineLayer } from '../../types/map';

type PropertyExpression = ['get', string];

type ZoomInterpolation = [
  'interpolate',
  ['exponential', number],
  ['zoom'],
  ...number[],
];

const WIDENING_ZOOM_RANGE = 2;
const WIDENING_FACTOR = 2.5;

export function interpolateByZoom(
  ...stops: [zoom: number, value: number][]
): ZoomInterpolation {
  return ['interpolate', ['exponential', 1.5], ['zoom'], ...stops.flat()];
}

export function buildLineWidth({
  width,
  wideningZoom,
}: LineLayer): number | ZoomInterpolation {
  return wideningZoom === undefined
    ? width
    : interpolateByZoom(
        [wideningZoom - WIDENING_ZOOM_RANGE, width],
        [wideningZoom, width * WIDENING_FACTOR],
      );
}

export function convertToExpression<Value extends string | number>(
  value: LayerValue<Value>,
): Value | PropertyExpression {
  return typeof value === 'object' ? ['get', value.property] : value;
}

export function buildRevealFilter(
  threshold: number,
): ['<=', PropertyExpression, number] {
  return ['<=', ['get', 'progress'], threshold];
}
