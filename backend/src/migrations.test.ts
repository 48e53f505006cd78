import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { expect, test } from 'vitest';

// Its ES module build calls require, and so cannot be imported.
const { generateDrizzleJson, generateMigration } = createRequire(import.meta.url)(
  'drizzle-kit/api',
);

test('the migrations match the tables that the code declares', async () => {
  const modules = import.meta.glob('./*/*tables.ts', { eager: true });
  const declared = Object.assign({}, ...Object.values(modules));
  const meta = new URL('../migrations/meta/', import.meta.url);
  const newest = readdirSync(meta)
    .filter((name) => name.endsWith('_snapshot.json'))
    .sort()
    .at(-1);
  const migrated = JSON.parse(readFileSync(new URL(newest, meta), 'utf8'));
  const current = generateDrizzleJson(declared, migrated.id, undefined, 'snake_case');
  expect(await generateMigration(migrated, current)).toEqual([]);
});
