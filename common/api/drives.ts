import { z } from 'zod';
import { CELL_RESOLUTION, isValidCellId, MAX_CELLS_PER_UPLOAD } from '../cells';
import { DAY_MS, SECOND_MS } from '../units';
import { cityIdSchema, daySchema, idSchema, timestampSchema } from './fields';
import type { RouteTable } from './routeDefinition';

/** The limits on the sum of one account's uploads with the same `day`. */
export const MAX_DAILY_DISTANCE_M = 2_500_000;
export const MAX_DAILY_CELL_COUNT = 12_000;

const MAX_DURATION_S = (7 * DAY_MS) / SECOND_MS;
const MAX_AVERAGE_SPEED_MPS = 90;

/** At MAX_AVERAGE_SPEED_MPS, a line through the smallest cells enters one about every 2 s. */
const MAX_CELLS_PER_SECOND = 0.5;

/** The number of cells that meet at a vertex, which a drive of any duration can touch. */
const CELLS_PER_VERTEX = 3;

export const cellIdSchema = z
  .string()
  .refine(isValidCellId, `must be a cell ID of resolution ${CELL_RESOLUTION}`);

/** Checks the length first, so that an oversized list is refused without validating each ID. */
export function createIdListSchema(
  itemSchema: z.ZodString,
  maxCount: number,
  { minCount = 1 } = {},
) {
  return z
    .array(z.string())
    .min(minCount)
    .max(maxCount)
    .pipe(z.array(itemSchema));
}

/** Strict, so that a client cannot send a coordinate by mistake. */
const driveUploadSchema = z
  .strictObject({
    id: idSchema,
    /** The local date on which the drive started. */
    day: daySchema,
    /** The end of the drive. */
    claimedAt: timestampSchema,
    distanceM: z.number().min(0),
    durationS: z.number().min(1).max(MAX_DURATION_S),
    cityId: cityIdSchema.nullable(),
    /** Empty if the drive stayed inside its privacy zones. */
    cellIds: createIdListSchema(cellIdSchema, MAX_CELLS_PER_UPLOAD, {
      minCount: 0,
    }),
  })
  .refine(drive => drive.distanceM <= drive.durationS * MAX_AVERAGE_SPEED_MPS, {
    path: ['distanceM'],
    error: `implies an average speed above ${MAX_AVERAGE_SPEED_MPS} m/s for durationS`,
  })
  .refine(
    drive =>
      drive.cellIds.length <=
      CELLS_PER_VERTEX + drive.durationS * MAX_CELLS_PER_SECOND,
    {
      path: ['cellIds'],
      error: 'has more cells than a car can cross in durationS',
    },
  );

const driveUploadResultSchema = z.object({
  seasonId: z.string(),
  /** The uploaded cells that had no later claim. */
  claimedCellCount: z.int(),
  /** The claimed cells that another driver held. */
  takenOverCellCount: z.int(),
});

export type DriveUpload = z.infer<typeof driveUploadSchema>;
export type DriveUploadResult = z.infer<typeof driveUploadResultSchema>;

export const driveRoutes = {
  uploadDrive: {
    summary: "Claim a drive's cells. Repeating an ID returns the first result",
    method: 'POST',
    path: '/drives',
    auth: 'profile',
    body: driveUploadSchema,
    status: 200,
    response: driveUploadResultSchema,
  },
} as const satisfies RouteTable;
