import {mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {CATALOG_PATH} from '../../src/domain/catalog/manifest';
import {BENIN} from '../../src/domain/recipe/recipe';
import {createCatalogFiles, getTotalByteCount, type CatalogFiles} from './catalogFiles';
import {checkSource} from './checkSource';
import {readSource} from './readSource';
import {assertNoIssues, type SourceIssue} from './sourceIssues';
import type {CatalogSource, SourceRecipe} from './sourceSchemas';

// Budgets for paid mobile data, far below the limits that the app enforces.
const CATALOG_BYTE_BUDGET = 400_000;
const DOWNLOAD_BYTE_BUDGET = 10_000_000;

/** Featured recipes, then Beninese ones, then main courses. Ties keep the order of the file names. */
const sortRecipes = ({recipes, featured}: CatalogSource): SourceRecipe[] => {
  const getFeaturedRank = ({id}: SourceRecipe) => (featured.includes(id) ? featured.indexOf(id) : featured.length);
  return [...recipes].sort(
    (first, second) =>
      getFeaturedRank(first) - getFeaturedRank(second) ||
      Number(second.country === BENIN) - Number(first.country === BENIN) ||
      Number(second.course === 'main') - Number(first.course === 'main'),
  );
};

const checkBudget = (file: string, byteCount: number, budget: number): SourceIssue[] =>
  byteCount > budget ? [{file, message: `${byteCount} bytes exceed the budget of ${budget}`}] : [];

/** Throws an error that names the file and field of each issue in `sourceDirectory`. */
export const buildCatalog = (sourceDirectory: string): CatalogFiles => {
  const source = readSource(sourceDirectory);
  const {version, glossary, images} = source;
  const files = createCatalogFiles({version, recipes: sortRecipes(source), glossary}, images);
  assertNoIssues([
    ...checkSource(source),
    ...checkBudget(CATALOG_PATH, files.get(CATALOG_PATH)?.length ?? 0, CATALOG_BYTE_BUDGET),
    ...checkBudget('The whole download', getTotalByteCount(files), DOWNLOAD_BYTE_BUDGET),
  ]);
  return files;
};

/** Deletes nothing: `outputDirectory` may hold other files. */
export const writeCatalogFiles = (files: CatalogFiles, outputDirectory: string): void => {
  for (const [file, bytes] of files) {
    const filePath = path.join(outputDirectory, file);
    mkdirSync(path.dirname(filePath), {recursive: true});
    writeFileSync(filePath, bytes);
  }
};
