import { startSmtpSink } from '../../dev/backend/smtpSink';
import { findTablesContaining } from './support/databaseInspection';
import { setUpTestServer } from './support/setUpTestServer';

const EMAIL = 'hana@example.com';

const server = setUpTestServer();

async function requestMail(email = EMAIL, language?: 'es') {
  await server
    .createClient()
    .callRoute('requestSignInLink', { body: { email, language } });
  return server.smtpSink.mails.at(-1)!;
}

function verifyToken(token: string, email = EMAIL) {
  return server
    .createClient()
    .callRoute('verifySignInLink', { body: { email, token } });
}

function getRequestError(email = EMAIL) {
  return server
    .createClient()
    .getRouteError('requestSignInLink', { body: { email } });
}

async function signIn(email = EMAIL) {
  const { token } = await requestMail(email);
  return verifyToken(token, email);
}

describe('POST /auth/email', () => {
  it('mails the same link as text and HTML', async () => {
    const mail = await requestMail();
    expect(mail).toMatchObject({ to: EMAIL, subject: 'Sign in to Hexmile' });
    expect(mail.link).toMatch(
      /^https:\/\/hexmile\.test\/sign-in#token=[\w-]{43}$/,
    );
    expect(mail.html).toContain(`href="${mail.link}"`);
  });

  it('writes the mail in the requested language', async () => {
    expect((await requestMail(EMAIL, 'es')).subject).toBe(
      'Inicia sesión en Hexmile',
    );
  });

  it('sends at most 5 unused links to one address, also under concurrency', async () => {
    const responses = await Promise.all(
      Array.from({ length: 8 }, () =>
        server
          .createClient()
          .sendRequest('requestSignInLink', { body: { email: EMAIL } }),
      ),
    );
    const refusals = responses.filter(response => response.statusCode === 429);
    expect(server.smtpSink.mails).toHaveLength(5);
    expect(refusals.map(response => response.headers['retry-after'])).toEqual([
      '900',
      '900',
      '900',
    ]);
  });

  it('returns 503 during an SMTP outage, and sends again after it', async () => {
    await server.smtpSink.close();
    for (let attemptCount = 0; attemptCount < 6; attemptCount++) {
      expect(await getRequestError()).toMatchObject({
        status: 503,
        code: 'service_unavailable',
      });
    }
    server.smtpSink = await startSmtpSink(server.smtpSink.port);
    expect((await requestMail()).to).toBe(EMAIL);
  });
});

describe('POST /auth/verify', () => {
  it('creates an account without a profile', async () => {
    const { sessionToken, account } = await signIn();
    expect(account).toEqual({
      id: expect.any(String),
      email: EMAIL,
      profile: null,
    });
    expect(
      await server.createClient(sessionToken).callRoute('getAccount'),
    ).toEqual(account);
  });

  it('ignores case and surrounding spaces in the address', async () => {
    const { account } = await signIn();
    expect((await signIn(' Hana@Example.COM ')).account.id).toBe(account.id);
  });

  it('accepts a token only once, also under concurrency', async () => {
    const { token } = await requestMail();
    const results = await Promise.allSettled([
      verifyToken(token),
      verifyToken(token),
      verifyToken(token),
    ]);
    expect(
      results.filter(result => result.status === 'fulfilled'),
    ).toHaveLength(1);
  });

  it('rejects a token after 15 minutes', async () => {
    const { token } = await requestMail();
    server.currentTime = '2026-10-14T15:45:00Z';
    await expect(verifyToken(token)).rejects.toThrow('invalid_sign_in_link');
  });

  it('rejects a token for another address without consuming it', async () => {
    const { token } = await requestMail();
    await expect(verifyToken(token, 'other@example.com')).rejects.toThrow(
      'invalid_sign_in_link',
    );
    await expect(verifyToken(token)).resolves.toHaveProperty('sessionToken');
  });

  it('accepts a token whose link was opened', async () => {
    const { link, token } = await requestMail();
    await server.app.inject(new URL(link).pathname);
    await expect(verifyToken(token)).resolves.toHaveProperty('sessionToken');
  });

  it.each([
    ['link', async () => (await requestMail()).token],
    ['session', async () => (await signIn()).sessionToken],
  ])('does not store a %s token in plain text', async (_kind, createToken) => {
    const token = await createToken();
    expect(await findTablesContaining(server.context.database, token)).toEqual(
      [],
    );
  });
});

describe('sessions', () => {
  it('revokes only the current session on sign-out', async () => {
    const firstClient = server.createClient((await signIn()).sessionToken);
    const secondClient = server.createClient((await signIn()).sessionToken);
    await firstClient.callRoute('signOut');
    expect(await firstClient.getRouteError('getAccount')).toMatchObject({
      status: 401,
    });
    expect(await secondClient.callRoute('getAccount')).toMatchObject({
      email: EMAIL,
    });
  });

  it('expires after 180 days without a request', async () => {
    const hana = await server.createDriver('hana');
    server.currentTime = '2027-04-13T00:00:00Z';
    expect(await hana.getRouteError('getAccount')).toMatchObject({
      status: 401,
    });
  });

  it('stays valid while it is used', async () => {
    const hana = await server.createDriver('hana');
    for (const time of ['2027-03-01T00:00:00Z', '2027-08-01T00:00:00Z']) {
      server.currentTime = time;
      expect(await hana.callRoute('getAccount')).toMatchObject({
        id: hana.userId,
      });
    }
  });
});
