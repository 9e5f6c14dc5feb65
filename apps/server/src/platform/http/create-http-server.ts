import { randomUUID } from 'node:crypto';
import cookie from '@fastify/cookie';
import cors from '@fastify/cors';
import multipart from '@fastify/multipart';
import websocket from '@fastify/websocket';
import { MAX_IMAGE_BYTES } from '@mall/core/contract/images';
import { fastify, LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import type { Context } from '../context.ts';
import { listAllowedOrigins } from './access.ts';
import { drainConnections } from './drain.ts';
import { handleError } from './error-handler.ts';
import { registerOpenApi } from './openapi.ts';
import { addSecurityHeaders } from './security-headers.ts';
import { compileResponseSerializer } from './serialize-response.ts';

const MAX_JSON_BODY_BYTES = 256 * 1024;
const MAX_SOCKET_FRAME_BYTES = 1024;

/** A Fastify instance with the plugins that every route relies on. */
export async function createHttpServer(context: Context): Promise<FastifyInstance> {
  const { settings } = context;
  const loggerInstance: FastifyBaseLogger = context.logger;
  const app = fastify({
    loggerInstance,
    // URLs can hold gift codes and search terms.
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    trustProxy: settings.TRUSTED_PROXIES.length > 0 && settings.TRUSTED_PROXIES,
    bodyLimit: MAX_JSON_BODY_BYTES,
    frameworkErrors: handleError,
    // A request that reaches a draining server is answered, and its connection is then closed.
    return503OnClosing: false,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(compileResponseSerializer);
  app.setErrorHandler(handleError);

  app.addHook('onRequest', (request, reply, done) => {
    reply.header('x-request-id', request.id);
    done();
  });
  addSecurityHeaders(app, settings);
  await app.register(cors, {
    origin: listAllowedOrigins(settings),
    credentials: true,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['x-server-time', 'x-request-id', 'retry-after', 'content-disposition'],
    maxAge: 7200,
  });
  await app.register(cookie);
  await app.register(multipart, {
    limits: { files: 1, fields: 10, fieldSize: 1024, fileSize: MAX_IMAGE_BYTES },
  });
  await app.register(websocket, {
    options: { maxPayload: MAX_SOCKET_FRAME_BYTES },
    preClose(done) {
      drainConnections(app);
      done();
    },
  });
  await registerOpenApi(app);

  app.get('/health', () => ({ status: 'ok' }));
  return app;
}
