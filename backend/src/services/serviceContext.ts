import type { Logger } from 'pino';
import {
  getPeriodDays,
  getSeasonId,
  getUtcDay,
  type Period,
} from '../../../common/seasons';
import type { AppleClient } from '../apple/AppleClient';
import type { Database } from '../database/connection';
import type { Mailer } from '../mail/mailer';
import type { PeriodSelection } from '../repositories/boardKeys';
import { overlapsInAnyTimeZone } from './localDays';

export interface ServiceContext {
  database: Database;
  mailer: Mailer;
  /** Null if Sign in with Apple is not configured. */
  appleClient: AppleClient | null;
  logger: Logger;
  publicUrl: string;
  getCurrentTime(): Date;
}

export interface PeriodQuery {
  period: Period;
  day?: string;
}

export function getCurrentSeasonId(context: ServiceContext): string {
  return getSeasonId(context.getCurrentTime().getTime());
}

export function getExpiryTime(
  context: ServiceContext,
  lifetimeMs: number,
): Date {
  return new Date(context.getCurrentTime().getTime() + lifetimeMs);
}

/** Falls back to the UTC date if the period that contains `day` is not current in any time zone. */
export function selectPeriod(
  context: ServiceContext,
  { period, day }: PeriodQuery,
): PeriodSelection {
  const nowMs = context.getCurrentTime().getTime();
  const isDayUsable =
    day !== undefined &&
    period !== 'season' &&
    overlapsInAnyTimeZone(getPeriodDays(period, day), nowMs, nowMs);
  return {
    period,
    day: isDayUsable ? day : getUtcDay(nowMs),
    seasonId: getSeasonId(nowMs),
  };
}
