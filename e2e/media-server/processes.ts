import { spawn, type SpawnOptionsWithoutStdio } from 'node:child_process';
import { once } from 'node:events';

/** Rejects when `command` is not on PATH. */
export async function startProcess(command: string, args: string[], options?: SpawnOptionsWithoutStdio) {
  const child = spawn(command, args, options);
  await once(child, 'spawn');
  const exitCode = new Promise<number | null>((resolve) => child.on('close', resolve));
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (data: Buffer) => {
      output += data.toString();
    });
  }

  async function stopProcess() {
    child.kill('SIGKILL');
    await exitCode;
  }

  return {
    stdin: child.stdin,
    exitCode,
    getOutput: () => output,
    stop: stopProcess,
    [Symbol.asyncDispose]: stopProcess,
  };
}
