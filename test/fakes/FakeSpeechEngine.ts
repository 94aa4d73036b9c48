import type {SpeechEngine, Utterance} from '../../src/device/speechEngine';
import type {Language} from '../../src/domain/language/language';

type SpeechCall = ({type: 'speak'} & Utterance) | {type: 'stop'};

export class FakeSpeechEngine implements SpeechEngine {
  readonly calls: SpeechCall[] = [];
  missingLanguages: Language[] = [];

  get spokenTexts(): string[] {
    return this.calls.flatMap((call) => (call.type === 'speak' ? [call.text] : []));
  }

  speak(utterance: Utterance) {
    this.calls.push({type: 'speak', ...utterance});
    return Promise.resolve({isVoiceMissing: this.missingLanguages.includes(utterance.language)});
  }

  stop() {
    this.calls.push({type: 'stop'});
    return Promise.resolve();
  }
}
