import type {
  accountRoutes,
  authRoutes,
  catalogRoutes,
} from '../../../common/api';
import { listCarModels } from '../catalog/carCatalog';
import { searchCityCatalog } from '../catalog/cityCatalog';
import {
  deleteAccount,
  getAccountExistence,
} from '../services/accountDeletionService';
import {
  createAppleNonce,
  signInWithApple,
} from '../services/appleSignInService';
import {
  sendSignInLink,
  verifySignInLink,
} from '../services/emailSignInService';
import { saveProfile } from '../services/profileService';
import { toAccount } from '../services/responseMappers';
import { revokeSession } from '../services/sessionService';
import type { RouteHandlers } from './routeHandler';

export const authHandlers: RouteHandlers<keyof typeof authRoutes> = {
  requestSignInLink: (context, { body }) =>
    sendSignInLink(context, body.email, body.language),
  verifySignInLink: (context, { body }) =>
    verifySignInLink(context, body.email, body.token),
  createAppleNonce: async context => ({
    nonce: await createAppleNonce(context),
  }),
  signInWithApple: (context, { body }) => signInWithApple(context, body),
  signOut: (context, { session }) => revokeSession(context, session),
};

export const accountHandlers: RouteHandlers<keyof typeof accountRoutes> = {
  getAccount: (_context, { session }) => toAccount(session),
  getAccountExistence: (context, { params }) =>
    getAccountExistence(context, params.userId),
  saveProfile: (context, { session, body }) =>
    saveProfile(context, session.userId, body),
  deleteAccount: (context, { session }) =>
    deleteAccount(context, session.userId),
};

export const catalogHandlers: RouteHandlers<keyof typeof catalogRoutes> = {
  searchCities: async (_context, { query }) => ({
    cities: await searchCityCatalog(query.query, query.language),
  }),
  listCarModels: async () => ({ carModels: listCarModels() }),
};
