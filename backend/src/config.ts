import { createPrivateKey } from 'node:crypto';
import parseAddresses from 'nodemailer/lib/addressparser';
import { z } from 'zod';

const commaSeparatedSchema = z
  .string()
  .transform(text => text.split(',').map(item => item.trim()));

const privateKeySchema = z.string().transform((pem, context) => {
  try {
    // Many hosts accept only single-line values, in which a line break is written as \n.
    return createPrivateKey(pem.replaceAll('\\n', '\n'));
  } catch (error) {
    context.addIssue(`must be a private key in PEM format (${String(error)})`);
    return z.NEVER;
  }
});

const mailboxSchema = z.string().includes('@', 'must contain an email address');

const PRIVATE_ADDRESS_RANGES = ['loopback', 'linklocal', 'uniquelocal'];

const proxyAddressSchema = z.union(
  [z.enum(PRIVATE_ADDRESS_RANGES), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must list IP addresses or CIDR ranges',
);

const fingerprintSchema = z
  .string()
  .toUpperCase()
  .regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, 'must list SHA-256 fingerprints');

const storeUrlSchema = z
  .url({ protocol: /^https$/, error: 'must be an https:// URL' })
  .optional();

const environmentSchema = z
  .object({
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
    SMTP_URL: z.url({
      protocol: /^smtps?$/,
      error: 'must be an smtp:// or smtps:// URL',
    }),
    MAIL_FROM: mailboxSchema,
    SUPPORT_EMAIL: mailboxSchema.optional(),
    PUBLIC_URL: z
      .url({
        protocol: /^https?$/,
        error: 'must be an http:// or https:// URL',
      })
      .transform(url => url.replace(/\/+$/, '')),
    HOST: z.string().default('0.0.0.0'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    DATABASE_POOL_SIZE: z.coerce.number().int().min(1).default(10),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
    TRUSTED_PROXIES: commaSeparatedSchema
      .pipe(z.array(proxyAddressSchema))
      .default(PRIVATE_ADDRESS_RANGES),
    APP_ID: z.string().default('app.hexmile'),
    APP_STORE_URL: storeUrlSchema,
    PLAY_STORE_URL: storeUrlSchema,
    ANDROID_CERT_FINGERPRINTS: commaSeparatedSchema
      .pipe(z.array(fingerprintSchema))
      .default([]),
    APPLE_TEAM_ID: z.string().optional(),
    APPLE_KEY_ID: z.string().optional(),
    APPLE_PRIVATE_KEY: privateKeySchema.optional(),
  })
  .superRefine((config, context) => {
    if (!config.APPLE_KEY_ID && !config.APPLE_PRIVATE_KEY) {
      return;
    }
    for (const name of [
      'APPLE_TEAM_ID',
      'APPLE_KEY_ID',
      'APPLE_PRIVATE_KEY',
    ] as const) {
      if (!config[name]) {
        context.addIssue({
          code: 'custom',
          path: [name],
          message: 'is required for Sign in with Apple',
        });
      }
    }
  });

export type Config = z.output<typeof environmentSchema>;

/** Treats blank variables as unset. Throws one error that names every invalid variable. */
export function parseConfig(
  environment: Record<string, string | undefined>,
): Config {
  const entries = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const result = environmentSchema.safeParse(Object.fromEntries(entries), {
    error: issue => (issue.input === undefined ? 'is required' : undefined),
  });
  if (!result.success) {
    const descriptions = result.error.issues.map(
      issue => `${String(issue.path[0])}: ${issue.message}`,
    );
    throw new Error(`Invalid configuration. ${descriptions.join('; ')}`);
  }
  return result.data;
}

/** Returns the address of SUPPORT_EMAIL, or else of MAIL_FROM, without a display name. */
export function getSupportEmail(config: Config): string {
  const mailbox = config.SUPPORT_EMAIL ?? config.MAIL_FROM;
  return parseAddresses(mailbox, { flatten: true })[0]?.address || mailbox;
}
