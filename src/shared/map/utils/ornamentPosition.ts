import { sizes, spacing } from '../../constants/theme';
import type { MapInsets } from '../../types/map';

/** The space above the bottom inset that the attribution or the scale bar takes. */
export const ORNAMENT_HEIGHT = 20;

/** Returns the bottom left position at which a map shows its attribution or its scale bar. */
export function computeOrnamentPosition(insets: MapInsets) {
  return {
    left: insets.left + sizes.screenMargin,
    bottom: insets.bottom + spacing.sm,
  };
}
