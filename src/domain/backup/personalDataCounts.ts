import type {PersonalRecords} from './personalRecords';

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

export const countRecords = (records: PersonalRecords): PersonalDataCounts => ({
  recipeCount: records.recipes.filter(({source}) => source !== 'catalog').length,
  draftCount: records.drafts.length,
  noteCount: records.notes.length,
  favoriteCount: records.favorites.length,
  planEntryCount: records.planEntries.length,
  shoppingItemCount: records.shoppingItems.length,
});
