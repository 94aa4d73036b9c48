import {useEffect, useRef} from 'react';
import {Keyboard} from 'react-native';
import {parseRecipeForm} from '../../domain/editor/parseRecipeForm';
import {i18n} from '../../i18n/i18n';
import type {StackScreenProps} from '../../navigation/routes';
import {ownRecipeApi} from '../../redux/endpoints/ownRecipeEndpoints';
import {useAppDispatch} from '../../redux/hooks/storeHooks';
import {snackbarDismissed, snackbarShown} from '../../redux/slices/snackbarSlice';
import {useEditorStore} from './editorContext';
import {selectHasDraft} from './editorStore';
import {useWriteDraft} from './useDraftAutosave';

const {saveOwnRecipe, discardDraft} = ownRecipeApi.endpoints;

/** The exits of the editor: Save, Discard, and Back, which keeps the draft. */
export const useEditorExits = (navigation: StackScreenProps<'RecipeEditor'>['navigation'], hasSavedRecipe: boolean) => {
  const dispatch = useAppDispatch();
  const store = useEditorStore();
  const writeDraft = useWriteDraft();
  const isFinishing = useRef(false);

  useEffect(
    () => () => {
      const state = store.getState();
      if (!isFinishing.current && state.content === state.storedContent && selectHasDraft(state)) {
        dispatch(snackbarShown({message: i18n.t('draft.kept')}));
      }
    },
    [dispatch, store],
  );

  const finishEditing = async (removeDraft: () => Promise<{error?: unknown}>, leaveScreen: () => void) => {
    if (isFinishing.current) {
      return;
    }
    isFinishing.current = true;
    // Leaves nothing for a pending autosave to write once the draft is gone.
    await writeDraft();
    const {error} = await removeDraft();
    if (error) {
      isFinishing.current = false;
      return;
    }
    store.actions.contentStored(store.getState().content);
    // The Undo of a removed row has nothing left to act on.
    dispatch(snackbarDismissed());
    if (navigation.isFocused()) {
      leaveScreen();
    }
  };

  const saveRecipe = () => {
    Keyboard.dismiss();
    const {recipeId, content} = store.getState();
    const result = parseRecipeForm({recipeId, ...content, updatedAt: new Date().toISOString()});
    if (result.status === 'invalid') {
      store.actions.saveRefused(result.errors);
      return;
    }
    void finishEditing(
      () => dispatch(saveOwnRecipe.initiate(result.recipe, {track: false})),
      // A saved recipe is edited from its own screen, which is just below.
      () => (hasSavedRecipe ? navigation.goBack() : navigation.replace('Recipe', {recipeId})),
    );
  };

  const discardChanges = () =>
    void finishEditing(
      () => dispatch(discardDraft.initiate(store.getState().recipeId, {track: false})),
      navigation.goBack,
    );

  return {saveRecipe, discardChanges};
};
