// Writes the table types from the migrations and the app's API types from the routes.
// With --check it writes nothing, and fails when a file is out of date.
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { Kysely, PostgresDialect } from 'kysely';
import { generate, PostgresDialect as PostgresCodegenDialect } from 'kysely-codegen';
import openapiTypeScript, { astToString } from 'openapi-typescript';
import { ROOT_DIRECTORY } from './root-directory.ts';
import { startTestServer, type TestServer } from './testing/test-server.ts';

function generateTableTypes({ context: { pool } }: TestServer): Promise<string> {
  return generate({
    db: new Kysely({ dialect: new PostgresDialect({ pool }) }),
    dialect: new PostgresCodegenDialect(),
    camelCase: true,
    includePattern: 'public.*',
    typeMapping: { int8: 'number', numeric: 'number', date: 'string', timestamptz: 'Date' },
    outFile: null,
  });
}

async function generateApiTypes({ app }: TestServer): Promise<string> {
  const nodes = await openapiTypeScript(JSON.stringify(app.swagger()), { defaultNonNullable: false });
  return `// Generated from the server's routes by \`npm run generate\`.\n\n${astToString(nodes)}`;
}

const { values: flags } = parseArgs({ options: { check: { type: 'boolean' } } });
const server = await startTestServer();
try {
  const sources = {
    'apps/server/src/platform/database/tables.generated.ts': await generateTableTypes(server),
    'apps/mobile/src/platform/api/schema.generated.ts': await generateApiTypes(server),
  };
  for (const [relativePath, source] of Object.entries(sources)) {
    const filePath = path.join(ROOT_DIRECTORY, relativePath);
    if (!flags.check) {
      await writeFile(filePath, source);
    } else if ((await readFile(filePath, 'utf8')) !== source) {
      console.error(`${relativePath} is out of date: run npm run generate.`);
      process.exitCode = 1;
    }
  }
} finally {
  await server.close();
}
