import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { expect, test } from 'vitest';

function runCheck(nodeVersion) {
  const setVersion = `data:text/javascript,Object.defineProperty(process.versions, 'node', { value: '${nodeVersion}' })`;
  const scriptPath = path.join(import.meta.dirname, 'check-node-version.js');
  return spawnSync(process.execPath, ['--import', setVersion, scriptPath], { encoding: 'utf8' });
}

test('an old Node is told which version to install', () => {
  expect(runCheck('20.20.2')).toMatchObject({
    status: 1,
    stderr: 'Node 20.20.2 is too old: install Node 24 or newer and run npm ci again.\n',
  });
});

test('the required Node passes silently', () => {
  expect(runCheck('24.0.0')).toMatchObject({ status: 0, stderr: '' });
});
