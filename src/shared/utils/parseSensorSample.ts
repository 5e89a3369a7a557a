import { z } from 'zod';
import { ACTIVITY_TYPES, type SensorSample } from '../types/sensorSample';

const MAX_TIMESTAMP_MS = Date.UTC(2200, 0, 1);

const timestampMs = z.number().positive().max(MAX_TIMESTAMP_MS);
const measurement = z.number().nullable().default(null);
const vector = z.tuple([z.number(), z.number(), z.number()]);

export const locationSampleSchema = z.object({
  type: z.literal('location'),
  timestampMs,
  latitude: z.number().min(-90).max(90),
  longitude: z.number().min(-180).max(180),
  altitudeM: measurement,
  speedMps: measurement,
  headingDeg: measurement,
  accuracyM: measurement,
});

export const activitySampleSchema = z.object({
  type: z.literal('activity'),
  timestampMs,
  activity: z.enum(ACTIVITY_TYPES),
  confidence: z.enum(['low', 'medium', 'high']),
});

export const deviceStateSampleSchema = z.object({
  type: z.literal('device_state'),
  timestampMs,
  isBatterySaverOn: z.boolean(),
  isLocationEnabled: z.boolean(),
  hasLocationPermission: z.boolean(),
});

const sensorSampleSchema = z.discriminatedUnion('type', [
  locationSampleSchema,
  activitySampleSchema,
  z.object({
    type: z.literal('motion'),
    timestampMs,
    accelerationMps2: vector,
    gravityMps2: vector,
    rotationRateRadS: vector,
  }),
  z.object({ type: z.literal('heartbeat'), timestampMs }),
  deviceStateSampleSchema,
  z.object({
    type: z.literal('capture_started'),
    timestampMs,
    trigger: z.enum(['automatic', 'manual', 'recovery']),
    geofenceCenter: locationSampleSchema.optional(),
  }),
  z.object({
    type: z.literal('capture_stopped'),
    timestampMs,
    reason: z.enum(['user', 'recorder', 'timeout', 'interrupted']),
  }),
]);

/** Returns null if `value` is not a well-formed sample. */
export function parseSensorSample(value: unknown): SensorSample | null {
  return sensorSampleSchema.safeParse(value).data ?? null;
}
