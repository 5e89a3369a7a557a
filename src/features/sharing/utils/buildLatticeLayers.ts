import type { Point } from '../../../domain/geometry/mercator';
import { colors } from '../../../shared/constants/theme';
import type { MapInsets } from '../../../shared/types/map';
import { createHexagonPath } from '../../../shared/utils/hexagonPath';
import { clamp } from '../../../shared/utils/numbers';
import { CARD_SIZE } from './cardLayout';
import { computeMinDistancePx, downsamplePoints } from './sampleLines';

const RADIUS_PX = 52;
const INSET_PX = 4;
const COLUMN_STEP_PX = RADIUS_PX * Math.sqrt(3);
const ROW_STEP_PX = RADIUS_PX * 1.5;
const MAX_SAMPLE_COUNT = 100;

/** Brightness is rounded, because each distinct value needs its own SVG element. */
const BRIGHTNESS_STEP_COUNT = 16;
const HALF_BRIGHTNESS_DISTANCE_PX = 150;
/** The lattice fades out over this distance above and below the route's area. */
const FADE_DISTANCE_PX = 150;
const MIN_ACCENT_BRIGHTNESS = 0.3;
const MAX_FILL_OPACITY = 0.2;
const MAX_STROKE_OPACITY = 0.3;

/** Returns a value in [0, 1]. */
function computeBrightness(
  center: Point,
  samples: readonly Point[],
  insetsPx: MapInsets,
): number {
  const distancePx = computeMinDistancePx(center, samples);
  const falloff = 1 / (1 + (distancePx / HALF_BRIGHTNESS_DISTANCE_PX) ** 2);
  const overflowPx = Math.max(
    insetsPx.top - center.y,
    center.y - (CARD_SIZE.heightPx - insetsPx.bottom),
  );
  const fade = clamp(1 - overflowPx / FADE_DISTANCE_PX, 0, 1);
  // A pseudo-random factor in [0.5, 1] makes neighbours differ.
  const variation = 0.75 + 0.25 * Math.sin(center.x * center.y);
  return (
    Math.round(falloff * fade * variation * BRIGHTNESS_STEP_COUNT) /
    BRIGHTNESS_STEP_COUNT
  );
}

/** Returns `Path` props for decorative hexagons that are brighter near `points`. */
export function buildLatticeLayers(
  points: readonly Point[],
  insetsPx: MapInsets,
) {
  const samples = downsamplePoints(points, MAX_SAMPLE_COUNT);
  const pathsByBrightness = new Map<number, string>();
  for (let row = 0; row * ROW_STEP_PX < CARD_SIZE.heightPx; row++) {
    for (
      let column = 0;
      (column - 1) * COLUMN_STEP_PX < CARD_SIZE.widthPx;
      column++
    ) {
      const center = {
        x: (column + (row % 2) / 2) * COLUMN_STEP_PX,
        y: row * ROW_STEP_PX,
      };
      const brightness = computeBrightness(center, samples, insetsPx);
      if (brightness > 0) {
        const hexagon = createHexagonPath(
          center.x,
          center.y,
          RADIUS_PX - INSET_PX,
        );
        pathsByBrightness.set(
          brightness,
          (pathsByBrightness.get(brightness) ?? '') + hexagon,
        );
      }
    }
  }
  return Array.from(pathsByBrightness, ([brightness, path]) => {
    const color =
      brightness < MIN_ACCENT_BRIGHTNESS ? colors.clubCellColor : colors.accent;
    return {
      d: path,
      fill: color,
      fillOpacity: MAX_FILL_OPACITY * brightness,
      stroke: color,
      strokeOpacity: MAX_STROKE_OPACITY * Math.sqrt(brightness),
    };
  });
}
