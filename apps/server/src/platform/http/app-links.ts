import { APP_LINK_PATH_PREFIXES } from '@mall/core/app-links';
import type { FastifyInstance } from 'fastify';
import type { Settings } from '../settings.ts';

const ROUTE_OPTIONS = { schema: { hide: true } };

/** Serves the files by which iOS and Android verify that the app may open this server's links. */
export function registerAppLinks(app: FastifyInstance, settings: Settings): void {
  if (settings.IOS_APP_ID) {
    const components = APP_LINK_PATH_PREFIXES.map((pathPrefix) => ({ '/': `${pathPrefix}*` }));
    app.get('/.well-known/apple-app-site-association', ROUTE_OPTIONS, () => ({
      applinks: { details: [{ appIDs: [settings.IOS_APP_ID], components }] },
    }));
  }

  if (settings.ANDROID_PACKAGE) {
    app.get('/.well-known/assetlinks.json', ROUTE_OPTIONS, () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: settings.ANDROID_PACKAGE,
          sha256_cert_fingerprints: settings.ANDROID_CERTIFICATE_FINGERPRINTS,
        },
      },
    ]);
  }
}
