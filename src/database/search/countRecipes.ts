import type {ParsedQuery} from '../../domain/search/parseQuery';
import type {SearchFilters} from '../../domain/search/search';
import type {SqlExecutor} from '../sqlConnection';
import {buildMatchClauses} from './matchSql';
import {buildStatement} from './statement';

export const countRecipes = async (
  executor: SqlExecutor,
  query: ParsedQuery,
  filters: SearchFilters,
): Promise<number> => {
  const row = await executor.getFirst<{totalCount: number}>(
    ...buildStatement((bind) => `SELECT count(*) AS totalCount ${buildMatchClauses(query, filters, bind)}`),
  );
  return row?.totalCount ?? 0;
};
