import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';
import { retry } from 'es-toolkit';
import { ROOT_DIRECTORY } from '../root-directory.ts';
import type { DevOptions } from './dev-options.ts';
import { StartupError } from './startup-error.ts';

const DEV_APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/app');

/** Starts Expo's development server for the dev app. */
export function startMetro({ isLan, apiPort, appPort }: DevOptions) {
  const cliPath = createRequire(path.join(DEV_APP_DIRECTORY, 'package.json')).resolve('expo/bin/cli');
  const child = spawn(
    process.execPath,
    [cliPath, 'start', '--port', String(appPort), isLan ? '--lan' : '--localhost'],
    {
      cwd: DEV_APP_DIRECTORY,
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_PUBLIC_API_PORT: String(apiPort),
      },
      // On a terminal Expo prints a QR code and a menu, which serve a phone but scroll the summary away.
      stdio: isLan ? 'inherit' : ['ignore', 'pipe', 'inherit'],
    },
  );
  child.stdout?.pipe(process.stdout);
  const exited = once(child, 'exit');
  const isRunning = () => child.exitCode === null && child.signalCode === null;

  async function waitUntilReady(): Promise<void> {
    try {
      await retry(() => fetch(`http://127.0.0.1:${appPort}/status`), { delay: 200, shouldRetry: isRunning });
    } catch {
      throw new StartupError('Expo stopped before it served the app: see its output above.');
    }
  }

  async function stop(): Promise<void> {
    child.kill();
    await exited;
  }

  return { exited, waitUntilReady, stop };
}
