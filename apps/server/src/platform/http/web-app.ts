import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { ApiError } from '../api-error.ts';
import { API_PREFIX } from './api.ts';

const CONTENT_HASH_PATTERN = /[0-9a-f]{32}[^/]*$/;

/** Serves the exported web app, if there is one. Every screen's link answers with its index.html. */
export async function registerWebApp(app: FastifyInstance, webDirectory: string | undefined): Promise<void> {
  if (webDirectory) {
    await app.register(fastifyStatic, {
      root: webDirectory,
      preCompressed: true,
      cacheControl: false,
      setHeaders(reply, filePath) {
        const isImmutable = CONTENT_HASH_PATTERN.test(filePath);
        reply.header('cache-control', isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache');
      },
    });
  }

  app.setNotFoundHandler((request, reply) => {
    const isPageRequest = request.method === 'GET' && request.headers.accept?.includes('text/html');
    if (webDirectory && isPageRequest && !request.url.startsWith(`${API_PREFIX}/`))
      return reply.sendFile('index.html');
    throw new ApiError('notFound', 'Route not found');
  });
}
