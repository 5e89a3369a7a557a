import { decodeJwt, UnsecuredJWT } from 'jose';
import { generateSigningKeys } from './support/fakeAppleServer';
import { APPLE_SUBJECT, setUpAppleSignIn } from './support/setUpAppleSignIn';
import { setUpTestServer } from './support/setUpTestServer';

const server = setUpTestServer();
const { getAppleServer, createCredential, signIn } = setUpAppleSignIn(server);

function getSignInError(body: object) {
  return server.createClient().getRouteError('signInWithApple', { body });
}

function describeRejection(field: string) {
  return { status: 400, code: 'invalid_apple_credential', field };
}

describe('POST /auth/apple', () => {
  it('returns a session for the same account on each sign-in', async () => {
    const { account } = await signIn();
    const { sessionToken } = await signIn();
    expect(
      await server.createClient(sessionToken).callRoute('getAccount'),
    ).toEqual(account);
  });

  it.each([
    ['another issuer', { iss: 'https://issuer.example' }, 'identityToken'],
    ['another audience', { aud: 'com.example.other' }, 'identityToken'],
    ['a past expiry', { exp: 1_000_000_000 }, 'identityToken'],
    ['no expiry', { exp: undefined }, 'identityToken'],
    ['another nonce', { nonce: 'other' }, 'nonce'],
    ['no nonce', { nonce: undefined }, 'nonce'],
    ['another subject than the code', { sub: 'other' }, 'authorizationCode'],
  ])(
    'rejects an identity token with %s',
    async (_description, claims, expectedField) => {
      expect(
        await getSignInError(await createCredential(claims)),
      ).toMatchObject(describeRejection(expectedField));
    },
  );

  it('rejects a signature by another key', async () => {
    const credential = await createCredential();
    const identityToken = await getAppleServer().signIdentityToken(
      decodeJwt(credential.identityToken),
      generateSigningKeys().privateKey,
    );
    expect(
      await getSignInError({ ...credential, identityToken }),
    ).toMatchObject(describeRejection('identityToken'));
  });

  it('rejects an unsigned identity token', async () => {
    const credential = await createCredential();
    const identityToken = new UnsecuredJWT(
      decodeJwt(credential.identityToken),
    ).encode();
    expect(
      await getSignInError({ ...credential, identityToken }),
    ).toMatchObject(describeRejection('identityToken'));
  });

  it('rejects a replayed nonce', async () => {
    const credential = await createCredential();
    await server
      .createClient()
      .callRoute('signInWithApple', { body: credential });
    const authorizationCode =
      getAppleServer().issueAuthorizationCode(APPLE_SUBJECT);
    expect(
      await getSignInError({ ...credential, authorizationCode }),
    ).toMatchObject(describeRejection('nonce'));
  });

  it('rejects an expired nonce', async () => {
    const credential = await createCredential();
    server.currentTime = '2026-10-14T15:45:00Z';
    expect(await getSignInError(credential)).toMatchObject(
      describeRejection('nonce'),
    );
  });

  it('rejects an unknown authorization code', async () => {
    const credential = {
      ...(await createCredential()),
      authorizationCode: 'unknown',
    };
    expect(await getSignInError(credential)).toMatchObject(
      describeRejection('authorizationCode'),
    );
  });

  it('returns 503 while Apple is unavailable', async () => {
    getAppleServer().state.isAvailable = false;
    expect(await getSignInError(await createCredential())).toMatchObject({
      status: 503,
    });
  });

  it('returns 404 if Apple is not configured', async () => {
    server.context.appleClient = null;
    expect(
      await server.createClient().getRouteError('createAppleNonce'),
    ).toMatchObject({ status: 404 });
  });
});

describe('DELETE /account of an Apple user', () => {
  it('revokes the refresh token', async () => {
    await server
      .createClient((await signIn()).sessionToken)
      .callRoute('deleteAccount');
    expect(getAppleServer().state.revokedTokens).toEqual([
      `refresh-${APPLE_SUBJECT}`,
    ]);
  });

  it('deletes the account while Apple is unavailable', async () => {
    const client = server.createClient((await signIn()).sessionToken);
    getAppleServer().state.isAvailable = false;
    await client.callRoute('deleteAccount');
    expect(await client.getRouteError('getAccount')).toMatchObject({
      status: 401,
    });
  });
});
