import { ROUTE_LIMITS } from '../src/http/rateLimits';
import { getHeldCells } from './support/driverActions';
import { setUpTestServer, type TestDriver } from './support/setUpTestServer';
import { createHttpRequest } from './support/testClient';
import { getCellIds } from './support/testData';

const CELL_ID = getCellIds(0, 1)[0]!;

const server = setUpTestServer();

describe('rate limits', () => {
  /** Returns the status of the last of `requestCount` requests. */
  async function sendNonceRequests(
    requestCount: number,
    remoteAddress: string,
    forwardedFor: string,
  ) {
    const request = {
      ...createHttpRequest('createAppleNonce', {}),
      remoteAddress,
      headers: { 'x-forwarded-for': forwardedFor },
    };
    const responses = await Promise.all(
      Array.from({ length: requestCount }, () => server.app.inject(request)),
    );
    return responses.at(-1)!.statusCode;
  }

  describe('after an account has used its holder lookups', () => {
    const request = { query: { ids: CELL_ID } };
    let hana: TestDriver;

    beforeEach(async () => {
      hana = await server.createDriver('hana');
      await Promise.all(
        Array.from({ length: ROUTE_LIMITS.getCellHolders! }, () =>
          hana.callRoute('getCellHolders', request),
        ),
      );
    });

    it('refuses its next lookup with a Retry-After header', async () => {
      const response = await hana.sendRequest('getCellHolders', request);
      expect(response.json().code).toBe('rate_limited');
      expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
    });

    it("answers another account's lookup", async () => {
      const detour = await server.createDriver('detour');
      expect(await getHeldCells(detour, [CELL_ID])).toEqual([]);
    });
  });

  it('accepts two sign-in link requests from each of 50 users at one address', async () => {
    const responses = await Promise.all(
      Array.from({ length: 100 }, (_, index) =>
        server.app.inject({
          ...createHttpRequest('requestSignInLink', {
            body: { email: `user${index % 50}@example.com` },
          }),
          remoteAddress: '198.51.100.2',
        }),
      ),
    );
    expect(new Set(responses.map(response => response.statusCode))).toEqual(
      new Set([202]),
    );
  });

  it('limits each client behind a trusted proxy separately', async () => {
    await sendNonceRequests(
      ROUTE_LIMITS.createAppleNonce!,
      '10.0.0.1',
      '203.0.113.1',
    );
    expect(await sendNonceRequests(1, '10.0.0.1', '203.0.113.1')).toBe(429);
    expect(await sendNonceRequests(1, '10.0.0.1', '203.0.113.2')).not.toBe(429);
  });

  it('ignores X-Forwarded-For from an untrusted address', async () => {
    await sendNonceRequests(
      ROUTE_LIMITS.createAppleNonce!,
      '198.51.100.1',
      '203.0.113.3',
    );
    expect(await sendNonceRequests(1, '198.51.100.1', '203.0.113.4')).toBe(429);
  });
});
