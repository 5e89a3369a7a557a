import type {
  LocationSample,
  SensorSample,
} from '../../shared/types/sensorSample';
import { applyActivity } from './activityRules';
import {
  applyCaptureStart,
  applyCaptureStop,
  applyUserStop,
} from './captureRules';
import { updateCheckBudget } from './checkBudget';
import {
  getDeliveryTimeMs,
  type Detection,
  type DetectionEvent,
  type DetectionState,
} from './detectionState';
import { applyDeviceState } from './deviceStateRules';
import { bufferSample } from './driveTransitions';
import { pushFix } from './fixFilter';
import { applyFilteredPoint, applyPendingFix } from './runRules';
import { MAX_TIMESTAMP_SKEW_MS } from './thresholds';
import { advanceTime } from './timeoutRules';

function applyFix(detection: Detection, fix: LocationSample): void {
  const isCached =
    detection.captureStartedAtMs - fix.timestampMs > MAX_TIMESTAMP_SKEW_MS;
  const points = isCached ? [] : pushFix(detection.fixFilter, fix);
  for (const point of points) {
    detection.fixLatencyMs = Math.max(
      0,
      getDeliveryTimeMs(detection) - fix.timestampMs,
    );
    applyFilteredPoint(detection, point);
  }
}

function applySample(detection: Detection, sample: SensorSample): void {
  switch (sample.type) {
    case 'motion':
      bufferSample(detection, 'motionSamples', sample);
      break;
    case 'location':
      applyFix(detection, sample);
      break;
    case 'heartbeat':
      applyPendingFix(detection, sample.timestampMs);
      advanceTime(detection, sample.timestampMs);
      break;
    case 'activity':
      applyActivity(detection, sample);
      break;
    case 'device_state':
      applyDeviceState(detection, sample);
      break;
    case 'capture_started':
      applyCaptureStart(detection, sample);
      break;
    case 'capture_stopped':
      if (sample.reason === 'user') {
        applyUserStop(detection, sample);
      } else {
        applyCaptureStop(detection, sample);
      }
      break;
  }
}

/**
 * A pure reducer over sample timestamps. The result does not depend on how a sequence of samples
 * is split across calls.
 */
export function reduceSamples(
  state: DetectionState,
  samples: readonly SensorSample[],
  isAutoDetectEnabled: boolean,
  hasDetectionPermissions: boolean,
): { state: DetectionState; events: DetectionEvent[] } {
  const detection: Detection = {
    ...state,
    fixFilter: { ...state.fixFilter },
    checkBudget: { ...state.checkBudget },
    movement: { ...state.movement },
    isAutoDetectEnabled,
    hasDetectionPermissions,
    events: [],
  };
  for (const sample of samples) {
    applySample(detection, sample);
    updateCheckBudget(detection, sample);
  }
  const { events, ...nextState } = detection;
  return { state: nextState, events };
}
