import { randomUUID } from 'node:crypto';
import type { AxiosAdapter } from 'axios';
import { gridDisk, latLngToCell } from 'h3-js';
import type {
  DriveUpload,
  ProfileInput,
  RouteName,
  RouteRequest,
  SignInResult,
} from '../../common/api';
import { CELL_RESOLUTION } from '../../common/cells';
import { getUtcDay } from '../../common/seasons';
import type { FakeClock } from '../../dev/fakes/FakeClock';
import { createHttpClient } from '../../src/services/api/createHttpClient';

/** InMemoryApiServer, or the real backend. */
export interface TestApiServer {
  baseUrl: string;
  httpAdapter: AxiosAdapter;
  clock: FakeClock;
  /** Returns the token of the last link that was sent to `email`. */
  getSignInToken(email: string): string;
}

export type TestDriver = ReturnType<typeof createDriverClient>;

export const MONTEVIDEO_CITY_ID = '3441575';

const CENTER_CELL_ID = latLngToCell(-34.9, -56.17, CELL_RESOLUTION);

/** Returns a slice of one fixed spiral of cells in Montevideo. */
export function createCellIds(cellCount: number, startIndex = 0): string[] {
  const endIndex = startIndex + cellCount;
  const ringCount = Math.ceil(Math.sqrt(endIndex / 3));
  return gridDisk(CENTER_CELL_ID, ringCount).slice(startIndex, endIndex);
}

function createDriverClient(
  server: TestApiServer,
  { sessionToken, account }: SignInResult,
) {
  const httpClient = createHttpClient(server.baseUrl, server.httpAdapter);
  const sendRequest = <Name extends RouteName>(
    name: Name,
    request: RouteRequest<Name>,
  ) => httpClient.sendRequest(name, request, { sessionToken });

  return {
    id: account.id,
    email: account.email!,
    sessionToken,
    account,
    sendRequest,
    /** By default, the drive is 5 km long, crosses 3 cells and ends now. */
    uploadDrive: (overrides: Partial<DriveUpload> = {}) =>
      sendRequest('uploadDrive', {
        body: {
          id: randomUUID(),
          day: getUtcDay(server.clock.getTimeMs()),
          claimedAt: new Date(server.clock.getTimeMs()).toISOString(),
          distanceM: 5000,
          durationS: 10_800,
          cityId: MONTEVIDEO_CITY_ID,
          cellIds: createCellIds(3),
          ...overrides,
        },
      }),
  };
}

/** Signs in through the API. A new address yields an account without a profile. */
export async function signInTestDriver(
  server: TestApiServer,
  email = `${randomUUID()}@example.com`,
): Promise<TestDriver> {
  const httpClient = createHttpClient(server.baseUrl, server.httpAdapter);
  await httpClient.sendRequest('requestSignInLink', { body: { email } });
  const result = await httpClient.sendRequest('verifySignInLink', {
    body: { email, token: server.getSignInToken(email) },
  });
  return createDriverClient(server, result);
}

/** Creates a public driver in Montevideo without a car. */
export async function createTestDriver(
  server: TestApiServer,
  displayName: string,
  overrides: Partial<ProfileInput> = {},
): Promise<TestDriver> {
  const driver = await signInTestDriver(server);
  driver.account.profile = await driver.sendRequest('saveProfile', {
    body: {
      displayName,
      cityId: MONTEVIDEO_CITY_ID,
      carModelId: null,
      hidePublic: false,
      ...overrides,
    },
  });
  return driver;
}

export async function createFriendship(
  requester: TestDriver,
  recipient: TestDriver,
): Promise<void> {
  await requester.sendRequest('sendFriendRequest', {
    params: { userId: recipient.id },
  });
  await recipient.sendRequest('acceptFriendRequest', {
    params: { userId: requester.id },
  });
}
