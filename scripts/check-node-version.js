// Plain JavaScript, because an old Node cannot load the TypeScript that runs after this check.
import { readFileSync } from 'node:fs';
import process from 'node:process';
import { URL } from 'node:url';

const { engines } = JSON.parse(readFileSync(new URL('../package.json', import.meta.url), 'utf8'));
const requiredMajor = Number(engines.node.replace('>=', ''));
const currentVersion = process.versions.node;

if (Number.parseInt(currentVersion, 10) < requiredMajor) {
  process.stderr.write(
    `Node ${currentVersion} is too old: install Node ${requiredMajor} or newer and run npm ci again.\n`,
  );
  process.exitCode = 1;
}
