import type {EditorDraft} from '../editor/recipeForm';
import type {RecipeInput} from '../recipe/recipe';
import {serializeRecipeContent} from '../recipe/serializeRecipeContent';
import type {PersonalRecords} from './personalRecords';

/** One side of a merge: the phone, or the backup. */
export interface MergeSide extends PersonalRecords {
  /** By `photoPath`. Files with equal bytes have equal fingerprints, whatever their names. */
  photoFingerprints: Map<string, string>;
}

interface Version {
  id: string;
  serializedText: string;
  photoFingerprint: string | undefined;
}

/** A second version of the recipe `x` is stored as `x~2`, which is how a later restore finds it again. */
export const getBaseId = (id: string): string => id.replace(/~\d+$/, '');

const serializeRecipe = (recipe: RecipeInput) =>
  JSON.stringify([recipe.source, recipe.originUrl]) + serializeRecipeContent(recipe);

// The order of keys depends on whether the editor or a restore built the object.
const serializeForm = ({form}: EditorDraft) =>
  JSON.stringify(form, (_key, value: unknown) =>
    typeof value === 'object' && value !== null && !Array.isArray(value)
      ? Object.entries(value).sort(([firstKey], [secondKey]) => (firstKey < secondKey ? -1 : 1))
      : value,
  );

const toRecipeVersion = (recipe: RecipeInput, side: MergeSide): Version => ({
  id: recipe.id,
  serializedText: serializeRecipe(recipe),
  photoFingerprint: side.photoFingerprints.get(recipe.photoPath ?? ''),
});

const toDraftVersion = (draft: EditorDraft, side: MergeSide): Version => ({
  id: draft.recipeId,
  serializedText: serializeForm(draft),
  photoFingerprint: side.photoFingerprints.get(draft.photoPath ?? ''),
});

/** Returns a function that gives the id of the stored version that already holds everything in its argument. */
const createVersionFinder = (storedVersions: Version[]) => {
  const versionsByBaseId = new Map<string, Version[]>();
  for (const version of storedVersions) {
    const baseId = getBaseId(version.id);
    versionsByBaseId.set(baseId, [...(versionsByBaseId.get(baseId) ?? []), version]);
  }
  return ({id, serializedText, photoFingerprint}: Version): string | undefined => {
    const matchingIds = (versionsByBaseId.get(getBaseId(id)) ?? [])
      .filter((stored) => stored.serializedText === serializedText)
      .filter((stored) => photoFingerprint === undefined || stored.photoFingerprint === photoFingerprint)
      .map((stored) => stored.id);
    return matchingIds.includes(id) ? id : matchingIds[0];
  };
};

const listIds = ({recipes, drafts}: PersonalRecords) => [
  ...recipes.map(({id}) => id),
  ...drafts.map(({recipeId}) => recipeId),
];

const createIdAllocator = (reservedIds: string[]) => {
  const usedIds = new Set(reservedIds);
  return (id: string): string => {
    let versionNumber = 2;
    while (usedIds.has(`${getBaseId(id)}~${versionNumber}`)) {
      versionNumber += 1;
    }
    const newId = `${getBaseId(id)}~${versionNumber}`;
    usedIds.add(newId);
    return newId;
  };
};

/** The recipes and drafts to add, and the id that each recipe of `backup` has on the phone afterwards. */
export const mergeRecipes = (phone: MergeSide, backup: MergeSide, restoredAt: string) => {
  const phoneIds = new Set(listIds(phone));
  const allocateId = createIdAllocator([...phoneIds, ...listIds(backup)]);

  const phoneRecipeIds = new Set(phone.recipes.map(({id}) => id));
  const findStoredRecipe = createVersionFinder(phone.recipes.map((recipe) => toRecipeVersion(recipe, phone)));
  const targetIds = new Map<string, string>();
  const recipes: RecipeInput[] = [];
  const duplicatedRecipeNames: string[] = [];
  for (const recipe of backup.recipes) {
    if (recipe.source === 'catalog') {
      targetIds.set(recipe.id, recipe.id);
      if (!phoneRecipeIds.has(recipe.id)) {
        recipes.push({...recipe, archivedAt: recipe.archivedAt ?? restoredAt});
      }
      continue;
    }
    const storedId = findStoredRecipe(toRecipeVersion(recipe, backup));
    const id = storedId ?? (phoneIds.has(recipe.id) ? allocateId(recipe.id) : recipe.id);
    targetIds.set(recipe.id, id);
    if (storedId === undefined) {
      recipes.push({...recipe, id});
      if (id !== recipe.id) {
        duplicatedRecipeNames.push(recipe.name);
      }
    }
  }

  const draftIds = new Set(phone.drafts.map(({recipeId}) => recipeId));
  const findStoredDraft = createVersionFinder(phone.drafts.map((draft) => toDraftVersion(draft, phone)));
  const drafts: EditorDraft[] = [];
  for (const draft of backup.drafts) {
    if (findStoredDraft(toDraftVersion(draft, backup)) === undefined) {
      const editedRecipeId = targetIds.get(draft.recipeId);
      // The draft of a new recipe must not turn into an edit of the recipe that was saved from it since.
      const isIdTaken = editedRecipeId === undefined ? phoneIds.has(draft.recipeId) : draftIds.has(editedRecipeId);
      const recipeId = isIdTaken ? allocateId(draft.recipeId) : (editedRecipeId ?? draft.recipeId);
      draftIds.add(recipeId);
      drafts.push({...draft, recipeId});
    }
  }

  return {recipes, drafts, targetIds, duplicatedRecipeNames};
};
