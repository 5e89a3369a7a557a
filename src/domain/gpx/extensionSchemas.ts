// The export format. Saved files depend on it, so it shares no list with the app's types: a change
// to those fails to compile until the format has a version for it. Version 1 has no history, and
// none of the fields that are optional or have a default.
import { z } from 'zod';
import { cellIdSchema } from '../../../common/api/drives';
import { computeDistanceM } from '../../../common/geo';
import { ZONE_RADII_M } from '../places/privacyZones';

export const EXTENSION_NAMESPACE = 'urn:hexmile:gpx';
export const EXTENSION_VERSION = 2;

const MAX_UTC_OFFSET_MINUTES = 24 * 60;

const timestampSchema = z.number().min(0).max(Date.UTC(9999, 0));
const textSchema = z.string().max(1000);
const idSchema = textSchema.min(1);
const quantitySchema = z.number().nonnegative();
const coordinateSchema = z.object({
  latitude: z.number().min(-90).max(90),
  longitude: z.number().min(-180).max(180),
});

const driveSpanSchema = z.object({
  id: idSchema,
  startedAtMs: timestampSchema,
  endedAtMs: timestampSchema,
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
  drive: driveSpanSchema.extend({
    name: textSchema.nullable(),
    startMode: z.enum(['auto', 'manual']),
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
    gapThresholdMs: z.number().positive().default(60_000),
  }),
  /** Only in a full export, whose history holds the places. */
  links: z
    .object({
      startPlaceId: idSchema.nullable(),
      endPlaceId: idSchema.nullable(),
      isTripSuggestionDismissed: z.boolean(),
    })
    .optional(),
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
    estimatedStart: coordinateSchema
      .extend({ distanceM: quantitySchema, durationS: quantitySchema })
      .nullable()
      .default(null),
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

const placeSchema = coordinateSchema
  .extend({
    id: idSchema,
    name: textSchema.nullable(),
    townName: textSchema.nullable(),
    zoneSize: z.enum(['standard', 'wide', 'off']),
    standardZoneCenter: coordinateSchema,
    wideZoneCenter: coordinateSchema,
    visitCount: quantitySchema,
  })
  .refine(
    place =>
      computeDistanceM(place, place.standardZoneCenter) <
        ZONE_RADII_M.standard &&
      computeDistanceM(place, place.wideZoneCenter) < ZONE_RADII_M.wide,
    'must lie inside both of its zones',
  );

/** The ID, the times of the first and the last drive, and the number of drives. */
const cellSchema = z.tuple([
  cellIdSchema,
  timestampSchema,
  timestampSchema,
  z.int().positive(),
]);

export const historyPageSchema = z.object({
  places: z.array(placeSchema).default([]),
  trips: z
    .array(
      z.object({
        id: idSchema,
        name: textSchema.nullable(),
        driveIds: z.array(idSchema),
      }),
    )
    .default([]),
  cells: z.array(cellSchema).default([]),
  /** The drives that the counts of `cells` include, whether they are stored or deleted. */
  countedDrives: z.array(driveSpanSchema).default([]),
});

export type HistoryPage = z.infer<typeof historyPageSchema>;
export type ExportedPlace = z.infer<typeof placeSchema>;
export type ExportedCell = z.infer<typeof cellSchema>;
export type DriveExtension = z.infer<typeof driveExtensionSchema>;
