import { APPLE_ORIGIN, AppleClient } from './apple/AppleClient';
import { getSupportEmail, type Config } from './config';
import { closeDatabase, connectDatabase } from './database/connection';
import { createLogger } from './logger';
import { createSmtpMailer } from './mail/mailer';
import type { ServiceContext } from './services/serviceContext';

function createAppleClient(config: Config): AppleClient | null {
  const {
    APP_ID: bundleId,
    APPLE_TEAM_ID: teamId,
    APPLE_KEY_ID: keyId,
    APPLE_PRIVATE_KEY: privateKey,
  } = config;
  return teamId && keyId && privateKey
    ? new AppleClient({
        origin: APPLE_ORIGIN,
        bundleId,
        teamId,
        keyId,
        privateKey,
      })
    : null;
}

export function createServiceContext(
  config: Config,
  logger = createLogger(config.LOG_LEVEL),
): ServiceContext {
  return {
    database: connectDatabase(
      config.DATABASE_URL,
      config.DATABASE_POOL_SIZE,
      logger,
    ),
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    appleClient: createAppleClient(config),
    logger,
    publicUrl: config.PUBLIC_URL,
    supportEmail: getSupportEmail(config),
    getCurrentTime: () => new Date(),
  };
}

export async function closeServiceContext(
  context: ServiceContext,
): Promise<void> {
  context.mailer.close();
  await closeDatabase(context.database);
}
