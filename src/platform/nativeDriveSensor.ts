import { z } from 'zod';
import type { DriveSensor } from '../shared/types/driveSensor';
import type { SensorSample } from '../shared/types/sensorSample';
import { logError } from '../shared/utils/logError';
import { parseSensorSample } from '../shared/utils/parseSensorSample';
import NativeDriveSensor from './specs/NativeDriveSensor';

const sensorStatusSchema = z.object({
  mode: z.enum(['off', 'monitoring', 'capturing']),
  journalId: z.string(),
  timestampMs: z.number(),
  isLocationEnabled: z.boolean(),
  isBatterySaverOn: z.boolean(),
  isBackgroundRestricted: z.boolean(),
  isBatteryOptimized: z.boolean(),
  wasCaptureRefused: z.boolean(),
});

function parseSampleJson(sampleJson: string): SensorSample | null {
  try {
    return parseSensorSample(JSON.parse(sampleJson));
  } catch (error) {
    logError('Parsing a journal record', error);
    return null;
  }
}

export function createNativeDriveSensor(): DriveSensor {
  return {
    async configureSensor({ isMonitoringEnabled, geofenceCenter }) {
      // The centre is set first: a geofence at the previous centre could trigger a capture.
      if (geofenceCenter) {
        await NativeDriveSensor.setGeofenceCenter(
          geofenceCenter.latitude,
          geofenceCenter.longitude,
        );
      }
      await NativeDriveSensor.setMonitoringEnabled(isMonitoringEnabled);
    },
    startCooldown: ({ durationMs, isVehicleIgnored }) =>
      NativeDriveSensor.startCooldown(durationMs, isVehicleIgnored),
    startCapture: () => NativeDriveSensor.startCapture(),
    extendCapture: () => NativeDriveSensor.extendCapture(),
    stopCapture: reason => NativeDriveSensor.stopCapture(reason),
    async getStatus() {
      return sensorStatusSchema.parse(await NativeDriveSensor.getStatus());
    },
    async readSamples(afterSequence, maxCount) {
      const records = await NativeDriveSensor.readSamples(
        afterSequence,
        maxCount,
      );
      return records.map(({ sequence, sampleJson }) => ({
        sequence,
        sample: parseSampleJson(sampleJson),
      }));
    },
    acknowledgeSamples: throughSequence =>
      NativeDriveSensor.acknowledgeSamples(throughSequence),
    onSamplesAvailable(listener) {
      const subscription = NativeDriveSensor.onSamplesAvailable(listener);
      return () => subscription.remove();
    },
  };
}
