import { mkdtemp, rename, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { remove } from 'es-toolkit';
import { sql } from 'kysely';
import { createSettableClock } from '../stand-ins/settable-clock.ts';
import { startTestServer } from '../testing/test-server.ts';
import { startExternalServices } from './external-services.ts';
import { startServerProcess, type ServerProcess } from './server-process.ts';

/**
 * Server processes on one temporary database. `observer` is a server in this process that no fault reaches:
 * it creates the fixtures, holds the gateway's books and reads the results.
 */
export async function startCluster(processCount: number) {
  await using cleanup = new AsyncDisposableStack();
  const recipients = new Set<string>();
  const sender = {
    send({ to }: { to: string }) {
      recipients.add(to);
      return Promise.resolve();
    },
  };
  const observer = await startTestServer({
    services: { mail: sender, sms: sender },
    clock: createSettableClock(),
    environment: { DATABASE_POOL_SIZE: '3' },
  });
  cleanup.defer(observer.close);
  const services = await startExternalServices(observer);
  cleanup.defer(services.close);
  const { DATABASE_URL, MEDIA_DIRECTORY } = observer.context.settings;
  const workDirectory = await mkdtemp(path.join(tmpdir(), 'onshop-faults-'));
  cleanup.defer(() => rm(workDirectory, { recursive: true }));
  const mediaLinkPath = path.join(workDirectory, 'media');
  const processes: ServerProcess[] = [];
  cleanup.defer(async () => {
    for (const { sendSignal } of processes) await sendSignal('SIGKILL');
  });
  /** The exit codes of processes that had ended before they were killed. */
  const crashCodes: number[] = [];

  /** Atomically points the processes' media directory at the real one, or at a file, where every write fails. */
  async function setMediaAvailable(isAvailable: boolean) {
    await symlink(isAvailable ? MEDIA_DIRECTORY : import.meta.filename, `${mediaLinkPath}.next`);
    await rename(`${mediaLinkPath}.next`, mediaLinkPath);
  }

  async function addProcess() {
    const serverProcess = await startServerProcess(services.url, {
      DATABASE_URL,
      DATABASE_POOL_SIZE: '5',
      MEDIA_DIRECTORY: mediaLinkPath,
      LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
      PGAPPNAME: 'onshop-faults',
      NODE_COMPILE_CACHE: path.join(workDirectory, 'compile-cache'),
    });
    processes.push(serverProcess);
  }

  /** Kills the oldest process, unless `processId` names another. */
  async function killProcess(processId = processes[0]?.processId) {
    const [serverProcess] = remove(processes, (candidate) => candidate.processId === processId);
    const exitCode = await serverProcess?.sendSignal('SIGKILL');
    if (typeof exitCode === 'number') crashCodes.push(exitCode);
  }

  /** Ends the pooled and listening connections to this cluster's database, apart from the observer's pools. */
  async function cutConnections() {
    await sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and application_name in ('onshop-faults', 'onshop-listener')
    `.execute(observer.db);
  }

  await setMediaAvailable(true);
  await Promise.all(Array.from({ length: processCount }, addProcess));
  const resources = cleanup.move();
  return {
    observer,
    services,
    processes,
    crashCodes,
    recipients,
    addProcess,
    killProcess,
    cutConnections,
    setMediaAvailable,
    close: () => resources.disposeAsync(),
  };
}

export type Cluster = Awaited<ReturnType<typeof startCluster>>;
