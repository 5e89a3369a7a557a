import { findStartCity } from '../../../common/cities';
import type {
  DriveResult,
  DriveSamples,
  StartMode,
  TrackPoint,
} from '../../shared/types/drive';
import { yieldToEventLoop } from '../../shared/utils/yieldToEventLoop';
import { computeRouteCells } from '../geometry/computeRouteCells';
import { computeRouteThumbnail } from '../geometry/computeRouteThumbnail';
import { analyzeDrive } from './analyzeDrive';
import type { MotionAnalysis } from './motion/analyzeMotionWindow';
import type { DriveOrigin } from './transport/isProbablyBus';
import { isProbablyNotCar } from './transport/isProbablyNotCar';

/** Bounds the time for which the cells of a long drive block the JavaScript thread. */
const POINTS_PER_TASK = 3600;

interface DriveMeasurements extends Omit<DriveSamples, 'motionSamples'> {
  /** The result of a MotionAnalyzer. Without it, brakes come from GPS speed. */
  motion?: MotionAnalysis;
  /** Defaults to that of a recorded drive. */
  gapThresholdMs?: number;
}

async function computeCellsInTasks(
  trackPoints: readonly TrackPoint[],
): Promise<string[]> {
  const cellIds = new Set<string>();
  for (let index = 0; index < trackPoints.length; index += POINTS_PER_TASK) {
    if (trackPoints.length > POINTS_PER_TASK) {
      await yieldToEventLoop();
    }
    // Consecutive parts share a point, so that the line between them is included.
    const part = trackPoints.slice(index, index + POINTS_PER_TASK + 1);
    computeRouteCells(part).forEach(cellId => cellIds.add(cellId));
  }
  return [...cellIds];
}

/** Computes everything that a done drive stores. `trackPoints` span exactly the drive. */
export async function computeDriveResult(
  { trackPoints, activitySamples, motion, gapThresholdMs }: DriveMeasurements,
  startMode: StartMode,
  origin?: DriveOrigin,
): Promise<DriveResult> {
  const [startPoint] = trackPoints;
  const city = startPoint && (await findStartCity(startPoint));
  const { statistics, events, elevationProfile } = analyzeDrive(
    trackPoints,
    motion,
    gapThresholdMs,
  );
  return {
    summary: {
      ...statistics,
      needsConfirmation: isProbablyNotCar(
        trackPoints,
        activitySamples,
        startMode,
        origin,
        gapThresholdMs,
      ),
      startPlace: city?.name ?? null,
      cityId: city?.id ?? null,
      thumbnail: computeRouteThumbnail(trackPoints),
    },
    route: {
      trackPoints,
      cellIds: await computeCellsInTasks(trackPoints),
      events,
      elevationProfile,
    },
  };
}
