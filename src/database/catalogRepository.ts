import type {CatalogMeta} from '../domain/catalog/catalogMeta';
import type {CatalogImage} from '../domain/catalog/manifest';
import type {SqlExecutor} from './sqlConnection';

export interface StoredCatalogImage extends CatalogImage {
  recipeId: string;
  /** What the recipe shows now: this picture, the previous version's, or none. */
  photoPath: string | null;
}

/** `null` until a first catalog is stored. */
export const readCatalogMeta = (executor: SqlExecutor): Promise<CatalogMeta | null> =>
  executor.getFirst('SELECT version, downloadedAt, imageCount FROM catalogMeta');

/** In download order: the first tile of each Home row, then the second of each, and last the dishes in no row. */
export const listCatalogImages = (executor: SqlExecutor): Promise<StoredCatalogImage[]> =>
  executor.getAll(
    `SELECT recipeId, path, byteCount, sha256, fileName, photoPath
     FROM catalogImages JOIN recipes ON recipes.id = recipeId
     ORDER BY category = 'other',
       row_number() OVER (PARTITION BY category ORDER BY isBeninese DESC, recipes.rowid),
       recipes.rowid`,
  );

/** Sets `photoPath` on every recipe whose picture is `fileName`. */
export const linkCatalogImage = async (executor: SqlExecutor, fileName: string, photoPath: string): Promise<void> => {
  await executor.run(
    'UPDATE recipes SET photoPath = ? WHERE id IN (SELECT recipeId FROM catalogImages WHERE fileName = ?)',
    [photoPath, fileName],
  );
};

/** Of all recipes, archived ones included. */
export const listPhotoPaths = async (executor: SqlExecutor): Promise<string[]> => {
  const rows = await executor.getAll<{photoPath: string}>('SELECT photoPath FROM recipes WHERE photoPath IS NOT NULL');
  return rows.map(({photoPath}) => photoPath);
};
