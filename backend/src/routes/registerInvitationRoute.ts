import type { FastifyInstance } from 'fastify';
import {
  INVITATION_PAGE_NAME,
  parseInvitationUrl,
} from '../../../common/invitations';
import type { Config } from '../config';
import { selectLanguage, sendPage, UNDOCUMENTED_ROUTE } from '../http/pages';
import { findInvitationSubject } from '../services/invitationService';
import type { ServiceContext } from '../services/serviceContext';
import {
  renderInvitationErrorPage,
  renderInvitationPage,
} from '../templates/invitationPage';

/** Serves the page that an invitation shows where the system does not hand the link to the app. */
export function registerInvitationRoute(
  app: FastifyInstance,
  config: Config,
  context: ServiceContext,
): void {
  const storeUrls = {
    'App Store': config.APP_STORE_URL,
    'Google Play': config.PLAY_STORE_URL,
  };

  app.get(
    `/${INVITATION_PAGE_NAME}`,
    UNDOCUMENTED_ROUTE,
    async (request, reply) => {
      const page = {
        language: selectLanguage(request),
        supportEmail: context.supportEmail,
      };
      reply.header('x-robots-tag', 'noindex');
      const invitation = parseInvitationUrl(request.url);
      if (!invitation) {
        return sendPage(
          reply.status(400),
          renderInvitationErrorPage(page, 'incompleteLink'),
        );
      }
      const subject = await findInvitationSubject(context, invitation);
      if (!subject) {
        return sendPage(
          reply.status(404),
          renderInvitationErrorPage(page, 'clubNotFound'),
        );
      }
      return sendPage(
        reply,
        renderInvitationPage(page, invitation, subject, storeUrls),
      );
    },
  );
}
