import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';

test('a busy port ends the dev entry with one sentence and no stack trace', async () => {
  const portHolder = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => portHolder.close());
  await once(portHolder, 'listening');
  const { port } = portHolder.address();

  const result = spawnSync(process.execPath, [path.join(import.meta.dirname, 'main.ts')], {
    env: { ...process.env, PORT: port, NODE_NO_WARNINGS: '1' },
    encoding: 'utf8',
    timeout: 60_000,
  });

  expect(result).toMatchObject({
    status: 1,
    stderr: `Port ${port} is in use: stop the program that holds it, or set PORT to a free port.\n`,
  });
});
