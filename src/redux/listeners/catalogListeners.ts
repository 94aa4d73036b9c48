import {baseApi} from '../endpoints/baseApi';
import {downloadEnded} from '../slices/catalogDownloadSlice';
import type {RootState} from '../rootReducer';
import type {StartListening} from './startListening';

// Reloading every list for each of 120 pictures would keep a slow phone busy for the whole download.
const PICTURE_REFRESH_INTERVAL_MS = 1000;

const areRecipesCommitted = ({catalogDownload}: RootState) => catalogDownload.progress?.phase === 'images';
const getSavedImageCount = ({catalogDownload}: RootState) => catalogDownload.progress?.savedImageCount ?? 0;

/** A download writes to the database outside RTK Query, so these tell the screens what changed. */
export const registerCatalogListeners = (startListening: StartListening) => {
  startListening({
    predicate: (action, state, previousState) =>
      (areRecipesCommitted(state) && !areRecipesCommitted(previousState)) ||
      (downloadEnded.match(action) && state.catalogDownload.progress !== null),
    effect: (_action, {dispatch}) => {
      dispatch(baseApi.util.invalidateTags(['Catalog', 'Recipe', 'Timer']));
    },
  });

  startListening({
    predicate: (_action, state, previousState) => getSavedImageCount(state) > getSavedImageCount(previousState),
    effect: async (_action, {dispatch, delay, subscribe, unsubscribe}) => {
      unsubscribe();
      await delay(PICTURE_REFRESH_INTERVAL_MS);
      subscribe();
      dispatch(baseApi.util.invalidateTags(['Recipe']));
    },
  });
};
