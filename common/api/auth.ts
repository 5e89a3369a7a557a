import { z } from 'zod';
import { accountSchema } from './account';
import { emailSchema, languageSchema } from './fields';
import type { RouteTable } from './routeDefinition';

export const SIGN_IN_LINK_LIFETIME_MINUTES = 15;

/** The mail links to `PUBLIC_URL/sign-in#token=TOKEN`. */
export const SIGN_IN_PATH = '/sign-in';

/** The landing page's button opens `hexmile://sign-in#token=TOKEN`. */
export const SIGN_IN_APP_URL = 'hexmile://sign-in';

const MAX_TOKEN_LENGTH = 4096;

const tokenSchema = z.string().trim().min(1).max(MAX_TOKEN_LENGTH);

const signInResultSchema = z.object({
  sessionToken: z.string(),
  account: accountSchema,
});

export type SignInResult = z.infer<typeof signInResultSchema>;

export const authRoutes = {
  requestSignInLink: {
    summary: 'Send a sign-in link by email',
    method: 'POST',
    path: '/auth/email',
    auth: 'none',
    body: z.object({ email: emailSchema, language: languageSchema }),
    status: 202,
  },
  verifySignInLink: {
    summary: "Exchange a sign-in link's token for a session",
    method: 'POST',
    path: '/auth/verify',
    auth: 'none',
    body: z.object({ email: emailSchema, token: tokenSchema }),
    status: 200,
    response: signInResultSchema,
  },
  createAppleNonce: {
    summary: 'Issue a single-use nonce for Sign in with Apple',
    method: 'POST',
    path: '/auth/apple/nonce',
    auth: 'none',
    status: 200,
    response: z.object({ nonce: z.string() }),
  },
  signInWithApple: {
    summary: 'Exchange an Apple identity token for a session',
    method: 'POST',
    path: '/auth/apple',
    auth: 'none',
    body: z.object({
      identityToken: tokenSchema,
      authorizationCode: tokenSchema,
      /** The issued nonce. The identity token holds its SHA-256 hash. */
      nonce: tokenSchema,
    }),
    status: 200,
    response: signInResultSchema,
  },
  signOut: {
    summary: 'Revoke the current session',
    method: 'POST',
    path: '/auth/sign-out',
    auth: 'session',
    status: 204,
  },
} as const satisfies RouteTable;
