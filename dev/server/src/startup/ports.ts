import { once } from 'node:events';
import { createServer } from 'node:net';
import { StartupError } from './startup-error.ts';

/** `settingName` is the environment variable that chooses another port. */
export async function assertPortFree(port: number, settingName: string): Promise<void> {
  // macOS lets the wildcard address and a specific one share a port, so both are tried.
  for (const host of ['127.0.0.1', undefined]) {
    const probe = createServer().listen(port, host);
    try {
      await once(probe, 'listening');
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
      throw new StartupError(
        `Port ${port} is in use: stop the program that holds it, or set ${settingName} to a free port.`,
      );
    }
    await once(probe.close(), 'close');
  }
}
