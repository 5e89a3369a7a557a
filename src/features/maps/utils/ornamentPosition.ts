import { sizes, spacing } from '../../../shared/constants/theme';
import type { MapInsets } from '../../../shared/types/map';

/** Returns the bottom left position at which a map shows its attribution or its scale bar. */
export function computeOrnamentPosition(insets: MapInsets) {
  return {
    left: insets.left + sizes.screenMargin,
    bottom: insets.bottom + spacing.sm,
  };
}
