import { OWNERSHIP_STYLES } from '../../../src/features/territory/utils/cellStyles';
import { mapColors } from '../../../src/shared/constants/theme';
import { blendColors } from '../../support/colors';

it("blends other drivers' cells with the land to orange, not brown", () => {
  const { color, fillOpacity } = OWNERSHIP_STYLES.other;

  const [red, , blue] = blendColors(color, fillOpacity, mapColors.land);

  expect(red).toBeGreaterThan(0.8);
  expect(blue).toBeLessThan(0.4);
});
