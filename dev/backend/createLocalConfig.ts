import { parseConfig, type Config } from '../../backend/src/config';

/** The settings of a server that listens on the loopback interface only. */
export const LOCAL_ENVIRONMENT = {
  MAIL_FROM: 'Hexmile <sign-in@hexmile.test>',
  PUBLIC_URL: 'https://hexmile.test',
  HOST: '127.0.0.1',
  PORT: '0',
  LOG_LEVEL: 'warn',
};

export function createLocalConfig(
  environment: { DATABASE_URL: string; SMTP_URL: string } & Partial<
    Record<keyof Config, string>
  >,
): Config {
  return parseConfig({ ...LOCAL_ENVIRONMENT, ...environment });
}
