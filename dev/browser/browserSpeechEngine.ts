import type {SpeechEngine} from '../../src/device/speechEngine';
import {runAsync} from '../../src/domain/concurrency/runAsync';

/** Silent in a browser that has no voices. */
export const browserSpeechEngine: SpeechEngine = {
  speak: ({text, language, rate}) =>
    runAsync(() => {
      speechSynthesis.cancel();
      speechSynthesis.speak(Object.assign(new SpeechSynthesisUtterance(text), {lang: language, rate}));
      const voices = speechSynthesis.getVoices();
      return {isVoiceMissing: voices.length > 0 && !voices.some(({lang}) => lang.startsWith(language))};
    }),
  stop: () => runAsync(() => speechSynthesis.cancel()),
};
