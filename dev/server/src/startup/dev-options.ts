import os from 'node:os';
import path from 'node:path';
import { z } from 'zod';
import { addLoginDefaults, getDatabaseName } from '../databases.ts';
import { StartupError } from './startup-error.ts';

const portSchema = z.coerce
  .number({ error: 'must be a port number from 1 to 65535' })
  .int()
  .min(1)
  .max(65_535);

const DATABASE_URL_MESSAGE = 'must have the form postgres://USER:PASSWORD@HOST/DATABASE';

const environmentSchema = z.object({
  DATABASE_URL: z
    .url({ protocol: /^postgres(ql)?$/, error: DATABASE_URL_MESSAGE, abort: true })
    .refine((url) => getDatabaseName(url) !== '', DATABASE_URL_MESSAGE)
    .default('postgres:///onshop_dev')
    .transform(addLoginDefaults),
  PORT: portSchema.default(3000),
  APP_PORT: portSchema.default(8081),
});

function listLanAddresses(): string[] {
  const addresses = Object.values(os.networkInterfaces())
    .flatMap((assignments = []) => assignments)
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  if (addresses.length === 0) {
    throw new StartupError(
      "This machine has no network address: join the phone's network, or leave out --lan.",
    );
  }
  return addresses;
}

export function readDevOptions(environment: Record<string, string | undefined>, isLan: boolean) {
  const result = environmentSchema.safeParse(environment);
  if (!result.success) {
    throw new StartupError(
      result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}.`).join('\n'),
    );
  }
  const { DATABASE_URL, PORT: apiPort, APP_PORT: appPort } = result.data;
  const appUrl = `http://localhost:${appPort}`;
  const lanAppUrls = isLan ? listLanAddresses().map((address) => `http://${address}:${appPort}`) : [];

  const serverEnvironment = {
    PUBLIC_URL: lanAppUrls[0] ?? appUrl,
    EXTRA_ORIGINS: [appUrl, `http://127.0.0.1:${appPort}`, ...lanAppUrls].join(','),
    // Rows refer to these files, so like the database they must outlive a clone of the repository.
    MEDIA_DIRECTORY: path.join(os.homedir(), '.onshop-dev', getDatabaseName(DATABASE_URL)),
    LOG_LEVEL: 'warn',
    ...environment,
    DATABASE_URL,
  };
  return { isLan, apiPort, appPort, appUrl, lanAppUrls, serverEnvironment };
}

export type DevOptions = ReturnType<typeof readDevOptions>;
