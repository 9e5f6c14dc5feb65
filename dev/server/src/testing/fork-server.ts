import { fork, type ForkOptions } from 'node:child_process';
import { once } from 'node:events';

/** Runs `entryUrl` in a child process, and resolves once that has sent the URL that it listens on. */
export async function forkServer(entryUrl: URL, args: string[], options: ForkOptions) {
  const child = fork(entryUrl, args, options);
  const exited = once(child, 'exit');
  const url = await new Promise<string>((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', (exitCode) => {
      reject(new Error(`The server exited with code ${String(exitCode)} before listening`));
    });
  });
  return { child, exited, url };
}
