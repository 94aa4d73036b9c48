import path from 'node:path';
import {readSource} from '../../../scripts/catalog/readSource';
import {openTestDatabase} from '../../../test/openTestDatabase';
import {queryRecipeIds} from '../../../test/searchFixtures';
import {importCatalog} from '../catalogImport';
import type {Database} from '../database';

const CATALOG = readSource(path.join(__dirname, '../../../catalog'));

describe('searching the real catalog', () => {
  let database: Database;

  beforeAll(async () => {
    database = await openTestDatabase();
    await importCatalog(database, CATALOG);
  });

  it.each(CATALOG.recipes)('puts $id first for its name', async ({id, name}) => {
    expect(await queryRecipeIds(database, {query: name, limit: 1})).toEqual([id]);
  });

  it.each(CATALOG.recipes.flatMap(({id, aliases = []}) => aliases.map((alias) => ({id, alias}))))(
    'finds $id by its alias $alias',
    async ({id, alias}) => {
      expect(await queryRecipeIds(database, {query: alias, limit: CATALOG.recipes.length})).toContain(id);
    },
  );
});
