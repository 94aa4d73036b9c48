/** In code points. */
export const MAX_NOTE_LENGTH = 2000;

export interface Note {
  recipeId: string;
  text: string;
  /** ISO timestamp. */
  updatedAt: string;
}
