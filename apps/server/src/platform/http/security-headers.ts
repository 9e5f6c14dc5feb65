import { IncomingMessage, ServerResponse, type OutgoingHttpHeaders } from 'node:http';
import { Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';
import type { Settings } from '../settings.ts';

function buildSecurityHeaders(settings: Settings): OutgoingHttpHeaders {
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
  const response = new ServerResponse(new IncomingMessage(new Socket()));
  setHeaders(response.req, response, (error) => {
    if (error) throw new Error('Helmet refused the content policy', { cause: error });
  });
  return { ...response.getHeaders() };
}

/** Runs Helmet once, because no header depends on the request. @fastify/helmet would build them for each one. */
export function addSecurityHeaders(app: FastifyInstance, settings: Settings): void {
  const headers = buildSecurityHeaders(settings);
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers(headers);
    done();
  });
}
