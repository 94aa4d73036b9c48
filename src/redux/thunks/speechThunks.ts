import {i18n} from '../../i18n/i18n';
import {settingsChanged} from '../slices/settingsSlice';
import {snackbarShown} from '../slices/snackbarSlice';
import {createAppThunk} from './createAppThunk';

/** Speaks with the rate and language of the settings, and reports a missing voice once per language. */
export const speakText = createAppThunk('speech/speak', async (text: string, {dispatch, getState, extra}) => {
  const {voiceLang: language, voiceRate: rate} = getState().settings;
  const {isVoiceMissing} = await extra.speech.speak({text, language, rate});
  const {voiceNoticeLanguages} = getState().settings;
  if (isVoiceMissing && !voiceNoticeLanguages.includes(language)) {
    dispatch(settingsChanged({voiceNoticeLanguages: [...voiceNoticeLanguages, language]}));
    dispatch(snackbarShown({message: i18n.t(`voice.missing.${language}`)}));
  }
});

export const stopSpeech = createAppThunk('speech/stop', (_: void, {extra}) => extra.speech.stop());
