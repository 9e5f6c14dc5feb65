import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { generateSW } from 'workbox-build';

// A file of its own, because the Content Security Policy allows no inline script.
const REGISTRATION_FILE = 'register-service-worker.js';
// Only a secure origin has navigator.serviceWorker.
const REGISTRATION_SCRIPT = `addEventListener('load', () => navigator.serviceWorker?.register('/service-worker.js').catch(console.warn));\n`;
const MAX_FILE_BYTES = 4 * 1024 * 1024;

/** Lets the web export in `webDirectory` start offline. The worker stores no lazy script and no API response. */
export async function addServiceWorker(webDirectory: string): Promise<void> {
  const indexPath = path.join(webDirectory, 'index.html');
  const html = await readFile(indexPath, 'utf8');
  const entryScripts = html.match(/(?<=<script src="\/)[^"]+/g) ?? [];
  await writeFile(path.join(webDirectory, REGISTRATION_FILE), REGISTRATION_SCRIPT);
  await writeFile(
    indexPath,
    html.replace('</body>', `<script src="/${REGISTRATION_FILE}" defer></script></body>`),
  );

  const { warnings } = await generateSW({
    swDest: path.join(webDirectory, 'service-worker.js'),
    globDirectory: webDirectory,
    globPatterns: ['index.html', REGISTRATION_FILE, ...entryScripts, 'assets/**/*.woff2'],
    // A file with a content hash in its name can be taken from the browser's HTTP cache.
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
    maximumFileSizeToCacheInBytes: MAX_FILE_BYTES,
    // Pages come from the network whenever it answers, "/" included, so a release applies at the next load.
    directoryIndex: null,
    runtimeCaching: [
      {
        urlPattern: ({ request, url }) => request.mode === 'navigate' && !url.pathname.startsWith('/api/'),
        handler: 'NetworkOnly',
        options: { precacheFallback: { fallbackURL: '/index.html' } },
      },
    ],
    skipWaiting: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    mode: 'production',
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(`The service worker is incomplete: ${warnings.join('\n')}`);
}
