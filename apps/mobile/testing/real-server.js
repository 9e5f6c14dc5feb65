// JavaScript, so that Node's global types stay out of the app's type check.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { runInThisContext } from 'node:vm';
import { jest } from '@jest/globals';
import { API_URL } from './mock-server';

const ENTRY_PATH = `${__dirname}/../../../dev/server/src/testing/purchase-server.ts`;

/**
 * Starts the server in a child process, on a database of its own, and sends the app's requests to it.
 * `member` has an address, and `token` is their session's.
 * @returns {Promise<{
 *   member: import('../src/platform/session').SessionUser,
 *   token: string,
 *   productId: string,
 *   stopServer: () => Promise<void>,
 * }>}
 */
export async function startRealServer() {
  const child = fork(ENTRY_PATH);
  const { url, member, token, productId } = await new Promise((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', (exitCode) => reject(new Error(`${ENTRY_PATH} exited with code ${exitCode}`)));
  });

  // The global fetch is Expo's, which needs its native module. Node's is outside Jest's context.
  const nodeFetch = runInThisContext('fetch');
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (input) => {
    const request = new Request(input);
    const { method, headers } = request;
    const body = (await request.text()) || undefined;
    return nodeFetch(request.url.replace(API_URL, url), { method, headers, body });
  });

  async function stopServer() {
    child.disconnect();
    await once(child, 'exit');
  }
  return { member, token, productId, stopServer };
}
