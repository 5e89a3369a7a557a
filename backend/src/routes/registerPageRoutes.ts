import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { FastifyError, FastifyInstance } from 'fastify';
import { DAY_MS, SECOND_MS } from '../../../common/units';
import type { Config } from '../config';
import { prepareErrorResponse } from '../http/errorHandler';
import { selectLanguage, sendPage, UNDOCUMENTED_ROUTE } from '../http/pages';
import type { ServiceContext } from '../services/serviceContext';
import { renderErrorPage } from '../templates/deletionPages';
import { renderDocumentPage } from '../templates/documentPage';
import { FONT_WEIGHTS } from '../templates/pageStyles';
import { registerDeletionRoutes } from './registerDeletionRoutes';
import { registerInvitationRoute } from './registerInvitationRoute';

const ASSET_DIRECTORY = path.join(__dirname, '../../assets');
const FONT_MAX_AGE_S = (365 * DAY_MS) / SECOND_MS;

function registerFontRoutes(app: FastifyInstance): void {
  for (const weight of FONT_WEIGHTS) {
    const fontPath = `/fonts/barlow-${weight}.woff2`;
    const font = readFileSync(path.join(ASSET_DIRECTORY, fontPath));
    app.get(fontPath, UNDOCUMENTED_ROUTE, (_request, reply) =>
      reply
        .type('font/woff2')
        .header('cache-control', `public, max-age=${FONT_MAX_AGE_S}`)
        .send(font),
    );
  }
}

/** Serves the public web pages. `app` must be encapsulated, because this changes its parsers and error handler. */
export function registerPageRoutes(
  app: FastifyInstance,
  config: Config,
  context: ServiceContext,
): void {
  const { supportEmail } = context;
  app.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    async (_request: unknown, body: string) =>
      Object.fromEntries(new URLSearchParams(body)),
  );
  app.setErrorHandler<FastifyError>((error, request, reply) => {
    const { code } = prepareErrorResponse(error, request, reply);
    const page = { language: selectLanguage(request), supportEmail };
    return sendPage(reply, renderErrorPage(page, code));
  });

  for (const name of ['privacy', 'terms'] as const) {
    app.get(`/${name}`, UNDOCUMENTED_ROUTE, (request, reply) => {
      const page = { language: selectLanguage(request), supportEmail };
      return sendPage(reply, renderDocumentPage(page, name));
    });
  }
  registerDeletionRoutes(app, context);
  registerInvitationRoute(app, config, context);
  registerFontRoutes(app);
}
