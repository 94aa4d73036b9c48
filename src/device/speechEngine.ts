import type {Language} from '../domain/language/language';

export interface Utterance {
  text: string;
  language: Language;
  rate: number;
}

export interface SpeechEngine {
  /**
   * Replaces whatever is being spoken, and resolves once speech is requested, not when it ends.
   * `isVoiceMissing` is true when the device is known to lack the language, so that its default voice speaks.
   */
  speak(utterance: Utterance): Promise<{isVoiceMissing: boolean}>;
  /** Also cancels a `speak` call that has not started yet. */
  stop(): Promise<void>;
}
