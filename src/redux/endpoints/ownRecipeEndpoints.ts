import {findDraft, listDrafts} from '../../database/draftRepository';
import {
  deleteOwnRecipe,
  discardDraft,
  listNotedArchivedRecipes,
  listOwnRecipes,
  saveDraft,
  saveOwnRecipe,
} from '../../database/ownRecipeRepository';
import {findRecipe} from '../../database/recipeRepository';
import type {FileStore} from '../../device/fileStore';
import type {EditorContent, EditorDraft} from '../../domain/editor/recipeForm';
import type {Recipe, RecipeInput, RecipeSummary} from '../../domain/recipe/recipe';
import {baseApi, createQueryFn} from './baseApi';

export interface EditorRecords {
  recipe: Recipe | null;
  draft: EditorDraft | null;
}

// The write is already committed, so a file that cannot be deleted must not report it as failed.
const deletePhotos = async (files: FileStore, photoPaths: string[]): Promise<void> => {
  await Promise.allSettled(photoPaths.map((photoPath) => files.deleteFile(photoPath)));
};

export const ownRecipeApi = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    getOwnRecipes: builder.query<{ownRecipes: RecipeSummary[]; archivedRecipes: RecipeSummary[]}, void>({
      queryFn: createQueryFn(async ({database}) => ({
        ownRecipes: await listOwnRecipes(database),
        archivedRecipes: await listNotedArchivedRecipes(database),
      })),
      providesTags: ['Recipe', 'Note', 'Favorite'],
    }),
    getDrafts: builder.query<EditorDraft[], void>({
      queryFn: createQueryFn(({database}) => listDrafts(database)),
      providesTags: ['Draft'],
    }),
    // Read once each time the editor opens, since the editor owns the fields from then on.
    getEditorRecords: builder.query<EditorRecords, {recipeId: string; sessionId: string}>({
      queryFn: createQueryFn(async ({database}, {recipeId}) => ({
        recipe: await findRecipe(database, recipeId),
        draft: await findDraft(database, recipeId),
      })),
      keepUnusedDataFor: 0,
    }),
    saveDraft: builder.mutation<void, EditorContent & {recipeId: string}>({
      queryFn: createQueryFn(async ({database, files}, draft) =>
        deletePhotos(files, await saveDraft(database, {...draft, updatedAt: new Date().toISOString()})),
      ),
      invalidatesTags: ['Draft'],
    }),
    discardDraft: builder.mutation<void, string>({
      queryFn: createQueryFn(async ({database, files}, recipeId) =>
        deletePhotos(files, await discardDraft(database, recipeId)),
      ),
      invalidatesTags: ['Draft'],
    }),
    saveOwnRecipe: builder.mutation<void, RecipeInput>({
      queryFn: createQueryFn(async ({database, files}, recipe) =>
        deletePhotos(files, await saveOwnRecipe(database, recipe)),
      ),
      invalidatesTags: ['Recipe', 'ShoppingList', 'Draft', 'Timer'],
    }),
    deleteOwnRecipe: builder.mutation<void, string>({
      queryFn: createQueryFn(async ({database, files}, recipeId) =>
        deletePhotos(files, await deleteOwnRecipe(database, recipeId)),
      ),
      invalidatesTags: ['Recipe', 'Favorite', 'Note', 'Plan', 'ShoppingList', 'Draft', 'Timer'],
    }),
  }),
});

export const {
  useGetOwnRecipesQuery,
  useGetDraftsQuery,
  useGetEditorRecordsQuery,
  useDiscardDraftMutation,
  useDeleteOwnRecipeMutation,
} = ownRecipeApi;
