import type {PlanEntry} from '../plan/planEntry';
import {normalizeText} from '../text/normalizeText';
import {mergeNotes} from './mergeNotes';
import {mergePlanEntries} from './mergePlanEntries';
import {mergeRecipes, type MergeSide} from './mergeRecipes';
import {countRecords, type PersonalDataCounts} from './personalDataCounts';
import type {PersonalRecords} from './personalRecords';

export interface MergeReport {
  addedCounts: PersonalDataCounts;
  /** Catalog recipes that the phone lacked. */
  archivedRecipeCount: number;
  /** Recipes that differ from the phone's, and now exist in both versions. */
  duplicatedRecipeNames: string[];
  skippedPlanEntries: (Pick<PlanEntry, 'date' | 'slot'> & {recipeName: string})[];
  oversizeNotes: {recipeName: string; text: string}[];
}

const excludeStoredRows = <Row>(backupRows: Row[], phoneRows: Row[], getKey: (row: Row) => string): Row[] => {
  const storedKeys = new Set(phoneRows.map(getKey));
  return backupRows.filter((row) => !storedKeys.has(getKey(row)));
};

/**
 * `additions` are the records to write so that the phone holds everything in `backup`; their `photoPath` is still the
 * backup's. Merging the same backup into the result gives no additions.
 */
export const mergeBackup = (
  phone: MergeSide,
  backup: MergeSide,
  restoredAt: string,
): {additions: PersonalRecords; report: MergeReport} => {
  const {recipes, drafts, targetIds, duplicatedRecipeNames} = mergeRecipes(phone, backup, restoredAt);
  const remapRecipeId = <Row extends {recipeId: string}>(row: Row): Row => ({
    ...row,
    recipeId: targetIds.get(row.recipeId) ?? row.recipeId,
  });
  const {notes, oversizeNotes} = mergeNotes(phone.notes, backup.notes.map(remapRecipeId), restoredAt);
  const {planEntries, skippedEntries} = mergePlanEntries(phone.planEntries, backup.planEntries.map(remapRecipeId));
  const additions = {
    recipes,
    drafts,
    notes,
    planEntries,
    favorites: excludeStoredRows(backup.favorites.map(remapRecipeId), phone.favorites, ({recipeId}) => recipeId),
    shoppingItems: excludeStoredRows(
      excludeStoredRows(backup.shoppingItems, phone.shoppingItems, ({id}) => id),
      phone.shoppingItems,
      // A name made of emoji normalizes to nothing.
      ({weekStart, name}) => `${weekStart} ${normalizeText(name) || name}`,
    ),
    shoppingChecks: excludeStoredRows(
      backup.shoppingChecks,
      phone.shoppingChecks,
      ({weekStart, lineKey}) => `${weekStart} ${lineKey}`,
    ),
  };

  const namesById = new Map([...phone.recipes, ...recipes].map(({id, name}) => [id, name]));
  const getRecipeName = (recipeId: string) => namesById.get(recipeId) ?? recipeId;
  return {
    additions,
    report: {
      addedCounts: countRecords(additions),
      archivedRecipeCount: recipes.filter(({source}) => source === 'catalog').length,
      duplicatedRecipeNames,
      skippedPlanEntries: skippedEntries.map(({date, slot, recipeId}) => ({
        date,
        slot,
        recipeName: getRecipeName(recipeId),
      })),
      oversizeNotes: oversizeNotes.map(({recipeId, text}) => ({recipeName: getRecipeName(recipeId), text})),
    },
  };
};
