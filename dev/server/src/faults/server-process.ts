import { fork } from 'node:child_process';
import { once } from 'node:events';

/** Starts server-entry.ts and resolves once it listens. */
export async function startServerProcess(servicesUrl: string, environment: Record<string, string>) {
  const child = fork(new URL('./server-entry.ts', import.meta.url), [servicesUrl], {
    env: { ...process.env, ...environment },
    execArgv: [],
  });
  const exited = once(child, 'exit');
  const url = await new Promise<string>((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', (exitCode) => {
      reject(new Error(`The server exited with code ${String(exitCode)} before listening`));
    });
  });

  /** Resolves to the exit code, which is null when the signal itself ended the process. */
  async function sendSignal(signal: NodeJS.Signals): Promise<number | null> {
    child.kill(signal);
    await exited;
    return child.exitCode;
  }

  return { url, processId: child.pid, sendSignal };
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;
