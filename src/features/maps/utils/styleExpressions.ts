// Expressions of the style specification that Mapbox and MapLibre have in common.
import type { LayerValue } from '../../../shared/types/map';

type PropertyExpression = ['get', string];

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
