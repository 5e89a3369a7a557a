import type { FastifyInstance } from 'fastify';
import { accountDeletionTokens } from '../src/database/schema';
import { FORM_LIMIT } from '../src/http/rateLimits';
import {
  MAX_UNEXPIRED_DELETION_LINKS,
  sendDeletionLink,
} from '../src/services/deletionLinkService';
import { findTablesContaining } from './support/databaseInspection';
import { setUpTestServer, type TestDriver } from './support/setUpTestServer';

const server = setUpTestServer();
let hana: TestDriver;

beforeEach(async () => {
  hana = await server.createDriver('hana');
});

function postForm(
  url: string,
  fields: Record<string, string>,
  app: FastifyInstance = server.app,
) {
  return app.inject({
    method: 'POST',
    url,
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    body: new URLSearchParams(fields).toString(),
  });
}

/** Submits the addresses to a new instance and closes it, which waits for its mails. */
async function requestLinks(emails: string[], language = 'en') {
  const { app } = await server.createInstance({ DATABASE_POOL_SIZE: '2' });
  const responses = await Promise.all(
    emails.map(email =>
      postForm(`/delete-account?language=${language}`, { email }, app),
    ),
  );
  await app.close();
  return responses.map(({ statusCode, body }) => ({ statusCode, body }));
}

function confirmDeletion(token: string, confirmation = 'DELETE') {
  return postForm('/confirm-deletion', { token, confirmation });
}

async function hasAccount(): Promise<boolean> {
  return (await hana.sendRequest('getAccount')).statusCode === 200;
}

describe('POST /delete-account', () => {
  it('mails a link to a normalized address, in the language of the page', async () => {
    await requestLinks([` ${hana.email.toUpperCase()} `], 'es');
    expect(server.smtpSink.mails).toMatchObject([
      {
        to: hana.email,
        subject: 'Elimina tu cuenta de Hexmile',
        link: expect.stringContaining(
          'https://hexmile.test/confirm-deletion?language=es#token=',
        ),
      },
    ]);
  });

  it('mails nothing to an address without an account', async () => {
    await requestLinks(['nobody@example.com']);
    expect(server.smtpSink.mails).toEqual([]);
  });

  it('limits the mails to one account', async () => {
    await requestLinks(Array(5).fill(hana.email));
    expect(server.smtpSink.mails).toHaveLength(MAX_UNEXPIRED_DELETION_LINKS);
  });

  it('answers alike for an unknown address, an account, too many links and a refused mail', async () => {
    const { email: refusedEmail } = await server.createDriver('refused');
    server.smtpSink.refusalsByRecipient.set(refusedEmail, '550 5.1.1 Unknown');
    const [expectedResponse, ...responses] = await requestLinks([
      'nobody@example.com',
      refusedEmail,
      ...Array(5).fill(hana.email),
    ]);
    expect(responses).toEqual(
      Array(6).fill({ ...expectedResponse, statusCode: 200 }),
    );
  });

  it('answers before the mail is sent', async () => {
    const { app } = await server.createInstance();
    await postForm('/delete-account', { email: hana.email }, app);
    const mailCountAtResponse = server.smtpSink.mails.length;
    await app.close();
    expect([mailCountAtResponse, server.smtpSink.mails.length]).toEqual([0, 1]);
  });

  it('revokes the token of an undelivered mail', async () => {
    server.smtpSink.refusalsByRecipient.set(hana.email, '451 4.3.0 Try later');
    await requestLinks([hana.email]);
    expect(await server.context.database.$count(accountDeletionTokens)).toBe(0);
  });

  it('returns an invalid address in the form as text', async () => {
    expect(
      await postForm('/delete-account', { email: '"><script>' }),
    ).toMatchObject({
      statusCode: 400,
      body: expect.stringContaining('value="&quot;&gt;&lt;script&gt;"'),
    });
  });

  it('answers past the rate limit with a page', async () => {
    const responses = await requestLinks(Array(FORM_LIMIT + 1).fill('invalid'));
    expect(
      responses.filter(({ statusCode }) => statusCode === 429),
    ).toMatchObject([
      { body: expect.stringContaining('<h1>Too many tries</h1>') },
    ]);
  });
});

describe('a deletion link', () => {
  let token: string;

  beforeEach(async () => {
    await sendDeletionLink(server.context, hana.email, 'en');
    token = server.smtpSink.mails[0]!.token;
  });

  it('deletes every row of the account after confirmation', async () => {
    await hana.uploadDrive();
    const { body } = await confirmDeletion(token, ' delete ');
    expect(body).toContain('<h1>Your account is deleted</h1>');
    expect(
      await findTablesContaining(server.context.database, hana.userId),
    ).toEqual([]);
  });

  it.each(['GET', 'HEAD'] as const)(
    'stays usable after a %s request with every field',
    async method => {
      await server.app.inject({
        method,
        url: '/confirm-deletion',
        query: { token, confirmation: 'DELETE' },
      });
      expect((await confirmDeletion(token)).statusCode).toBe(200);
    },
  );

  it('deletes nothing without the confirmation word', async () => {
    await confirmDeletion(token, 'DELET');
    expect(await hasAccount()).toBe(true);
  });

  it('deletes nothing after 60 minutes', async () => {
    server.currentTime = '2026-10-14T16:30:00Z';
    await confirmDeletion(token);
    expect(await hasAccount()).toBe(true);
  });

  it('works once', async () => {
    await confirmDeletion(token);
    expect((await confirmDeletion(token)).body).toContain(
      '<h1>That link no longer works</h1>',
    );
  });

  it('cannot sign in', async () => {
    const body = { email: hana.email, token };
    expect(
      await hana.getRouteError('verifySignInLink', { body }),
    ).toMatchObject({ code: 'invalid_sign_in_link' });
  });

  it('is not stored in plain text', async () => {
    expect(await findTablesContaining(server.context.database, token)).toEqual(
      [],
    );
  });
});

it('deletes nothing for the token of a sign-in link', async () => {
  await hana.callRoute('requestSignInLink', { body: { email: hana.email } });
  await confirmDeletion(server.smtpSink.mails[0]!.token);
  expect(await hasAccount()).toBe(true);
});
