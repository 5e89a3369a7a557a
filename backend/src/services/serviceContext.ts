import type { Logger } from 'pino';
import { getSeasonId } from '../../../common/seasons';
import type { AppleClient } from '../apple/AppleClient';
import type { Database } from '../database/connection';
import type { Mailer } from '../mail/mailer';

export interface ServiceContext {
  database: Database;
  mailer: Mailer;
  /** Null if Sign in with Apple is not configured. */
  appleClient: AppleClient | null;
  logger: Logger;
  publicUrl: string;
  supportEmail: string;
  getCurrentTime(): Date;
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
