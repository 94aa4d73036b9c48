import {loadAsync} from 'expo-font';
import {deleteOrphanedFiles} from '../backup/deleteOrphanedFiles';
import {ICON_FONT_ASSETS} from '../components/Icon';
import {readCatalogMeta} from '../database/catalogRepository';
import {openDatabase, type Database} from '../database/database';
import {listDrafts} from '../database/draftRepository';
import {readSettings} from '../device/settingsStorage';
import {applyLanguagePreference} from '../i18n/i18n';
import type {StackRoute} from '../navigation/routes';
import {createStore, disposeStore, type AppStore} from '../redux/createStore';
import {recipeApi} from '../redux/endpoints/recipeEndpoints';
import type {Services} from '../redux/services';
import {downloadCatalog, downloadMissingImages} from '../redux/thunks/catalogThunks';
import {FONT_ASSETS} from '../styles/typography';
import {prefetchHome} from './prefetchHome';

// The check reads every picture's row, which would hold Home's queries back in the database queue.
const IMAGE_CHECK_DELAY_MS = 2000;

export interface Session {
  store: AppStore;
  initialRoutes: StackRoute[];
  close: () => Promise<void>;
}

const loadSettings = async () => {
  const settings = await readSettings();
  await applyLanguagePreference(settings.language);
  return settings;
};

const listInitialRoutes = async (database: Database, isFirstLaunch: boolean): Promise<StackRoute[]> => {
  if (isFirstLaunch) {
    return [{name: 'Welcome'}];
  }
  // Android killed the app behind the camera, and holds the photo only until this process ends.
  const draft = (await listDrafts(database)).find(({form}) => form.isPickingPhoto);
  return draft ? [{name: 'Tabs'}, {name: 'RecipeEditor', params: {recipeId: draft.recipeId}}] : [{name: 'Tabs'}];
};

/** Everything that must be ready before the first screen. Rejects when the database cannot be opened. */
export const startSession = async (services: Services): Promise<Session> => {
  const databasePromise = services.openSqlConnection().then(openDatabase);
  const settingsPromise = loadSettings();
  // The error screen needs the fonts and the language too, and a font that fails leaves the system's in its place.
  await Promise.allSettled([databasePromise, settingsPromise, loadAsync({...FONT_ASSETS, ...ICON_FONT_ASSETS})]);
  const database = await databasePromise;
  const settings = await settingsPromise;
  const hasCatalog = (await readCatalogMeta(database)) !== null;
  const initialRoutes = await listInitialRoutes(database, !hasCatalog && !settings.hasSkippedDownload);

  // A cleanup that fails is tried again at the next launch.
  deleteOrphanedFiles({database, files: services.files}).catch(() => undefined);

  const store = createStore({...services, database}, settings);
  if (!hasCatalog) {
    void store.dispatch(downloadCatalog());
  }
  const imageCheckTimeout = hasCatalog
    ? setTimeout(() => void store.dispatch(downloadMissingImages()), IMAGE_CHECK_DELAY_MS)
    : undefined;
  await prefetchHome(store);
  // Never unsubscribed, so that a recipe opens with its ingredient names already inflected.
  void store.dispatch(recipeApi.endpoints.getGlossary.initiate());

  return {
    store,
    initialRoutes,
    close: () => {
      clearTimeout(imageCheckTimeout);
      disposeStore(store);
      return database.close();
    },
  };
};
