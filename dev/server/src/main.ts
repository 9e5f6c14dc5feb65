// The dev entry: the API with its stand-ins and the demo mall, and Metro for the dev app.
import { parseArgs } from 'node:util';
import { SettingsError } from '@mall/server/platform/settings';
import { buildDevServer } from './build-dev-server.ts';
import { seedDemoMall } from './demo/seed-demo-mall.ts';
import { readDevOptions, type DevOptions } from './startup/dev-options.ts';
import { startMetro } from './startup/metro.ts';
import { assertPortFree } from './startup/ports.ts';
import { prepareDatabase } from './startup/prepare-database.ts';
import { StartupError } from './startup/startup-error.ts';
import { formatSummary } from './startup/summary.ts';

function waitForStopSignal(): Promise<unknown> {
  // The listeners stay, because Ctrl-C arrives twice: from the terminal and from npm.
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

async function runDevMall(options: DevOptions): Promise<void> {
  await assertPortFree(options.apiPort, 'PORT');
  await assertPortFree(options.appPort, 'APP_PORT');
  await prepareDatabase(options.serverEnvironment.DATABASE_URL);

  await using cleanup = new AsyncDisposableStack();
  const { app, context } = await buildDevServer({ environment: options.serverEnvironment });
  cleanup.defer(() => app.close());
  console.log('Preparing the demo mall…');
  const hasDemoMall = await seedDemoMall(context);
  await app.listen({ host: options.isLan ? '0.0.0.0' : 'localhost', port: options.apiPort });

  const stopSignal = waitForStopSignal();
  const metro = startMetro(options);
  cleanup.defer(metro.stop);
  await metro.waitUntilReady();
  console.log(formatSummary(options, hasDemoMall));
  await Promise.race([stopSignal, metro.exited]);
}

try {
  const { values: flags } = parseArgs({ options: { lan: { type: 'boolean', default: false } } });
  await runDevMall(readDevOptions(process.env, flags.lan));
} catch (error) {
  console.error(error instanceof StartupError || error instanceof SettingsError ? error.message : error);
  process.exit(1);
}
