import type {EditorDraft, RecipeForm} from '../domain/editor/recipeForm';
import {insertRows} from './insertRows';
import type {SqlExecutor} from './sqlConnection';

type DraftRow = Omit<EditorDraft, 'form'> & {form: string};

const DRAFT_COLUMNS = ['recipeId', 'photoPath', 'form', 'updatedAt'] as const;
const SELECT_DRAFTS = `SELECT ${DRAFT_COLUMNS.join(', ')} FROM drafts`;

const toDraft = (row: DraftRow): EditorDraft => ({...row, form: JSON.parse(row.form) as RecipeForm});

/** Most recently changed first. */
export const listDrafts = async (executor: SqlExecutor): Promise<EditorDraft[]> =>
  (await executor.getAll<DraftRow>(`${SELECT_DRAFTS} ORDER BY updatedAt DESC, rowid DESC`)).map(toDraft);

export const findDraft = async (executor: SqlExecutor, recipeId: string): Promise<EditorDraft | null> => {
  const row = await executor.getFirst<DraftRow>(`${SELECT_DRAFTS} WHERE recipeId = ?`, [recipeId]);
  return row && toDraft(row);
};

/** Replaces the draft that has the same `recipeId`. */
export const upsertDrafts = async (executor: SqlExecutor, drafts: EditorDraft[]): Promise<void> => {
  await insertRows(executor, {
    table: 'drafts',
    columns: DRAFT_COLUMNS,
    rows: drafts.map((draft) => ({...draft, form: JSON.stringify(draft.form)})),
    conflictClause:
      'ON CONFLICT DO UPDATE SET photoPath = excluded.photoPath, form = excluded.form, updatedAt = excluded.updatedAt',
  });
};

export const deleteDraft = async (executor: SqlExecutor, recipeId: string): Promise<void> => {
  await executor.run('DELETE FROM drafts WHERE recipeId = ?', [recipeId]);
};
