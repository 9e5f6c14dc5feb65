import { execSync } from 'node:child_process';

/** Runs `expo export` with `flags`. It needs no network. */
export function exportApp(projectDirectory: string, flags: string): void {
  execSync(`npx expo export ${flags}`, {
    cwd: projectDirectory,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    // Standard output only lists the exported files.
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
