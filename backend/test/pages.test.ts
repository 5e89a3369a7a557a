import { PAGE_NAMES } from '../../common/api';
import { setUpSharedTestServer } from './support/setUpTestServer';
import { createTestClient } from './support/testClient';

const server = setUpSharedTestServer();

describe.each(PAGE_NAMES)('GET /%s', name => {
  it.each([
    ['', undefined, 'en'],
    ['', 'es-UY,es;q=0.9,en;q=0.8', 'es'],
    ['', 'ca-ES, es;q=0.9', 'es'],
    ['', 'en-ES,es;q=0.9', 'en'],
    ['?language=es', 'en-GB', 'es'],
    ['?language=%3Cscript%3E', 'cs', 'en'],
  ])(
    'answers the query %j with Accept-Language %j in %s',
    async (query, acceptLanguage, expectedLanguage) => {
      const { body } = await server.app.inject({
        url: `/${name}${query}`,
        headers: acceptLanguage ? { 'accept-language': acceptLanguage } : {},
      });
      expect(body).toContain(`<html lang="${expectedLanguage}">`);
    },
  );

  it("links to the sender's address by default", async () => {
    const { body } = await server.app.inject(`/${name}`);
    expect(body).toContain('href="mailto:sign-in@hexmile.test"');
  });

  it('refers only to pages and fonts that this server serves', async () => {
    const { body } = await server.app.inject(`/${name}`);
    const urls = body.match(/(?<=href="|url\()(?!#|data:|mailto:)[^")]+/g)!;
    const responses = await Promise.all(
      urls.map(url => server.app.inject(`/${url}`)),
    );
    expect(new Set(responses.map(response => response.statusCode))).toEqual(
      new Set([200]),
    );
  });
});

it.each([
  [{}, 'sign-in@hexmile.test'],
  [{ MAIL_FROM: '"Hexmile, Inc." <root@localhost>' }, 'root@localhost'],
  [{ SUPPORT_EMAIL: 'help@hexmile.test' }, 'help@hexmile.test'],
])('answers GET /support for %j with %s', async (environment, email) => {
  const { app } = await server.createInstance(environment);
  expect(await createTestClient(app).callRoute('getSupportContact')).toEqual({
    email,
  });
});

it('accepts a form body on no API route', async () => {
  const { statusCode } = await server.app.inject({
    method: 'POST',
    url: '/auth/email',
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    body: 'email=ana@example.com',
  });
  expect(statusCode).toBe(415);
});
