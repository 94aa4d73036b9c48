import * as Speech from 'expo-speech';
import {Platform} from 'react-native';
import type {Language} from '../domain/language/language';
import type {SpeechEngine} from './speechEngine';

const PREFERRED_LOCALES: Record<Language, string> = {fr: 'fr-FR', en: 'en-US'};

const getVoiceLocale = (voice: Speech.Voice) => voice.language.replace('_', '-').toLowerCase();

const filterVoices = (voices: Speech.Voice[], language: Language) =>
  voices.filter((voice) => getVoiceLocale(voice).split('-')[0] === language);

/** Android's other voices may need a connection. `undefined` leaves the choice to the system. */
const findOfflineVoiceId = (languageVoices: Speech.Voice[], language: Language): string | undefined => {
  const offlineVoices = languageVoices.filter(({identifier}) => identifier.endsWith('-local'));
  const localeVoices = offlineVoices.filter(
    (voice) => getVoiceLocale(voice) === PREFERRED_LOCALES[language].toLowerCase(),
  );
  // Android lists voices in no fixed order; sorting keeps the same voice between launches.
  return (localeVoices.length > 0 ? localeVoices : offlineVoices).map(({identifier}) => identifier).sort()[0];
};

/** Android refuses text longer than `maxLength`, and reports no error. */
const splitText = (text: string, maxLength: number): string[] => {
  if (text.length <= maxLength) return [text];
  const endIndex = text.lastIndexOf(' ', maxLength - 1) + 1 || maxLength;
  return [text.slice(0, endIndex), ...splitText(text.slice(endIndex), maxLength)];
};

export const createExpoSpeechEngine = (): SpeechEngine => {
  let voicesPromise: Promise<Speech.Voice[]> | undefined;
  let latestRequestId = 0;

  return {
    speak: async ({text, language, rate}) => {
      const requestId = ++latestRequestId;
      // The list arrives once Android's engine has started. Until then, `stop` misses queued utterances.
      voicesPromise ??= Speech.getAvailableVoicesAsync().catch(() => []);
      const voices = await voicesPromise;
      const languageVoices = filterVoices(voices, language);
      // `Speech.speak` queues behind the current utterance.
      await Speech.stop();

      if (requestId === latestRequestId) {
        const options: Speech.SpeechOptions = {
          // Android does not parse a region subtag. Both systems use their default voice for a missing language.
          language: Platform.OS === 'android' ? language : PREFERRED_LOCALES[language],
          voice: findOfflineVoiceId(languageVoices, language),
          rate,
          // The app's own audio session is muted by the iOS silent switch.
          useApplicationAudioSession: false,
        };
        splitText(text, Speech.maxSpeechInputLength).forEach((part) => Speech.speak(part, options));
      }
      // An empty list means that the engine did not report its voices.
      return {isVoiceMissing: voices.length > 0 && languageVoices.length === 0};
    },

    stop: async () => {
      latestRequestId += 1;
      // On Android, `Speech.stop` would start the engine for a user who never asked for speech.
      if (voicesPromise) await Speech.stop();
    },
  };
};
