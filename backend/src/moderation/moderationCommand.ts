import { z } from 'zod';
import { idSchema } from '../../../common/api';
import { DAY_MS } from '../../../common/units';
import type { Database } from '../database/connection';
import type { ProfileRow } from '../database/schema';
import { listReportDetails } from '../repositories/moderationRepository';
import {
  findProfile,
  findProfileByName,
} from '../repositories/profileRepository';
import { createClubNotFoundError } from '../services/clubQueryService';
import {
  resetClubName,
  resetDriverName,
  suspendDriver,
  unsuspendDriver,
} from '../services/moderationService';

const DEFAULT_DAY_COUNT = 30;
const MAX_DAY_COUNT = 36_500;

const USAGE = `Usage: npm run backend:moderate -- ACTION

  reports [DAYS]           List the reports of the last DAYS days (default ${DEFAULT_DAY_COUNT})
  reset-name DRIVER        Replace a display name with a neutral one
  reset-club-name CLUB_ID  Replace a club's name with a neutral one
  suspend DRIVER           Suspend an account, and end its holdings, club membership and friendships
  unsuspend DRIVER         Let a suspended account play again

DRIVER is a user ID or a display name.`;

const dayCountSchema = z.coerce.number().int().min(1).max(MAX_DAY_COUNT);

async function requireProfile(
  database: Database,
  idOrName: string,
): Promise<ProfileRow> {
  const userId = idSchema.safeParse(idOrName).data;
  const profile = userId
    ? await findProfile(database, userId)
    : await findProfileByName(database, idOrName);
  if (!profile) {
    throw new Error(`No driver has the ID or display name "${idOrName}"`);
  }
  return profile;
}

function formatReport(
  report: Awaited<ReturnType<typeof listReportDetails>>[number],
): string {
  const { userId, clubId, reportedName, currentName } = report;
  return [
    report.createdAt.toISOString(),
    report.reason,
    userId ? `driver ${userId}` : `club ${clubId}`,
    JSON.stringify(reportedName),
    currentName !== reportedName && `now ${JSON.stringify(currentName)}`,
    report.suspendedAt && 'suspended',
    report.clubOwnerId && `owner ${report.clubOwnerId}`,
    `reported by ${JSON.stringify(report.reporterName)}`,
  ]
    .filter(Boolean)
    .join('  ');
}

async function formatReports(
  database: Database,
  days: string | number,
  now: Date,
): Promise<string> {
  const dayCount = dayCountSchema.safeParse(days).data;
  if (!dayCount) {
    throw new Error(
      `DAYS is "${days}"; it must be an integer from 1 to ${MAX_DAY_COUNT}`,
    );
  }
  const reports = await listReportDetails(
    database,
    new Date(now.getTime() - dayCount * DAY_MS),
  );
  return (
    reports.map(formatReport).join('\n') ||
    `No reports in the last ${dayCount} days`
  );
}

/** Runs one action and returns its output. Throws if the arguments are invalid. */
export async function runModerationCommand(
  database: Database,
  [action = '--help', operand, ...extraOperands]: string[],
  now: Date,
): Promise<string> {
  if (action === '--help') {
    return USAGE;
  }
  if (action === 'reports' && extraOperands.length === 0) {
    return formatReports(database, operand ?? DEFAULT_DAY_COUNT, now);
  }
  if (operand === undefined || extraOperands.length > 0) {
    throw new Error(`Expected one operand after "${action}".\n\n${USAGE}`);
  }
  switch (action) {
    case 'reset-name': {
      const { userId, displayName } = await requireProfile(database, operand);
      return `Renamed "${displayName}" to "${await resetDriverName(database, userId)}"`;
    }
    case 'reset-club-name': {
      if (!idSchema.safeParse(operand).success) {
        throw createClubNotFoundError(operand);
      }
      return `Renamed club ${operand} to "${await resetClubName(database, operand)}"`;
    }
    case 'suspend': {
      const { userId, displayName } = await requireProfile(database, operand);
      await suspendDriver(database, userId, now);
      return `Suspended "${displayName}" (${userId})`;
    }
    case 'unsuspend': {
      const { userId, displayName } = await requireProfile(database, operand);
      await unsuspendDriver(database, userId);
      return `Unsuspended "${displayName}" (${userId})`;
    }
    default:
      throw new Error(`Unknown action "${action}".\n\n${USAGE}`);
  }
}
