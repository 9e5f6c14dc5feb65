import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { Client } from 'pg';

/** A TCP proxy in front of one test database, so that a test can make it unreachable without touching PostgreSQL. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port } = new Client({ connectionString: databaseUrl });
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set<Socket>();
  let isReachable = true;

  const proxy = createServer((socket) => {
    sockets.add(socket);
    if (isReachable) pipeline(socket, connect(target), socket, () => sockets.delete(socket));
    else socket.resetAndDestroy();
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  function setReachable(newValue: boolean) {
    isReachable = newValue;
    if (!isReachable) for (const socket of sockets) socket.destroy();
  }

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${(proxy.address() as AddressInfo).port}`;
  return { url: url.href, setReachable, close: () => proxy.close() };
}
