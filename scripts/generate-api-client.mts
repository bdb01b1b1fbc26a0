import { createClient } from '@hey-api/openapi-ts';
import { generateEndpoints } from '@rtk-query/codegen-openapi';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

const SCHEMA_FILE = 'server/openapi.json';
const OUTPUT_DIRECTORY = 'lib/api/generated';

async function writeEndpoints(): Promise<void> {
  await generateEndpoints({
    schemaFile: SCHEMA_FILE,
    apiFile: './lib/api/base-api.ts',
    apiImport: 'baseApi',
    outputFile: `${OUTPUT_DIRECTORY}/endpoints.ts`,
    exportName: 'generatedApi',
    hooks: true,
    tag: true,
    useUnknown: true,
    encodePathParams: true,
    // A quote is a POST that changes nothing.
    endpointOverrides: [{ pattern: /quote/i, type: 'query' }],
  });
}

/** Writes the schemas that validate the responses saved on the phone. */
async function writeSchemas(): Promise<void> {
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'landfall-schemas-'));
  await createClient({
    input: `./${SCHEMA_FILE}`,
    output: temporaryDirectory,
    logs: { level: 'silent', file: false },
    plugins: [{ name: 'valibot', requests: false }],
  });
  const source = await readFile(path.join(temporaryDirectory, 'valibot.gen.ts'));
  await writeFile(`${OUTPUT_DIRECTORY}/schemas.ts`, source);
  await rm(temporaryDirectory, { recursive: true });
}

await writeEndpoints();
await writeSchemas();
