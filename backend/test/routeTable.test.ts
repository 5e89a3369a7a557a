import type { InjectOptions } from 'fastify';
import fc from 'fast-check';
import { cellToParent } from 'h3-js';
import { z } from 'zod';
import {
  apiRoutes,
  type RouteDefinition,
  type RouteName,
} from '../../common/api';
import { createTestSession } from '../../dev/backend/createTestSession';
import { createClub } from './support/driverActions';
import { setUpTestServer } from './support/setUpTestServer';
import { createHttpRequest } from './support/testClient';
import { createUpload, getCellIds } from './support/testData';

const ROUTE_NAMES = Object.keys(apiRoutes) as RouteName[];
const REQUEST_PARTS = ['params', 'query', 'body'] as const;
const CELL_ID = getCellIds(0, 1)[0]!;

const server = setUpTestServer();

function listFieldNames(
  name: RouteName,
  part: (typeof REQUEST_PARTS)[number],
): string[] {
  const route: RouteDefinition = apiRoutes[name];
  const schema = route[part];
  return schema instanceof z.ZodObject ? Object.keys(schema.shape) : [];
}

describe('authentication', () => {
  it('is required on all but the listed routes', () => {
    expect(ROUTE_NAMES.filter(name => apiRoutes[name].auth === 'none')).toEqual(
      [
        'requestSignInLink',
        'verifySignInLink',
        'createAppleNonce',
        'signInWithApple',
        'getAccountExistence',
        'getSupportContact',
        'getHealth',
      ],
    );
  });

  it.each([undefined, 'unknown-token'])(
    'returns 401 on every other route for the token %s',
    async sessionToken => {
      for (const name of ROUTE_NAMES.filter(
        routeName => apiRoutes[routeName].auth !== 'none',
      )) {
        const error = await server
          .createClient(sessionToken)
          .getRouteError(name);
        expect({ name, ...error }).toMatchObject({
          name,
          status: 401,
          code: 'unauthorized',
        });
      }
    },
  );

  it('returns 403 on every game route until a profile is saved', async () => {
    const { sessionToken } = await createTestSession(
      server.context,
      'new@example.com',
    );
    for (const name of ROUTE_NAMES.filter(
      routeName => apiRoutes[routeName].auth === 'profile',
    )) {
      const error = await server.createClient(sessionToken).getRouteError(name);
      expect({ name, ...error }).toMatchObject({
        name,
        status: 403,
        code: 'profile_required',
      });
    }
  });
});

describe('bad input', () => {
  it.each<[string, InjectOptions, number, string]>([
    ['malformed JSON', { body: '{"email":' }, 400, 'invalid_request'],
    ['a missing body', {}, 400, 'invalid_request'],
    [
      'deeply nested JSON',
      { body: '['.repeat(50_000) + ']'.repeat(50_000) },
      400,
      'invalid_request',
    ],
    ['a malformed URL', { url: '/clubs/%E0/join' }, 400, 'invalid_request'],
    ['an unknown path', { url: '/unknown' }, 404, 'not_found'],
    [
      'a body over 256 KiB',
      { body: `"${'a'.repeat(256 * 1024)}"` },
      413,
      'body_too_large',
    ],
    [
      'a text body',
      { body: 'a', headers: { 'content-type': 'text/plain' } },
      415,
      'unsupported_media_type',
    ],
  ])(
    'refuses %s',
    async (_description, options, expectedStatus, expectedCode) => {
      const response = await server.app.inject({
        ...createHttpRequest('requestSignInLink', {}),
        ...options,
      });
      expect([response.statusCode, response.json().code]).toEqual([
        expectedStatus,
        expectedCode,
      ]);
    },
  );

  it('never returns a 5xx status when one field of a valid request is replaced', async () => {
    const hana = await server.createDriver('hana');
    const validValues: Record<string, unknown> = {
      ...createUpload(),
      ...(await createClub(hana)).params,
      ...(await server.createDriver('detour')).asTarget.params,
      ...{
        email: 'a@example.com',
        token: 'a',
        identityToken: 'a',
        authorizationCode: 'a',
        nonce: 'a',
      },
      ...{
        displayName: 'hana',
        carModelId: 1,
        hidePublic: false,
        name: 'Club',
        query: 'a',
        language: 'en',
        reason: 'cheating',
      },
      ...{ metric: 'area', scope: 'city', period: 'week', offset: 0 },
      sinceVersion: '1-0',
      ...{ ids: CELL_ID, cursor: CELL_ID, parentIds: cellToParent(CELL_ID, 3) },
    };
    const targets = ROUTE_NAMES.flatMap(name =>
      REQUEST_PARTS.flatMap(part =>
        listFieldNames(name, part).map(field => ({ name, field })),
      ),
    );
    const valueArbitrary = fc.oneof(
      fc.jsonValue({ maxDepth: 0, stringUnit: 'binary' }),
      fc.constantFrom<unknown>(
        'a\u0000b',
        "';--",
        '\\',
        '',
        [],
        {},
        [null],
        -1,
        0.5,
        2 ** 31,
        1e308,
      ),
      fc.constantFrom(
        '0000-01-01',
        '9999-12-31',
        '0000-01-01T00:00:00Z',
        '9999-12-31T23:59:59-23:59',
        'f'.repeat(15),
      ),
    );
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...targets),
        valueArbitrary,
        fc.uuid(),
        async ({ name, field }, value, id) => {
          const values: Record<string, unknown> = {
            ...validValues,
            id,
            [field]: value,
          };
          const parts = REQUEST_PARTS.filter(
            part => part in apiRoutes[name],
          ).map(part => [
            part,
            Object.fromEntries(
              listFieldNames(name, part).map(key => [key, values[key]]),
            ),
          ]);
          const response = await hana.sendRequest(
            name,
            Object.fromEntries(parts),
          );
          expect(response.statusCode).toBeLessThan(500);
        },
      ),
      { seed: 1, numRuns: 600, unbiased: true },
    );
  });
});

it('describes every route in /openapi.json', async () => {
  const { paths } = (await server.app.inject('/openapi.json')).json();
  for (const [name, { method, path }] of Object.entries(apiRoutes)) {
    expect(
      paths[path.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()].operationId,
    ).toBe(name);
  }
});
