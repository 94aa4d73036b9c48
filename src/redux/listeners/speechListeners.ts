import {appBackgrounded} from '../slices/appStateSlice';
import {stopSpeech} from '../thunks/speechThunks';
import type {StartListening} from './startListening';

export const registerSpeechListeners = (startListening: StartListening) => {
  startListening({
    actionCreator: appBackgrounded,
    effect: async (_action, {dispatch}) => {
      await dispatch(stopSpeech());
    },
  });
};
