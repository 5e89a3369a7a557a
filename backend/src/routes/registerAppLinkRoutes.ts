import type { FastifyInstance } from 'fastify';
import { languageSchema, SIGN_IN_PATH } from '../../../common/api';
import type { Config } from '../config';
import { renderSignInPage } from '../templates/signInPage';

const ROUTE_OPTIONS = { schema: { hide: true } };

/** Serves the sign-in link's page, and the files that let iOS and Android open it in the app. */
export function registerAppLinkRoutes(
  app: FastifyInstance,
  config: Config,
): void {
  app.get(SIGN_IN_PATH, ROUTE_OPTIONS, async (request, reply) => {
    const preferredLanguage = request.headers['accept-language']?.slice(0, 2);
    reply.type('text/html; charset=utf-8');
    return renderSignInPage(
      languageSchema.catch('en').parse(preferredLanguage),
    );
  });

  app.get(
    '/.well-known/apple-app-site-association',
    ROUTE_OPTIONS,
    async () => ({
      applinks: {
        details: [
          {
            appIDs: config.APPLE_TEAM_ID
              ? [`${config.APPLE_TEAM_ID}.${config.APP_ID}`]
              : [],
            components: [{ '/': SIGN_IN_PATH }],
          },
        ],
      },
    }),
  );

  app.get('/.well-known/assetlinks.json', ROUTE_OPTIONS, async () => [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: config.APP_ID,
        sha256_cert_fingerprints: config.ANDROID_CERT_FINGERPRINTS,
      },
    },
  ]);
}
