// Version 1 of the export format. Saved files depend on it, so it shares no list with the app's
// types: a change to those fails to compile until the format has a version for it.
import { z } from 'zod';
import { cellIdSchema } from '../../../common/api/drives';

export const EXTENSION_NAMESPACE = 'urn:hexmile:gpx';
export const EXTENSION_VERSION = 1;

const MAX_UTC_OFFSET_MINUTES = 24 * 60;

const timestampSchema = z.number().min(0).max(Date.UTC(9999, 0));
const textSchema = z.string().max(1000);
const quantitySchema = z.number().nonnegative();
const coordinateSchema = z.object({
  latitude: z.number().min(-90).max(90),
  longitude: z.number().min(-180).max(180),
});

/** Holds one value per track point. `z.array` is too slow for a long drive. */
function createColumnSchema<Value>(isValid: (value: unknown) => boolean) {
  return z.custom<Value[]>(
    column => Array.isArray(column) && column.every(isValid),
  );
}

const nullableColumnSchema = createColumnSchema<number | null>(
  value => value === null || Number.isFinite(value),
);

export const driveExtensionSchema = z.object({
  drive: z.object({
    id: textSchema.min(1),
    name: textSchema.nullable(),
    startMode: z.enum(['auto', 'manual']),
    startedAtMs: timestampSchema,
    endedAtMs: timestampSchema,
    utcOffsetMinutes: z
      .number()
      .min(-MAX_UTC_OFFSET_MINUTES)
      .max(MAX_UTC_OFFSET_MINUTES),
    endReason: z
      .enum([
        'parked',
        'walking',
        'user_stopped',
        'signal_lost',
        'battery_saver',
        'permission_revoked',
        'location_disabled',
        'process_death',
      ])
      .nullable(),
  }),
  summary: z.object({
    distanceM: quantitySchema,
    durationS: quantitySchema,
    movingS: quantitySchema,
    stoppedS: quantitySchema.nullable(),
    stops: quantitySchema.nullable(),
    topSpeedMps: quantitySchema.nullable(),
    avgSpeedMps: quantitySchema.nullable(),
    elevGainM: quantitySchema.nullable(),
    elevLossM: quantitySchema.nullable(),
    maxAltM: z.number().nullable(),
    maxClimbPct: quantitySchema.nullable(),
    maxDescentPct: quantitySchema.nullable(),
    brakes: quantitySchema.nullable(),
    leftTurns: quantitySchema.nullable(),
    rightTurns: quantitySchema.nullable(),
    laneChanges: quantitySchema.nullable(),
    gapDistanceM: quantitySchema,
    gapDurationS: quantitySchema,
    needsConfirmation: z.boolean(),
    startPlace: textSchema.nullable(),
    cityId: textSchema.nullable(),
    thumbnail: z.array(z.tuple([z.number(), z.number()])),
  }),
  route: z.object({
    cellIds: z.array(cellIdSchema),
    events: z.array(
      coordinateSchema.extend({
        type: z.enum([
          'left_turn',
          'right_turn',
          'brake',
          'lane_change',
          'stop',
        ]),
        timestampMs: timestampSchema,
      }),
    ),
    elevationProfile: z.array(
      coordinateSchema.extend({
        distanceM: quantitySchema,
        altitudeM: z.number(),
      }),
    ),
  }),
  newCellIds: z.array(z.string()),
  points: z.object({
    checksum: z.number(),
    speedMps: createColumnSchema<number>(Number.isFinite),
    isSpeedDerived: createColumnSchema<0 | 1>(
      value => value === 0 || value === 1,
    ),
    headingDeg: nullableColumnSchema,
    accuracyM: nullableColumnSchema,
  }),
});

export type DriveExtension = z.infer<typeof driveExtensionSchema>;
