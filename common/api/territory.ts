import { getResolution } from 'h3-js';
import { z } from 'zod';
import { isValidParentId, MAX_PARENT_RESOLUTION } from '../cells';
import { driverSchema } from './account';
import { cellIdSchema, createIdListSchema } from './drives';
import { timestampSchema } from './fields';
import type { RouteTable } from './routeDefinition';

export const MAX_PARENTS_PER_VIEWPORT = 64;
const MAX_CELLS_PER_LOOKUP = 50;
export const CELL_HISTORY_PAGE_SIZE = 2000;
export const HIDDEN_DRIVER_NAME = 'A hidden driver';

const commaSeparatedSchema = z.string().transform(text => text.split(','));

const parentIdSchema = z
  .string()
  .refine(
    isValidParentId,
    `must be a cell ID of resolution 0 to ${MAX_PARENT_RESOLUTION}`,
  );

const parentIdsSchema = createIdListSchema(
  parentIdSchema,
  MAX_PARENTS_PER_VIEWPORT,
).refine(
  ids => new Set(ids.map(getResolution)).size === 1,
  'must all have the same resolution',
);

/** Counts the held resolution 9 cells under `cellId`. The three counts are disjoint. */
const territoryCellSchema = z.object({
  cellId: z.string(),
  ownCount: z.int(),
  clubCount: z.int(),
  otherCount: z.int(),
});

const heldCellSchema = z.object({
  cellId: z.string(),
  /** If `isHidden`, `userId` and `car` are null and `displayName` is HIDDEN_DRIVER_NAME. */
  holder: driverSchema.extend({
    userId: z.string().nullable(),
    isHidden: z.boolean(),
  }),
  ownership: z.enum(['own', 'club', 'other']),
  /** Rounded down to the hour, unless `ownership` is `own`. */
  claimedAt: timestampSchema,
  seasonId: z.string(),
});

const historyCellSchema = z.object({
  cellId: z.string(),
  firstHeldAt: timestampSchema,
  lastClaimedAt: timestampSchema,
});

const historyVersionSchema = z
  .string()
  .regex(/^\d{1,9}-\d{1,13}$/, 'must be the version of an earlier response');

export type TerritoryCell = z.infer<typeof territoryCellSchema>;
export type HeldCell = z.infer<typeof heldCellSchema>;
export type HistoryCell = z.infer<typeof historyCellSchema>;

export const territoryRoutes = {
  getTerritory: {
    summary: "Count this season's held cells under the given parent cells",
    method: 'GET',
    path: '/territory',
    auth: 'session',
    query: z.object({ parentIds: commaSeparatedSchema.pipe(parentIdsSchema) }),
    status: 200,
    response: z.object({
      seasonId: z.string(),
      cells: z.array(territoryCellSchema),
      /** The cells, at the resolution of `cells`, that are or contain one of the driver's lost cells. */
      lostCellIds: z.array(z.string()).default([]),
      /** The cells that the driver holds anywhere. It lets a client detect outdated responses. */
      heldCellCount: z.int().optional(),
    }),
  },
  getCellHolders: {
    summary: 'Look up the holders of cells. Unclaimed cells are omitted',
    method: 'GET',
    path: '/cells',
    auth: 'session',
    query: z.object({
      ids: commaSeparatedSchema.pipe(
        createIdListSchema(cellIdSchema, MAX_CELLS_PER_LOOKUP),
      ),
    }),
    status: 200,
    response: z.object({ cells: z.array(heldCellSchema) }),
  },
  listCellHistory: {
    summary: 'List one page of the cells that the driver has ever claimed',
    method: 'GET',
    path: '/cells/history',
    auth: 'session',
    query: z.object({
      cursor: cellIdSchema.optional(),
      /** The `version` of the first page of an earlier download. Unchanged cells may be omitted. */
      sinceVersion: historyVersionSchema.optional(),
    }),
    status: 200,
    response: z.object({
      cells: z.array(historyCellSchema),
      nextCursor: z.string().nullable(),
      version: z.string(),
    }),
  },
} as const satisfies RouteTable;
