import type { Role } from '@mall/core/contract/fields';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { ApiError } from '../api-error.ts';
import type { Context } from '../context.ts';
import { readSessionToken, SESSION_COOKIE_NAME } from '../sessions/session-transport.ts';
import { findViewerByToken, type Viewer } from '../sessions/sessions.ts';
import type { Settings } from '../settings.ts';

/** `signed` is for machine callers, such as the bank: the handler checks their signature or key itself. */
export type Access = 'public' | 'signed' | 'member' | 'staff' | 'merchandiser';

const requiredRoles: Record<Access, readonly Role[] | null> = {
  public: null,
  signed: null,
  member: ['member', 'consultant', 'merchandiser'],
  staff: ['consultant', 'merchandiser'],
  merchandiser: ['merchandiser'],
};

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    /** Null for a guest. */
    viewer: Viewer | null;
  }
}

export function requireViewer(request: FastifyRequest): Viewer {
  if (!request.viewer) throw new ApiError('unauthenticated', 'The session is missing, expired or revoked');
  return request.viewer;
}

export function listAllowedOrigins(settings: Settings): string[] {
  return [settings.PUBLIC_URL, ...settings.EXTRA_ORIGINS];
}

// Browsers name the calling page in Origin on every write and socket upgrade. A link or an image has only Sec-Fetch-Site.
function isCrossSite({ headers, host, cookies }: FastifyRequest, settings: Settings): boolean {
  const { origin } = headers;
  if (origin === undefined)
    return headers['sec-fetch-site'] === 'cross-site' && SESSION_COOKIE_NAME in cookies;
  return !listAllowedOrigins(settings).includes(origin) && URL.parse(origin)?.host !== host;
}

/** Denies by default: a route of this scope that declares no `config.access` stops the server from starting. */
export function enforceAccess(app: FastifyInstance, context: Context): void {
  app.decorateRequest('viewer', null);

  const undeclaredRoutes: string[] = [];
  app.addHook('onRoute', (route) => {
    if (!route.config?.access) undeclaredRoutes.push(`${String(route.method)} ${route.url}`);
  });
  app.addHook('onReady', () => {
    if (undeclaredRoutes.length > 0)
      throw new Error(`config.access is missing on ${undeclaredRoutes.join(', ')}`);
  });

  app.addHook('onRequest', async (request) => {
    if (isCrossSite(request, context.settings))
      throw new ApiError('forbidden', 'The request comes from a page of another site');

    const token = readSessionToken(request);
    if (token) request.viewer = await findViewerByToken(context, token);

    const { access } = request.routeOptions.config;
    const roles = access ? requiredRoles[access] : [];
    if (roles && !roles.includes(requireViewer(request).role)) {
      throw new ApiError('forbidden', `This route requires one of the roles: ${roles.join(', ')}`);
    }
  });
}
