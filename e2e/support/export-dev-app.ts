import { createHash } from 'node:crypto';
import { existsSync, globSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from '@mall/dev-server/root-directory';
import { exportApp } from '../../scripts/export-app.ts';

export const DEV_WEB_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/app/dist');

const INPUT_PATTERNS = [
  'package-lock.json',
  '{apps/mobile,dev/app,packages/core}/*.*',
  '{apps/mobile,dev/app,packages/core}/{src,assets,public}/**/*.*',
];

function hashInputs(): string {
  const hash = createHash('sha256');
  const inputPaths = globSync(INPUT_PATTERNS, { cwd: ROOT_DIRECTORY, exclude: ['**/*.test.*'] });
  for (const inputPath of inputPaths.sort()) {
    hash.update(inputPath).update(readFileSync(path.join(ROOT_DIRECTORY, inputPath)));
  }
  return hash.digest('hex');
}

/** Exports the dev app for the web, unless the last export had the same inputs. */
export default function exportDevApp(): void {
  // An export empties its output directory first, which removes the previous stamp.
  const stampPath = path.join(DEV_WEB_DIRECTORY, `.inputs-${hashInputs()}`);
  if (existsSync(stampPath)) return;
  console.log('Exporting the dev app for the web…');
  exportApp(path.dirname(DEV_WEB_DIRECTORY), '--platform web');
  writeFileSync(stampPath, '');
}
