import { parseConfig, type Config } from '../../backend/src/config';

/** Returns the configuration of a server that listens on the loopback interface only. */
export function createLocalConfig(
  environment: { DATABASE_URL: string; SMTP_URL: string } & Partial<
    Record<keyof Config, string>
  >,
): Config {
  return parseConfig({
    MAIL_FROM: 'Hexmile <sign-in@hexmile.test>',
    PUBLIC_URL: 'https://hexmile.test',
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'warn',
    ...environment,
  });
}
