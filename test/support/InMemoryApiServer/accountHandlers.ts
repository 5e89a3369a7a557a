import { randomUUID } from 'node:crypto';
import {
  SIGN_IN_LINK_LIFETIME_MINUTES,
  type Account,
} from '../../../common/api';
import { findCityById } from '../../../common/cities';
import { searchCities } from '../../../common/cities/citySearch';
import { createNameKey } from '../../../common/text';
import { MINUTE_MS } from '../../../common/units';
import { CAR_MODELS } from './fixtures';
import {
  assertOrReject,
  type RouteHandlers,
  type ServerState,
} from './serverState';

const MAX_CITY_RESULTS = 10;

function createAccount(state: ServerState, email: string | null): Account {
  const account = { id: randomUUID(), email, profile: null };
  state.accounts.push(account);
  return account;
}

function createSession(state: ServerState, account: Account) {
  const sessionToken = randomUUID();
  state.accountIdsBySessionToken.set(sessionToken, account.id);
  return { sessionToken, account };
}

export const accountHandlers: RouteHandlers = {
  requestSignInLink(state, { body }) {
    state.signInLinks.push({
      email: body.email,
      token: randomUUID(),
      expiresAtMs:
        state.clock.getTimeMs() + SIGN_IN_LINK_LIFETIME_MINUTES * MINUTE_MS,
    });
  },

  verifySignInLink(state, { body: { email, token } }) {
    const link = state.signInLinks.find(
      other => other.email === email && other.token === token,
    );
    assertOrReject(
      link && link.expiresAtMs > state.clock.getTimeMs(),
      'invalid_sign_in_link',
    );
    link.expiresAtMs = 0;
    const account = state.accounts.find(other => other.email === email);
    return createSession(state, account ?? createAccount(state, email));
  },

  createAppleNonce: () => ({ nonce: randomUUID() }),

  /** Accepts any credential, and creates a new account for it. */
  signInWithApple: state => createSession(state, createAccount(state, null)),

  signOut(state, { sessionToken }) {
    state.accountIdsBySessionToken.delete(sessionToken);
  },

  getAccount: (_state, { viewer }) => viewer,

  getAccountExistence: (state, { params }) => ({
    exists: state.accounts.some(({ id }) => id === params.userId),
  }),

  async saveProfile(state, { body, viewer }) {
    const isNameTaken = state.accounts.some(
      ({ id, profile }) =>
        id !== viewer.id &&
        profile &&
        createNameKey(profile.displayName) === createNameKey(body.displayName),
    );
    assertOrReject(!isNameTaken, 'display_name_taken');
    viewer.profile = {
      ...body,
      ...(await resolveHomeCity(state, viewer, body.cityId)),
      userId: viewer.id,
      car: CAR_MODELS.find(({ id }) => id === body.carModelId) ?? null,
      createdAt:
        viewer.profile?.createdAt ??
        new Date(state.clock.getTimeMs()).toISOString(),
    };
    return viewer.profile;
  },

  deleteAccount(state, { viewer }) {
    state.drives = state.drives.filter(drive => drive.uploader !== viewer);
    state.accounts = state.accounts.filter(account => account !== viewer);
  },

  async searchCities(_state, { query: { query, language } }) {
    const countryNames = new Intl.DisplayNames(language, { type: 'region' });
    const cities = await searchCities(query, MAX_CITY_RESULTS);
    return {
      cities: cities.map(city => ({
        ...city,
        countryName: countryNames.of(city.countryCode)!,
      })),
    };
  },
};

/** Falls back to the city of the account's first drive if `chosenCityId` is null. */
export async function resolveHomeCity(
  state: ServerState,
  account: Account,
  chosenCityId: string | null,
) {
  const firstDrive = state.listDrives(account).find(drive => drive.cityId);
  const cityId = chosenCityId ?? firstDrive?.cityId ?? null;
  const city = cityId === null ? null : await findCityById(cityId);
  return { cityId, city, countryCode: city?.countryCode ?? null };
}
