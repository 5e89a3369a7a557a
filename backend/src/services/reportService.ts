import type { ReportInput } from '../../../common/api';
import { DAY_MS, SECOND_MS } from '../../../common/units';
import {
  ApiError,
  createDriverNotFoundError,
  createFieldError,
} from '../ApiError';
import type { Queryable } from '../database/connection';
import type { ProfileRow } from '../database/schema';
import { runUserTransaction } from '../database/transactions';
import { lockClub } from '../repositories/clubRepository';
import {
  insertReport,
  listReportsByReporter,
  type ReportRow,
} from '../repositories/moderationRepository';
import { findProfile } from '../repositories/profileRepository';
import { renderReportMail } from '../templates/reportMail';
import { createClubNotFoundError } from './clubQueryService';
import type { ServiceContext } from './serviceContext';

/** Per reporter in any 24 hours, across all instances. */
export const MAX_DAILY_REPORTS = 20;

async function getDriverName(
  transaction: Queryable,
  reporterId: string,
  userId: string,
): Promise<string> {
  if (userId === reporterId) {
    throw createFieldError('userId', `${userId} is the ID of the reporter`);
  }
  const profile = await findProfile(transaction, userId);
  if (!profile) {
    throw createDriverNotFoundError(userId);
  }
  return profile.displayName;
}

async function getClubName(
  transaction: Queryable,
  reporterId: string,
  clubId: string,
): Promise<string> {
  const club = await lockClub(transaction, clubId);
  if (!club) {
    throw createClubNotFoundError(clubId);
  }
  // Deleting a club deletes its reports, so its owner could evade MAX_DAILY_REPORTS.
  if (club.ownerId === reporterId) {
    throw createFieldError('clubId', `${clubId} is owned by the reporter`);
  }
  return club.name;
}

function assertWithinDailyLimit(recentReports: ReportRow[], now: Date): void {
  if (recentReports.length >= MAX_DAILY_REPORTS) {
    const retryAfterMs =
      recentReports[0]!.createdAt.getTime() + DAY_MS - now.getTime();
    throw new ApiError(
      'rate_limited',
      `The maximum is ${MAX_DAILY_REPORTS} reports in 24 hours`,
      {
        retryAfterS: Math.ceil(retryAfterMs / SECOND_MS),
      },
    );
  }
}

/** Returns null if the reporter made the same report in the last 24 hours. */
async function storeReport(
  transaction: Queryable,
  reporterId: string,
  input: ReportInput,
  now: Date,
): Promise<ReportRow | null> {
  const subjectId = (input.userId ?? input.clubId)!;
  const getName = input.userId ? getDriverName : getClubName;
  const reportedName = await getName(transaction, reporterId, subjectId);
  const recentReports = await listReportsByReporter(
    transaction,
    reporterId,
    new Date(now.getTime() - DAY_MS),
  );
  const isDuplicate = recentReports.some(
    report =>
      (report.userId ?? report.clubId) === subjectId &&
      report.reportedName === reportedName &&
      report.reason === input.reason,
  );
  if (isDuplicate) {
    return null;
  }
  assertWithinDailyLimit(recentReports, now);
  return insertReport(transaction, {
    ...input,
    reporterId,
    reportedName,
    createdAt: now,
  });
}

export async function createReport(
  context: ServiceContext,
  reporter: ProfileRow,
  input: ReportInput,
): Promise<void> {
  const { userId, displayName } = reporter;
  const report = await runUserTransaction(
    context.database,
    userId,
    transaction =>
      storeReport(transaction, userId, input, context.getCurrentTime()),
  );
  if (!report) {
    return;
  }
  try {
    await context.mailer.sendMail(
      context.supportEmail,
      renderReportMail(report, displayName),
    );
  } catch (error) {
    // The report is stored, and the moderation command lists it.
    context.logger.error(
      { err: error, reportId: report.id },
      'Mailing a report failed',
    );
  }
}
