export interface Favorite {
  recipeId: string;
  /** ISO timestamp. */
  createdAt: string;
}
