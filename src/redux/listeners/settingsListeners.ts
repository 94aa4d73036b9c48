import {writeSettings} from '../../device/settingsStorage';
import {applyLanguagePreference} from '../../i18n/i18n';
import {baseApi} from '../endpoints/baseApi';
import {settingsChanged} from '../slices/settingsSlice';
import {createAppThunk} from '../thunks/createAppThunk';
import type {StartListening} from './startListening';

const persistSettings = createAppThunk('settings/persist', (_: void, {getState}) => writeSettings(getState().settings));

export const registerSettingsListeners = (startListening: StartListening) => {
  startListening({
    actionCreator: settingsChanged,
    effect: async (_action, {dispatch}) => {
      await dispatch(persistSettings());
    },
  });

  startListening({
    predicate: (_action, state, previousState) => state.settings.language !== previousState.settings.language,
    effect: async (_action, {dispatch, getState}) => {
      await applyLanguagePreference(getState().settings.language);
      // Schedules the timers' notifications again, in the new language.
      dispatch(baseApi.util.invalidateTags(['Timer']));
    },
  });
};
