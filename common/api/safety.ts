import { z } from 'zod';
import { idSchema, pageOffsetSchema } from './fields';
import { userParamsSchema } from './friends';
import { listedDriverSchema } from './leaderboards';
import type { RouteTable } from './routeDefinition';

export const REPORT_REASONS = [
  'offensive_name',
  'harassment',
  'cheating',
] as const;

/** The server's public web pages. Each is at `/NAME`, and takes the query field `language`. */
export const PAGE_NAMES = ['privacy', 'terms', 'delete-account'] as const;

const reportInputSchema = z
  .object({
    userId: idSchema.optional(),
    clubId: idSchema.optional(),
    reason: z.enum(REPORT_REASONS),
  })
  .refine(
    ({ userId, clubId }) => (userId === undefined) !== (clubId === undefined),
    {
      error: 'must have exactly one of userId and clubId',
    },
  );

export type ReportReason = (typeof REPORT_REASONS)[number];
export type ReportInput = z.infer<typeof reportInputSchema>;
export type PageName = (typeof PAGE_NAMES)[number];

export const safetyRoutes = {
  listBlockedDrivers: {
    summary: 'List one page of the blocked drivers, newest first',
    method: 'GET',
    path: '/blocks',
    auth: 'profile',
    query: z.object({ offset: pageOffsetSchema }),
    status: 200,
    response: z.object({
      rows: z.array(listedDriverSchema),
      nextOffset: z.int().nullable(),
    }),
  },
  blockDriver: {
    summary: 'Block a driver',
    method: 'PUT',
    path: '/blocks/:userId',
    auth: 'profile',
    params: userParamsSchema,
    status: 204,
  },
  unblockDriver: {
    summary: 'Unblock a driver',
    method: 'DELETE',
    path: '/blocks/:userId',
    auth: 'profile',
    params: userParamsSchema,
    status: 204,
  },
  createReport: {
    summary: 'Report a driver or a club to the operator',
    method: 'POST',
    path: '/reports',
    auth: 'profile',
    body: reportInputSchema,
    status: 204,
  },
  getSupportContact: {
    summary: "Get the operator's contact address",
    method: 'GET',
    path: '/support',
    auth: 'none',
    status: 200,
    response: z.object({ email: z.string() }),
  },
} as const satisfies RouteTable;
