import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { emailSchema } from '../../../common/api';
import { selectLanguage, sendPage, UNDOCUMENTED_ROUTE } from '../http/pages';
import { createFormRateLimiter } from '../http/rateLimits';
import {
  deleteAccountByToken,
  sendDeletionLink,
} from '../services/deletionLinkService';
import type { ServiceContext } from '../services/serviceContext';
import {
  CONFIRMATION_PAGE_NAME,
  renderConfirmationPage,
  renderDeletedPage,
  renderExpiredLinkPage,
  renderLinkSentPage,
  renderRequestPage,
} from '../templates/deletionPages';
import { CONFIRMATION_WORD } from '../templates/text/deletionText';

const fieldSchema = z.string().default('');
const requestFormSchema = z.object({ email: fieldSchema });
const confirmationFormSchema = z.object({
  token: fieldSchema,
  confirmation: fieldSchema,
});

/** Serves account deletion without the app: a form that mails a link, and the link's confirmation form. */
export function registerDeletionRoutes(
  app: FastifyInstance,
  context: ServiceContext,
): void {
  const limitRate = createFormRateLimiter(app);
  const createFormOptions = (body: z.ZodType) => ({
    schema: { ...UNDOCUMENTED_ROUTE.schema, body },
    onRequest: limitRate,
  });
  const getPage = (request: FastifyRequest) => ({
    language: selectLanguage(request),
    supportEmail: context.supportEmail,
  });
  const pendingMails = new Set<Promise<unknown>>();
  app.addHook('onClose', async () => {
    await Promise.all(pendingMails);
  });

  app.get('/delete-account', UNDOCUMENTED_ROUTE, (request, reply) =>
    sendPage(reply, renderRequestPage(getPage(request))),
  );

  app.post<{ Body: z.output<typeof requestFormSchema> }>(
    '/delete-account',
    createFormOptions(requestFormSchema),
    (request, reply) => {
      const page = getPage(request);
      const email = emailSchema.safeParse(request.body.email).data;
      if (!email) {
        return sendPage(
          reply.status(400),
          renderRequestPage(page, request.body.email),
        );
      }
      // The response does not wait, so neither its duration nor an error reveals whether the account exists.
      const mail = sendDeletionLink(context, email, page.language)
        .catch((error: unknown) =>
          request.log.error({ err: error }, 'Sending a deletion link failed'),
        )
        .finally(() => pendingMails.delete(mail));
      pendingMails.add(mail);
      return sendPage(reply, renderLinkSentPage(page));
    },
  );

  app.get(`/${CONFIRMATION_PAGE_NAME}`, UNDOCUMENTED_ROUTE, (request, reply) =>
    sendPage(reply, renderConfirmationPage(getPage(request))),
  );

  app.post<{ Body: z.output<typeof confirmationFormSchema> }>(
    `/${CONFIRMATION_PAGE_NAME}`,
    createFormOptions(confirmationFormSchema),
    async (request, reply) => {
      const page = getPage(request);
      const { token, confirmation } = request.body;
      if (confirmation.trim().toUpperCase() !== CONFIRMATION_WORD) {
        return sendPage(
          reply.status(400),
          renderConfirmationPage(page, request.body),
        );
      }
      return (await deleteAccountByToken(context, token))
        ? sendPage(reply, renderDeletedPage(page))
        : sendPage(reply.status(400), renderExpiredLinkPage(page));
    },
  );
}
