import { createHash } from 'node:crypto';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import {
  fastify,
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyRequest,
} from 'fastify';
import {
  jsonSchemaTransform,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import type { ZodType } from 'zod';
import { SECOND_MS } from '../../common/units';
import { version } from '../package.json';
import { ApiError } from './ApiError';
import type { Config } from './config';
import { sendErrorResponse } from './http/errorHandler';
import { createAddressRateLimiter } from './http/rateLimits';
import { registerApiRoutes } from './routes/registerApiRoutes';
import { registerAppLinkRoutes } from './routes/registerAppLinkRoutes';
import { registerPageRoutes } from './routes/registerPageRoutes';
import type { ServiceContext } from './services/serviceContext';
import { TOKEN_SCRIPT } from './templates/deletionPages';
import { SIGN_IN_SCRIPT } from './templates/signInPage';

/** The largest valid request, a full drive upload, has about 90 KiB. */
const MAX_BODY_BYTES = 256 * 1024;
const REQUEST_TIMEOUT_MS = 60 * SECOND_MS;

/** Returns the Content-Security-Policy source that allows exactly `script`. */
function createScriptSource(script: string): string {
  return `'sha256-${createHash('sha256').update(script).digest('base64')}'`;
}

/** Some clients send a Content-Type without a body, which Fastify would fail to parse. */
async function ignoreEmptyBodyType({ headers }: FastifyRequest): Promise<void> {
  if (!headers['transfer-encoding'] && !Number(headers['content-length'])) {
    delete headers['content-type'];
  }
}

/**
 * Closing waits for every connection, and ends only those that are idle at that moment. This ends
 * the other keep-alive connections after their current response.
 */
function closeConnectionsOnShutdown(app: FastifyInstance): void {
  let isClosing = false;
  app.addHook('preClose', async () => {
    isClosing = true;
  });
  app.addHook('onSend', async (_request, reply) => {
    if (isClosing) {
      reply.header('connection', 'close');
    }
  });
}

export async function createApp(
  config: Config,
  context: ServiceContext,
): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = context.logger;
  const app = fastify({
    loggerInstance,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.TRUSTED_PROXIES,
    frameworkErrors: sendErrorResponse,
  });
  app.setValidatorCompiler(validatorCompiler);
  // Parsing strips undeclared fields, and is faster than the type provider's `encode`.
  app.setSerializerCompiler<ZodType>(
    ({ schema }) =>
      response =>
        JSON.stringify(schema.parse(response)),
  );
  app.removeContentTypeParser('text/plain');
  app.setErrorHandler(sendErrorResponse);
  app.setNotFoundHandler(({ method, url }) => {
    throw new ApiError('not_found', `No route matches ${method} ${url}`);
  });

  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        frameAncestors: ["'none'"],
        styleSrc: ["'unsafe-inline'"],
        fontSrc: ["'self'"],
        formAction: ["'self'"],
        imgSrc: ['data:'],
        scriptSrc: [SIGN_IN_SCRIPT, TOKEN_SCRIPT].map(createScriptSource),
      },
    },
  });
  await app.register(rateLimit, { global: false });
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Hexmile API', version },
      components: {
        securitySchemes: { sessionToken: { type: 'http', scheme: 'bearer' } },
      },
    },
    transform: jsonSchemaTransform,
  });

  app.addHook('onRequest', createAddressRateLimiter(app));
  app.addHook('onRequest', ignoreEmptyBodyType);
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  closeConnectionsOnShutdown(app);

  registerApiRoutes(app, context);
  registerAppLinkRoutes(app, config);
  await app.register(async pages => registerPageRoutes(pages, config, context));
  app.get('/openapi.json', { schema: { hide: true } }, async () =>
    app.swagger(),
  );
  return app;
}
