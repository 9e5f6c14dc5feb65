import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Settings } from '../settings.ts';
import { SESSION_LIFETIME_SECONDS } from './sessions.ts';

export const SESSION_COOKIE_NAME = 'session';
const BEARER_PREFIX = 'Bearer ';

export function readSessionToken(request: FastifyRequest): string | undefined {
  const { authorization } = request.headers;
  if (authorization?.startsWith(BEARER_PREFIX)) return authorization.slice(BEARER_PREFIX.length);
  return request.cookies[SESSION_COOKIE_NAME];
}

/**
 * Returns the token for the response body. A browser gets null and an HttpOnly cookie instead,
 * so that no script can read its token.
 */
export function deliverSessionToken(reply: FastifyReply, settings: Settings, token: string): string | null {
  if (reply.request.headers['x-session-transport'] !== 'cookie') return token;
  reply.setCookie(SESSION_COOKIE_NAME, token, {
    path: '/',
    httpOnly: true,
    sameSite: 'lax',
    secure: settings.PUBLIC_URL.startsWith('https:'),
    maxAge: SESSION_LIFETIME_SECONDS,
  });
  return null;
}

export function clearSessionCookie(reply: FastifyReply): void {
  reply.clearCookie(SESSION_COOKIE_NAME, { path: '/' });
}
