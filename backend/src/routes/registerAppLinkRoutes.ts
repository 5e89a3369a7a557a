import type { FastifyInstance } from 'fastify';
import { SIGN_IN_PATH } from '../../../common/api';
import { INVITATION_PAGE_NAME } from '../../../common/invitations';
import type { Config } from '../config';
import { selectLanguage, sendPage, UNDOCUMENTED_ROUTE } from '../http/pages';
import { renderSignInPage } from '../templates/signInPage';

/** Serves the sign-in link's page, and the files that let iOS and Android open links in the app. */
export function registerAppLinkRoutes(
  app: FastifyInstance,
  config: Config,
): void {
  app.get(SIGN_IN_PATH, UNDOCUMENTED_ROUTE, (request, reply) =>
    sendPage(reply, renderSignInPage(selectLanguage(request))),
  );

  app.get(
    '/.well-known/apple-app-site-association',
    UNDOCUMENTED_ROUTE,
    async () => ({
      applinks: {
        details: [
          {
            appIDs: config.APPLE_TEAM_ID
              ? [`${config.APPLE_TEAM_ID}.${config.APP_ID}`]
              : [],
            components: [
              { '/': SIGN_IN_PATH },
              { '/': `/${INVITATION_PAGE_NAME}` },
            ],
          },
        ],
      },
    }),
  );

  app.get('/.well-known/assetlinks.json', UNDOCUMENTED_ROUTE, async () => [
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
