import {clearAllListeners, configureStore, createListenerMiddleware} from '@reduxjs/toolkit';
import type {Settings} from '../domain/settings/settings';
import {baseApi} from './endpoints/baseApi';
import {registerCatalogListeners} from './listeners/catalogListeners';
import {registerErrorListeners} from './listeners/errorListeners';
import {registerSettingsListeners} from './listeners/settingsListeners';
import {registerSpeechListeners} from './listeners/speechListeners';
import {registerTimerListeners} from './listeners/timerListeners';
import {rootReducer, type AppDispatch, type RootState} from './rootReducer';
import type {StoreServices} from './services';

export const createStore = (services: StoreServices, settings: Settings) => {
  const listeners = createListenerMiddleware<RootState, AppDispatch, StoreServices>({extra: services});
  registerCatalogListeners(listeners.startListening);
  registerErrorListeners(listeners.startListening);
  registerSettingsListeners(listeners.startListening);
  registerSpeechListeners(listeners.startListening);
  registerTimerListeners(listeners.startListening);

  return configureStore({
    reducer: rootReducer,
    preloadedState: {settings},
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: {extraArgument: services},
        // These development checks walk the whole query cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(baseApi.middleware),
    // By default a query's result waits for the next frame before it reaches the screen.
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({autoBatch: {type: 'tick'}}),
  });
};

export type AppStore = ReturnType<typeof createStore>;

/** Cancels the store's listeners and cache timeouts, so that nothing reaches a database that is about to close. */
export const disposeStore = (store: AppStore): void => {
  store.dispatch(clearAllListeners());
  store.dispatch(baseApi.util.resetApiState());
};
