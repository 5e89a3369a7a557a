import { randomUUID } from 'node:crypto';
import {
  SIGN_IN_LINK_LIFETIME_MINUTES,
  type accountRoutes,
  type Account,
  type authRoutes,
} from '../../../common/api';
import { MINUTE_MS } from '../../../common/units';
import { getCarModel, getCitySummary } from './catalogHandlers';
import { removeMember } from './clubHandlers';
import {
  assertOrReject,
  type RouteHandlers,
  type ServerState,
} from './serverState';

function createAccount(state: ServerState, email: string | null): Account {
  const account = { id: randomUUID(), email, profile: null };
  state.accounts.set(account.id, account);
  return account;
}

function createSession(state: ServerState, account: Account) {
  const sessionToken = randomUUID();
  state.accountIdsBySessionToken.set(sessionToken, account.id);
  return { sessionToken, account };
}

export const authHandlers: RouteHandlers<keyof typeof authRoutes> = {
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
    const account = [...state.accounts.values()].find(
      other => other.email === email,
    );
    return createSession(state, account ?? createAccount(state, email));
  },

  createAppleNonce: () => ({ nonce: randomUUID() }),

  /** Accepts any credential, and creates a new account for it. */
  signInWithApple: state => createSession(state, createAccount(state, null)),

  signOut(state, { sessionToken }) {
    state.accountIdsBySessionToken.delete(sessionToken);
  },
};

export const accountHandlers: RouteHandlers<keyof typeof accountRoutes> = {
  getAccount: (state, { viewerId }) => state.accounts.get(viewerId)!,

  async saveProfile(state, { body, viewerId }) {
    const isNameTaken = state
      .listProfiles()
      .some(
        other =>
          other.userId !== viewerId &&
          other.displayName.toLowerCase() === body.displayName.toLowerCase(),
      );
    assertOrReject(!isNameTaken, 'display_name_taken');
    const account = state.accounts.get(viewerId)!;
    const cityId =
      body.cityId ??
      state.drives.find(drive => drive.userId === viewerId && drive.cityId)
        ?.cityId ??
      null;
    const city = cityId === null ? null : await getCitySummary(cityId);
    account.profile = {
      ...body,
      userId: viewerId,
      cityId,
      city,
      countryCode: city?.countryCode ?? null,
      car: body.carModelId === null ? null : getCarModel(body.carModelId),
      createdAt: account.profile?.createdAt ?? state.getTimestamp(),
    };
    return account.profile;
  },

  deleteAccount(state, { viewerId }) {
    removeMember(state, viewerId);
    state.drives = state.drives.filter(drive => drive.userId !== viewerId);
    state.friendships = state.friendships.filter(
      ({ requesterId, recipientId }) =>
        ![requesterId, recipientId].includes(viewerId),
    );
    state.accounts.delete(viewerId);
  },
};
