import {parseCatalog, type Catalog, type CatalogRecipe} from '../domain/catalog/catalog';
import {CatalogError} from '../domain/catalog/catalogError';
import type {CatalogImportResult} from '../domain/catalog/catalogMeta';
import {toRecipeInput} from '../domain/catalog/catalogRecipe';
import type {CatalogImage, Manifest} from '../domain/catalog/manifest';
import type {Recipe} from '../domain/recipe/recipe';
import {serializeRecipeContent} from '../domain/recipe/serializeRecipeContent';
import {listCatalogImages, readCatalogMeta} from './catalogRepository';
import type {Database} from './database';
import {replaceGlossary} from './glossaryRepository';
import {insertRows} from './insertRows';
import {findRecipes} from './recipeRepository';
import {upsertRecipes} from './recipeWrites';
import {splitIntoBatches} from './splitIntoBatches';
import type {SqlExecutor} from './sqlConnection';

interface ImportContext {
  version: number;
  importedAt: string;
  images: Map<string, CatalogImage>;
  previousImageHashes: Map<string, string>;
}

type RecipeChange = 'added' | 'changed' | 'unchanged';

const getRecipeChange = (recipe: CatalogRecipe, stored: Recipe | undefined, context: ImportContext): RecipeChange => {
  if (!stored || stored.archivedAt !== null) {
    return 'added';
  }
  const hasSameImage = context.images.get(recipe.id)?.sha256 === context.previousImageHashes.get(recipe.id);
  return hasSameImage && serializeRecipeContent(recipe) === serializeRecipeContent(stored) ? 'unchanged' : 'changed';
};

const importRecipeBatch = async (
  transaction: SqlExecutor,
  batch: CatalogRecipe[],
  context: ImportContext,
): Promise<RecipeChange[]> => {
  const storedRecipes = await findRecipes(
    transaction,
    batch.map(({id}) => id),
  );
  const storedById = new Map(storedRecipes.map((recipe) => [recipe.id, recipe]));
  const entries = batch
    .map((recipe) => ({recipe, stored: storedById.get(recipe.id)}))
    // An own or imported recipe keeps its id, even if the catalog has the same one.
    .filter(({stored}) => !stored || stored.source === 'catalog')
    .map((entry) => ({...entry, change: getRecipeChange(entry.recipe, entry.stored, context)}));

  await upsertRecipes(
    transaction,
    entries
      .filter(({change}) => change !== 'unchanged')
      .map(({recipe, stored}) =>
        toRecipeInput(recipe, {
          photoPath: stored?.photoPath ?? null,
          catalogVersion: context.version,
          updatedAt: context.importedAt,
        }),
      ),
  );
  await insertRows(transaction, {
    table: 'catalogImages',
    columns: ['recipeId', 'path', 'byteCount', 'sha256', 'fileName'],
    rows: entries.flatMap(({recipe}) => {
      const image = context.images.get(recipe.id);
      return image ? [{...image, recipeId: recipe.id}] : [];
    }),
  });
  return entries.map(({change}) => change);
};

const replaceCatalog = async (
  transaction: SqlExecutor,
  {version, recipes, glossary}: Catalog,
  images: Map<string, CatalogImage>,
): Promise<CatalogImportResult> => {
  const importedAt = new Date().toISOString();
  const previousImages = await listCatalogImages(transaction);
  const previousImageHashes = new Map(previousImages.map(({recipeId, sha256}) => [recipeId, sha256]));
  await transaction.run('DELETE FROM catalogImages');

  const changes: RecipeChange[] = [];
  for (const batch of splitIntoBatches(recipes)) {
    changes.push(...(await importRecipeBatch(transaction, batch, {version, importedAt, images, previousImageHashes})));
  }
  const removedCount = await transaction.run(
    `UPDATE recipes SET archivedAt = ?
     WHERE source = 'catalog' AND archivedAt IS NULL AND id NOT IN (SELECT value FROM json_each(?))`,
    [importedAt, JSON.stringify(recipes.map(({id}) => id))],
  );
  await transaction.run(
    `UPDATE recipes SET catalogVersion = $version
     WHERE source = 'catalog' AND archivedAt IS NULL AND catalogVersion IS NOT $version`,
    {$version: version},
  );
  await replaceGlossary(transaction, glossary);
  await transaction.run(
    'REPLACE INTO catalogMeta (id, version, downloadedAt, imageCount) SELECT 1, ?, ?, count(*) FROM catalogImages',
    [version, importedAt],
  );

  const addedCount = changes.filter((change) => change === 'added').length;
  const changedCount = changes.filter((change) => change === 'changed').length;
  return {status: 'updated', version, addedCount, changedCount, removedCount};
};

/**
 * Stores `content`, the JSON value of catalog.json, in one transaction, unless the stored version is as recent.
 * The pictures of `manifest` are recorded for download. Rejects with a `CatalogError` when `content` is invalid.
 */
export const importCatalog = async (
  database: Database,
  content: unknown,
  manifest?: Manifest,
): Promise<CatalogImportResult> => {
  const catalog = parseCatalog(content);
  if (manifest && manifest.version !== catalog.version) {
    throw new CatalogError('corrupt', `The catalog has version ${catalog.version}, its manifest ${manifest.version}`);
  }
  return database.runTransaction(async (transaction) => {
    const meta = await readCatalogMeta(transaction);
    return meta && meta.version >= catalog.version
      ? {status: 'upToDate'}
      : replaceCatalog(transaction, catalog, manifest?.imagesByRecipeId ?? new Map<string, CatalogImage>());
  });
};
