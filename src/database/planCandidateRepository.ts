import type {Candidate} from '../domain/plan/proposeMeals';
import {RECIPE_SUMMARY_COLUMNS} from './recipeRepository';
import type {SqlExecutor} from './sqlConnection';

type CandidateRow = Omit<Candidate, 'servedWith' | 'isBeninese' | 'isFavorite'> & {
  servedWith: string;
  isBeninese: number;
  isFavorite: number;
};

/** The recipes from which Fill my week draws. */
export const listCandidates = async (executor: SqlExecutor): Promise<Candidate[]> => {
  const rows = await executor.getAll<CandidateRow>(
    `SELECT ${RECIPE_SUMMARY_COLUMNS}, course, servings, servedWith, isBeninese,
       EXISTS (SELECT 1 FROM favorites WHERE recipeId = recipes.id) AS isFavorite
     FROM recipes WHERE course IN ('main', 'side') AND archivedAt IS NULL`,
  );
  return rows.map((row) => ({
    ...row,
    servedWith: JSON.parse(row.servedWith) as string[],
    isBeninese: row.isBeninese === 1,
    isFavorite: row.isFavorite === 1,
  }));
};
