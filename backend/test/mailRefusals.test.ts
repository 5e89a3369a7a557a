import { setUpTestServer } from './support/setUpTestServer';

const EMAIL = 'hana@relay.example';

const server = setUpTestServer();

/** Requests a sign-in link while the mail server answers RCPT TO with `reply`. */
function getRequestError(reply: string) {
  server.smtpSink.refusalsByRecipient.set(EMAIL, reply);
  return server
    .createClient()
    .getRouteError('requestSignInLink', { body: { email: EMAIL } });
}

it.each([
  '550 5.1.1 User unknown in relay recipient table',
  '553 5.1.3 Bad recipient address syntax',
  '556 5.1.10 Domain does not accept mail',
  '550 5.2.1 Mailbox disabled',
  '550 Unrouteable address',
  `550 No mailbox ${EMAIL}`,
])('returns email_refused for the reply "%s"', async reply => {
  expect(await getRequestError(reply)).toMatchObject({
    status: 400,
    code: 'email_refused',
    field: 'email',
  });
});

it.each([
  '550 5.7.1 Relaying denied',
  '550 5.4.5 Daily sending quota exceeded',
  '553 5.1.8 Sender address rejected',
  '550 relay not permitted',
  '550 Sending quota exceeded',
  '554 Transaction failed',
  '450 4.1.1 Recipient lookup failed',
])('returns 503 for the reply "%s"', async reply => {
  expect(await getRequestError(reply)).toMatchObject({
    status: 503,
    code: 'service_unavailable',
  });
});

describe('the log of denied relaying', () => {
  beforeEach(() => getRequestError(`550 5.7.1 <${EMAIL}>: Relaying denied`));

  it('has an error with the SMTP command and status codes', () => {
    expect(server.logLines.map(line => JSON.parse(line))).toContainEqual(
      expect.objectContaining({
        level: server.context.logger.levels.values.error,
        err: expect.objectContaining({
          command: 'RCPT TO',
          responseCode: 550,
          enhancedStatus: '5.7.1',
        }),
      }),
    );
  });

  it('omits the address that the reply quotes', () => {
    expect(server.logLines.join('')).not.toContain(EMAIL);
  });
});
