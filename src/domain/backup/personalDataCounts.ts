export interface PersonalDataCounts {
  /** Own and imported recipes. */
  recipeCount: number;
  draftCount: number;
  noteCount: number;
  favoriteCount: number;
  planEntryCount: number;
  /** Lines that the user added to a shopping list. */
  shoppingItemCount: number;
}
