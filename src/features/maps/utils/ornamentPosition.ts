import { sizes, spacing } from '../../../shared/constants/theme';
import type { MapInsets } from '../../../shared/types/map';

/** Fitted bounds leave this much space for the attribution or the scale bar. */
export const ORNAMENT_HEIGHT = 20;

/** Returns the bottom left position at which a map shows its attribution or its scale bar. */
export function computeOrnamentPosition(insets: MapInsets) {
  return {
    left: insets.left + sizes.screenMargin,
    bottom: insets.bottom + spacing.sm,
  };
}
