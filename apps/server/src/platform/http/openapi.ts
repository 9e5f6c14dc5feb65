import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import { SESSION_COOKIE_NAME } from '../sessions/session-transport.ts';
import { API_PREFIX } from './api.ts';

const DESCRIPTION =
  'Amounts are whole won. `x-access` says who may call an operation, and `x-rate-limit` how often. ' +
  'Every error has the body `{ code, message, details?, fieldErrors? }`.';

const SESSION_SECURITY: Record<string, string[]>[] = [{ bearer: [] }, { cookie: [] }];

/** Serves /openapi.json and its browsable form at /docs. */
export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'OnShop API', version: '1', description: DESCRIPTION },
      components: {
        securitySchemes: {
          bearer: { type: 'http', scheme: 'bearer' },
          cookie: { type: 'apiKey', in: 'cookie', name: SESSION_COOKIE_NAME },
        },
      },
    },
    transform(document) {
      const { schema, url } = jsonSchemaTransform(document);
      const { access, rateLimit } = document.route.config ?? {};
      const needsSession = access !== 'public' && access !== 'signed';
      return {
        url,
        schema: {
          hide: !url.startsWith(`${API_PREFIX}/`),
          tags: url.split('/').slice(2, 3),
          ...schema,
          'x-access': access,
          'x-rate-limit': rateLimit,
          security: needsSession ? SESSION_SECURITY : [],
        },
      };
    },
    transformObject: jsonSchemaTransformObject,
  });
  await app.register(swaggerUi, { routePrefix: '/docs' });
  app.get('/openapi.json', () => app.swagger());
}
