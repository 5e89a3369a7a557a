import { generateKeyPairSync } from 'node:crypto';
import { parseConfig } from '../src/config';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://hexmile@database.example/hexmile',
  SMTP_URL: 'smtps://user:secret@mail.example',
  MAIL_FROM: 'Hexmile <sign-in@hexmile.example>',
  PUBLIC_URL: 'https://hexmile.example',
};

describe('parseConfig', () => {
  it('names every missing variable in one error', () => {
    expect(() => parseConfig({})).toThrow(
      /DATABASE_URL: is required; SMTP_URL: .+; MAIL_FROM: .+; PUBLIC_URL: /,
    );
  });

  it('uses the default for a blank variable', () => {
    expect(parseConfig({ ...ENVIRONMENT, PORT: ' ' }).PORT).toBe(3000);
  });

  it('removes a trailing slash and line break from PUBLIC_URL', () => {
    expect(
      parseConfig({ ...ENVIRONMENT, PUBLIC_URL: 'https://hexmile.example/\r' })
        .PUBLIC_URL,
    ).toBe('https://hexmile.example');
  });

  it.each([
    ['DATABASE_URL', 'mysql://database.example'],
    ['SMTP_URL', 'mail.example'],
    ['PUBLIC_URL', 'hexmile.example'],
    ['PORT', '70000'],
    ['TRUSTED_PROXIES', 'true'],
    ['ANDROID_CERT_FINGERPRINTS', 'AB:CD'],
    ['APPLE_PRIVATE_KEY', 'not a key'],
  ])('rejects %s=%s', (name, value) => {
    expect(() => parseConfig({ ...ENVIRONMENT, [name]: value })).toThrow(name);
  });

  it('rejects incomplete Apple settings', () => {
    expect(() => parseConfig({ ...ENVIRONMENT, APPLE_KEY_ID: 'KEY' })).toThrow(
      /APPLE_TEAM_ID.+APPLE_PRIVATE_KEY/,
    );
  });

  it('reads an Apple key whose line breaks are escaped', () => {
    const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
    const pem = privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
    const config = parseConfig({
      ...ENVIRONMENT,
      APPLE_TEAM_ID: 'TEAM',
      APPLE_KEY_ID: 'KEY',
      APPLE_PRIVATE_KEY: pem.replaceAll('\n', '\\n'),
    });
    expect(config.APPLE_PRIVATE_KEY?.equals(privateKey)).toBe(true);
  });
});
