import { z } from 'zod';

export const seasonSnapshotSchema = z.object({
  seasonId: z.string(),
  cellCount: z.int(),
  cityId: z.string().nullable(),
  cityRank: z.int().nullable(),
  lostCellCount: z.int(),
  /** Null if there are too many for the server to list. */
  lostCellIds: z.array(z.string()).nullable(),
});

/** The driver's own figures of a season summary. It names no other driver. */
export type SeasonSnapshot = z.infer<typeof seasonSnapshotSchema>;
