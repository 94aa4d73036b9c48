import type {Note} from '../domain/note/note';
import type {SqlExecutor} from './sqlConnection';

export const findNote = (executor: SqlExecutor, recipeId: string): Promise<Note | null> =>
  executor.getFirst('SELECT recipeId, text, updatedAt FROM notes WHERE recipeId = ?', [recipeId]);

/** A blank `text` deletes the note. The table refuses a text above `MAX_NOTE_LENGTH`. */
export const saveNote = async (executor: SqlExecutor, {recipeId, text, updatedAt}: Note): Promise<void> => {
  if (text.trim() === '') {
    await executor.run('DELETE FROM notes WHERE recipeId = ?', [recipeId]);
    return;
  }
  await executor.run(
    `INSERT INTO notes (recipeId, text, updatedAt) VALUES (?, ?, ?)
     ON CONFLICT DO UPDATE SET text = excluded.text, updatedAt = excluded.updatedAt`,
    [recipeId, text, updatedAt],
  );
};
