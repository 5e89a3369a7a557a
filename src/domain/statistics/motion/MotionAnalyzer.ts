import type { TrackPoint } from '../../../shared/types/drive';
import type { MotionSample } from '../../../shared/types/sensorSample';
import {
  clipIntervals,
  joinAdjacentIntervals,
  type TimeInterval,
} from '../timeInterval';
import {
  analyzeMotionWindow,
  EMPTY_MOTION_ANALYSIS,
  type MotionAnalysis,
} from './analyzeMotionWindow';

/** 6 minutes at 10 Hz. */
const WINDOW_SAMPLE_COUNT = 3600;
/** The 30 s at each end of a window are context only. The neighbouring window reports on them. */
const MARGIN_SAMPLE_COUNT = 300;

/** Appends the part of `next` within `bounds`. An event that crosses their start stays one event. */
function appendAnalysis(
  previous: MotionAnalysis,
  next: MotionAnalysis,
  bounds: TimeInterval,
): MotionAnalysis {
  const appendIntervals = (field: keyof MotionAnalysis) =>
    joinAdjacentIntervals([
      ...previous[field],
      ...clipIntervals(next[field], bounds),
    ]);
  return {
    brakes: appendIntervals('brakes'),
    laneChanges: appendIntervals('laneChanges'),
    sampledIntervals: appendIntervals('sampledIntervals'),
    steadyIntervals: appendIntervals('steadyIntervals'),
    calibratedIntervals: appendIntervals('calibratedIntervals'),
  };
}

/**
 * Analyzes a drive's motion samples in overlapping windows, and holds only one window of them.
 * The result does not depend on how the samples are divided among calls.
 */
export class MotionAnalyzer {
  private windowSamples: MotionSample[] = [];
  private analysis = EMPTY_MOTION_ANALYSIS;
  private analyzedUntilMs = -Infinity;

  constructor(private readonly trackPoints: readonly TrackPoint[]) {}

  /** A sample that arrives after its window was analyzed has no effect. */
  addSamples(samples: readonly MotionSample[]): void {
    for (const sample of samples) {
      this.windowSamples.push(sample);
      if (this.windowSamples.length === WINDOW_SAMPLE_COUNT) {
        this.analyzeWindow(WINDOW_SAMPLE_COUNT - MARGIN_SAMPLE_COUNT);
        this.windowSamples = this.windowSamples.slice(-2 * MARGIN_SAMPLE_COUNT);
      }
    }
  }

  /** Call this once, after the last sample. */
  finishAnalysis(): MotionAnalysis {
    this.analyzeWindow(this.windowSamples.length);
    return this.analysis;
  }

  /** Extends the analysis up to the window's sample at `endIndex`, or to its end if there is none. */
  private analyzeWindow(endIndex: number): void {
    const samples = this.windowSamples.sort(
      (a, b) => a.timestampMs - b.timestampMs,
    );
    const startMs = this.analyzedUntilMs;
    const endMs = Math.max(startMs, samples[endIndex]?.timestampMs ?? Infinity);
    this.analysis = appendAnalysis(
      this.analysis,
      analyzeMotionWindow(this.trackPoints, samples),
      { startMs, endMs },
    );
    this.analyzedUntilMs = endMs;
  }
}
