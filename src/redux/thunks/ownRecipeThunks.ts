import {filterUnusedPhotos} from '../../database/ownRecipeRepository';
import {createId} from '../../device/createId';
import {PHOTO_DIRECTORY, type FileStore} from '../../device/fileStore';
import type {PhotoOrigin, PhotoPickResult} from '../../device/photoPicker';
import {buildImportedForm, buildRecipeForm} from '../../domain/editor/buildForm';
import type {EditorContent} from '../../domain/editor/recipeForm';
import type {Recipe, RecipeDraft} from '../../domain/recipe/recipe';
import {getLanguage} from '../../i18n/i18n';
import {ownRecipeApi} from '../endpoints/ownRecipeEndpoints';
import {createAppThunk, type AppThunk} from './createAppThunk';

export type OnlineSearchResult = {status: 'found'; drafts: RecipeDraft[]} | {status: 'unreachable'};

/** Passes a generated path to `write`, and deletes the partial file that a rejection may leave. */
const writePhoto = async <Result>(files: FileStore, extension: string, write: (path: string) => Promise<Result>) => {
  const photoPath = `${PHOTO_DIRECTORY}/${createId()}${extension}`;
  try {
    return {photoPath, result: await write(photoPath)};
  } catch (error) {
    await files.deleteFile(photoPath);
    throw error;
  }
};

/** `pending` claims the photo that was being picked when Android killed the app. */
export const pickPhoto = createAppThunk('ownRecipe/pickPhoto', (origin: PhotoOrigin | 'pending', {extra}) =>
  writePhoto(extra.files, '.jpg', async (photoPath): Promise<PhotoPickResult> => {
    if (origin === 'pending') {
      return (await extra.photos.recoverPendingPhoto(photoPath)) ? 'picked' : 'canceled';
    }
    return extra.photos.pickPhoto(origin, photoPath);
  }),
);

export const deleteUnusedPhoto = createAppThunk('ownRecipe/deleteUnusedPhoto', async (photoPath: string, {extra}) => {
  for (const unusedPath of await filterUnusedPhotos(extra.database, [photoPath])) {
    await extra.files.deleteFile(unusedPath);
  }
});

/** Resolves to the new draft's recipe id, or to `null` after a failure, which has already shown its message. */
const createDraft =
  (content: EditorContent): AppThunk<Promise<string | null>> =>
  async (dispatch) => {
    const recipeId = createId();
    const {error} = await dispatch(ownRecipeApi.endpoints.saveDraft.initiate({recipeId, ...content}));
    if (error && content.photoPath !== null) {
      await dispatch(deleteUnusedPhoto(content.photoPath));
    }
    return error ? null : recipeId;
  };

export const importDraft = (draft: RecipeDraft) =>
  createDraft({photoPath: null, form: buildImportedForm(draft, getLanguage())});

// A catalog update deletes the pictures that it replaces, so a copy needs a file of its own.
const copyPicture = async (files: FileStore, sourcePath: string | null): Promise<string | null> => {
  if (sourcePath === null || (await files.getByteCount(sourcePath)) === null) {
    return null;
  }
  const extension = /\.\w+$/.exec(sourcePath)?.[0] ?? '';
  return (await writePhoto(files, extension, (photoPath) => files.copyFile(sourcePath, photoPath))).photoPath;
};

export const copyRecipeToDraft = createAppThunk('ownRecipe/copyToDraft', async (recipe: Recipe, {dispatch, extra}) => {
  const form = buildRecipeForm(recipe, getLanguage());
  return dispatch(createDraft({photoPath: await copyPicture(extra.files, recipe.photoPath), form}));
});

export const searchOnline =
  (text: string): AppThunk<Promise<OnlineSearchResult>> =>
  (_dispatch, _getState, {recipeSource}) =>
    recipeSource.search(text).then(
      (drafts) => ({status: 'found', drafts}),
      () => ({status: 'unreachable'}),
    );
