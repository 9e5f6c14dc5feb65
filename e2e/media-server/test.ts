import { once } from 'node:events';
import { mkdtempDisposable } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { ROOT_DIRECTORY } from '@mall/dev-server/root-directory';
import { createSettableClock } from '@mall/dev-server/stand-ins/settable-clock';
import { createMediaMtxClient } from '@mall/server/platform/media-server';
import { test as baseTest, expect } from '../support/index.ts';
import { startProcess } from './processes.ts';

const CONFIG_PATH = path.join(ROOT_DIRECTORY, 'apps/server/mediamtx.yml');

/** Holds a free loopback port until `release`, so that nothing else takes it while the mall's server starts. */
async function reservePort() {
  const listener = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  return { address: `127.0.0.1:${port}`, release: () => once(listener.close(), 'close') };
}

interface Fixtures {
  ports: Record<'rtmp' | 'hls' | 'api' | 'playback', Awaited<ReturnType<typeof reservePort>>>;
  /** MediaMTX on the shipped configuration, with only its addresses changed. */
  mediaMtx: { getOutput: () => string };
}

export const test = baseTest.extend<Fixtures>({
  ports: async ({}, use) => {
    await use({
      rtmp: await reservePort(),
      hls: await reservePort(),
      api: await reservePort(),
      playback: await reservePort(),
    });
  },

  serverOptions: ({ ports }, use) => {
    const mediaServer = createMediaMtxClient({
      rtmpUrl: `rtmp://${ports.rtmp.address}`,
      hlsUrl: `http://${ports.hls.address}`,
      apiUrl: `http://${ports.api.address}`,
      playbackUrl: `http://${ports.playback.address}`,
    });
    // Chapters compare the server's clock with the recording's, so this one must run.
    return use({ clock: createSettableClock(), services: { mediaServer } });
  },

  mediaMtx: async ({ ports, server }, use) => {
    await using directory = await mkdtempDisposable(path.join(tmpdir(), 'onshop-mediamtx-'));
    await Promise.all(Object.values(ports).map((port) => port.release()));
    await using mediaMtx = await startProcess('mediamtx', [CONFIG_PATH], {
      cwd: directory.path,
      env: {
        PATH: process.env.PATH,
        MTX_AUTHHTTPADDRESS: `${server.url}/api/live-ingest/authorize`,
        MTX_RTMPADDRESS: ports.rtmp.address,
        MTX_HLSADDRESS: ports.hls.address,
        MTX_APIADDRESS: ports.api.address,
        MTX_PLAYBACKADDRESS: ports.playback.address,
      },
    });
    await expect.poll(mediaMtx.getOutput).toContain(ports.api.address);
    await use(mediaMtx);
    await test.info().attach('mediamtx.log', { body: mediaMtx.getOutput() });
  },
});
