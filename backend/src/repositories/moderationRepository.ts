import { and, desc, eq, getTableColumns, gt, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Queryable } from '../database/connection';
import { clubs, profiles, reports, users } from '../database/schema';

export type ReportRow = typeof reports.$inferSelect;

export async function insertReport(
  database: Queryable,
  report: typeof reports.$inferInsert,
): Promise<ReportRow> {
  const [row] = await database.insert(reports).values(report).returning();
  return row!;
}

/** Returns the reports that `reporterId` made after `minCreatedAt`, oldest first. */
export function listReportsByReporter(
  database: Queryable,
  reporterId: string,
  minCreatedAt: Date,
): Promise<ReportRow[]> {
  return database
    .select()
    .from(reports)
    .where(
      and(
        eq(reports.reporterId, reporterId),
        gt(reports.createdAt, minCreatedAt),
      ),
    )
    .orderBy(reports.createdAt);
}

/** Returns the reports made after `minCreatedAt` with the current state of their subjects, newest first. */
export function listReportDetails(database: Queryable, minCreatedAt: Date) {
  const reporters = alias(profiles, 'reporters');
  return database
    .select({
      ...getTableColumns(reports),
      reporterName: reporters.displayName,
      currentName: sql<string>`coalesce(${profiles.displayName}, ${clubs.name})`,
      clubOwnerId: clubs.ownerId,
      suspendedAt: users.suspendedAt,
    })
    .from(reports)
    .innerJoin(reporters, eq(reporters.userId, reports.reporterId))
    .leftJoin(profiles, eq(profiles.userId, reports.userId))
    .leftJoin(users, eq(users.id, reports.userId))
    .leftJoin(clubs, eq(clubs.id, reports.clubId))
    .where(gt(reports.createdAt, minCreatedAt))
    .orderBy(desc(reports.createdAt));
}

export async function updateSuspension(
  database: Queryable,
  userId: string,
  suspendedAt: Date | null,
): Promise<void> {
  await database.update(users).set({ suspendedAt }).where(eq(users.id, userId));
}
