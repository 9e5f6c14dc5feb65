import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';
import type { Settings } from '../settings.ts';

/** Uses Helmet directly, because @fastify/helmet builds the policy again for every request. */
export function addSecurityHeaders(app: FastifyInstance, settings: Settings): void {
  // Staff may point a stream at any CDN, and hls.js fetches it and plays it from a blob.
  const videoSources = ["'self'", 'blob:', new URL(settings.PUBLIC_URL).protocol];
  const setHeaders = helmet({
    contentSecurityPolicy: {
      directives: {
        connectSrc: [...videoSources, 'data:'],
        mediaSrc: videoSources,
        imgSrc: ["'self'", 'blob:', 'data:'],
        workerSrc: ["'self'", 'blob:'],
        upgradeInsecureRequests: null,
      },
    },
    crossOriginResourcePolicy: { policy: 'same-site' },
  });
  app.addHook('onRequest', (request, reply, done) => {
    setHeaders(request.raw, reply.raw, () => {
      done();
    });
  });
}
