import {hash} from 'node:crypto';
import {z} from 'zod';
import {MIGRATION_SCRIPTS} from '../../server/src/db/migrations';
import {STORAGE_REGISTRY} from '../../src/store/storageRegistry';
import {readAllRows} from './catalog';

/** Holds one directory for each release, written by `npm run fixtures`. */
export const FORMATS_DIRECTORY = 'test/fixtures/formats';

function mapValues(record, mapValue) {
  return Object.fromEntries(
    Object.entries(record).map(([name, value]) => [name, mapValue(value)]),
  );
}

export function getMigrationHashes() {
  return mapValues(MIGRATION_SCRIPTS, script => hash('sha256', script));
}

export function getStorageFormats() {
  return mapValues(STORAGE_REGISTRY, ({key, schema, migrations}) => ({
    key,
    version: migrations.length + 1,
    schema: z.toJSONSchema(schema, {io: 'input'}),
  }));
}

export async function countRowsByTable(pool) {
  return mapValues(await readAllRows(pool), rows => rows.length);
}

/** What a walker sees of their account through the API. */
export async function readAccountView({app}, {api}) {
  return {
    points: await api.points.getSummary(),
    giving: await api.impact.listGivingYears(),
    export: (await app.inject(await api.account.createExportLink())).json(),
  };
}
