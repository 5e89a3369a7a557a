import { createHash } from 'node:crypto';
import { setUpTestServer } from './support/setUpTestServer';

const FINGERPRINT = Array(32).fill('AB').join(':');

const server = setUpTestServer({
  APPLE_TEAM_ID: 'TEAM123456',
  ANDROID_CERT_FINGERPRINTS: FINGERPRINT,
});

describe('app links', () => {
  it('links the landing page to the app', async () => {
    const page = await server.app.inject('/sign-in');
    expect(page.body).toContain('href="hexmile://sign-in"');
  });

  it("allows the landing page's script in the Content-Security-Policy", async () => {
    const page = await server.app.inject('/sign-in');
    const script = page.body.match(/<script>(.+)<\/script>/)![1]!;
    expect(page.headers['content-security-policy']).toContain(
      createHash('sha256').update(script).digest('base64'),
    );
  });

  it.each([
    ['es-UY,es;q=0.9', 'Abrir Hexmile'],
    ['cs-CZ', 'Open Hexmile'],
  ])(
    'renders the landing page for Accept-Language %s with "%s"',
    async (language, expectedText) => {
      const page = await server.app.inject({
        url: '/sign-in',
        headers: { 'accept-language': language },
      });
      expect(page.body).toContain(expectedText);
    },
  );

  it('associates the sign-in and invitation paths with the iOS app', async () => {
    const response = await server.app.inject(
      '/.well-known/apple-app-site-association',
    );
    expect(response.json().applinks.details).toEqual([
      {
        appIDs: ['TEAM123456.app.hexmile'],
        components: [{ '/': '/sign-in' }, { '/': '/invite' }],
      },
    ]);
  });

  it('associates the host with the Android app', async () => {
    const response = await server.app.inject('/.well-known/assetlinks.json');
    expect(response.json()).toMatchObject([
      {
        target: {
          package_name: 'app.hexmile',
          sha256_cert_fingerprints: [FINGERPRINT],
        },
      },
    ]);
  });
});
