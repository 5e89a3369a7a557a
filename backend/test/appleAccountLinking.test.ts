import { createTestSession } from '../../dev/backend/createTestSession';
import { runSharedTransaction } from '../src/database/transactions';
import {
  upsertUser,
  type UserIdentity,
} from '../src/repositories/userRepository';
import { APPLE_SUBJECT, setUpAppleSignIn } from './support/setUpAppleSignIn';
import { setUpTestServer } from './support/setUpTestServer';

const EMAIL = 'ana@example.com';
const VERIFIED_CLAIMS = { email: EMAIL, email_verified: true };

const server = setUpTestServer();
const { getAppleServer, signIn } = setUpAppleSignIn(server);

async function signInWithApple(...parameters: Parameters<typeof signIn>) {
  return (await signIn(...parameters)).account;
}

async function signInWithEmail(email = EMAIL) {
  return (await createTestSession(server.context, email)).account;
}

describe('a new Apple subject', () => {
  it.each([
    ['boolean flags', { ...VERIFIED_CLAIMS, is_private_email: false }],
    [
      'string flags',
      { email: EMAIL, email_verified: 'true', is_private_email: 'false' },
    ],
    ['upper case', { ...VERIFIED_CLAIMS, email: 'Ana@Example.com' }],
  ])('reaches the account of its address with %s', async (_, claims) => {
    const emailAccount = await signInWithEmail();

    expect(await signInWithApple(claims)).toEqual(emailAccount);
  });

  it('creates an account that an email link reaches', async () => {
    const appleAccount = await signInWithApple(VERIFIED_CLAIMS);

    expect(await signInWithEmail()).toEqual(appleAccount);
  });

  it.each([
    { email: EMAIL },
    { email: EMAIL, email_verified: false },
    { email: EMAIL, email_verified: 'false' },
    { ...VERIFIED_CLAIMS, is_private_email: true },
    { ...VERIFIED_CLAIMS, is_private_email: 'true' },
    { ...VERIFIED_CLAIMS, email: 'x8s@privaterelay.appleid.com' },
    { ...VERIFIED_CLAIMS, email: 'x8s@private.icloud.com' },
  ])('gets its own account without an address for %j', async claims => {
    await signInWithEmail(claims.email);

    expect(await signInWithApple(claims)).toMatchObject({ email: null });
  });

  it('reaches the account of its address if another subject is linked to it', async () => {
    const account = await signInWithApple(VERIFIED_CLAIMS);

    expect(await signInWithApple(VERIFIED_CLAIMS, 'other')).toEqual(account);
  });

  it('does not unlink the other subject', async () => {
    const account = await signInWithApple(VERIFIED_CLAIMS);
    await signInWithApple(VERIFIED_CLAIMS, 'other');

    expect(await signInWithApple()).toEqual(account);
  });
});

describe('a known Apple subject', () => {
  it('adds its address to an account that has none', async () => {
    const { id } = await signInWithApple();
    await signInWithApple(VERIFIED_CLAIMS);

    expect(await signInWithEmail()).toMatchObject({ id });
  });

  it('keeps both accounts if another account has its address', async () => {
    const expectedAccounts = [await signInWithApple(), await signInWithEmail()];

    expect([
      await signInWithApple(VERIFIED_CLAIMS),
      await signInWithEmail(),
    ]).toEqual(expectedAccounts);
  });

  it.each([{}, { ...VERIFIED_CLAIMS, email: 'new@example.com' }])(
    'keeps its account and address for the claims %j',
    async claims => {
      const account = await signInWithEmail();
      await signInWithApple(VERIFIED_CLAIMS);

      expect(await signInWithApple(claims)).toEqual(account);
    },
  );
});

it('creates one user for concurrent first sign-ins by both methods', async () => {
  const upsertInTransaction = (identity: UserIdentity) =>
    runSharedTransaction(server.context.database, transaction =>
      upsertUser(transaction, identity, new Date()),
    );

  for (let index = 0; index < 20; index++) {
    const email = `driver${index}@example.com`;
    const [appleUser, emailUser] = await Promise.all([
      upsertInTransaction({
        email,
        appleSubject: email,
        appleRefreshToken: '',
      }),
      upsertInTransaction({ email }),
    ]);
    expect(appleUser.id).toBe(emailUser.id);
  }
});

it("revokes Apple's token when a linked account is deleted", async () => {
  const { sessionToken } = await createTestSession(server.context, EMAIL);
  await signInWithApple(VERIFIED_CLAIMS);

  await server.createClient(sessionToken).callRoute('deleteAccount');

  expect(getAppleServer().state.revokedTokens).toEqual([
    `refresh-${APPLE_SUBJECT}`,
  ]);
});
