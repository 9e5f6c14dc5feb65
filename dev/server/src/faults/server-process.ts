import { forkServer } from '../testing/fork-server.ts';

/** Starts server-entry.ts and resolves once it listens. */
export async function startServerProcess(servicesUrl: string, environment: Record<string, string>) {
  const { child, exited, url } = await forkServer(
    new URL('./server-entry.ts', import.meta.url),
    [servicesUrl],
    {
      env: { ...process.env, ...environment },
      execArgv: [],
    },
  );

  /** Resolves to the exit code, which is null when the signal itself ended the process. */
  async function sendSignal(signal: NodeJS.Signals): Promise<number | null> {
    child.kill(signal);
    await exited;
    return child.exitCode;
  }

  return { url, processId: child.pid, sendSignal };
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;
