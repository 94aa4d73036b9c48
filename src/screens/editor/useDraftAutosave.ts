import debounce from 'lodash.debounce';
import {useCallback, useEffect} from 'react';
import {ownRecipeApi} from '../../redux/endpoints/ownRecipeEndpoints';
import {useAppDispatch, useAppSelector} from '../../redux/hooks/storeHooks';
import {useEditorStore} from './editorContext';
import {selectHasDraft} from './editorStore';

const {saveDraft, discardDraft} = ownRecipeApi.endpoints;

const IDLE_DELAY_MS = 400;
// With the time that the write takes, a kill loses less than a second of continuous typing.
const MAX_DELAY_MS = 800;

/** Returns a function that writes the draft now, and resolves to whether the database holds the current content. */
export const useWriteDraft = (): (() => Promise<boolean>) => {
  const dispatch = useAppDispatch();
  const store = useEditorStore();
  return useCallback(async () => {
    const state = store.getState();
    const {recipeId, content} = state;
    if (content === state.storedContent) {
      return true;
    }
    const {error} = await (selectHasDraft(state)
      ? dispatch(saveDraft.initiate({recipeId, ...content}, {track: false}))
      : dispatch(discardDraft.initiate(recipeId, {track: false})));
    if (!error) {
      store.actions.contentStored(content);
    }
    return !error;
  }, [dispatch, store]);
};

/** Writes the draft as the user types, and at once when the app goes to the background, where timeouts do not run. */
export const useDraftAutosave = (): void => {
  const store = useEditorStore();
  const writeDraft = useWriteDraft();
  const isForeground = useAppSelector((state) => state.appState.isForeground);

  useEffect(() => {
    const scheduleWrite = debounce(() => void writeDraft(), IDLE_DELAY_MS, {maxWait: MAX_DELAY_MS});
    const unsubscribe = store.subscribe(scheduleWrite);
    return () => {
      unsubscribe();
      scheduleWrite.cancel();
    };
  }, [store, writeDraft]);

  useEffect(() => {
    if (!isForeground) {
      void writeDraft();
    }
  }, [isForeground, writeDraft]);
};
