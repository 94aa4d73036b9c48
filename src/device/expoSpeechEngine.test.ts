import * as Speech from 'expo-speech';
import {Platform} from 'react-native';
import {createExpoSpeechEngine} from './expoSpeechEngine';
import type {Utterance} from './speechEngine';

jest.mock('expo-speech', () => ({
  maxSpeechInputLength: 20,
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(),
}));

const native = jest.mocked(Speech);
const UTTERANCE: Utterance = {text: 'Lavez le riz.', language: 'fr', rate: 1};

const buildVoice = (identifier: string, language: string) => ({identifier, language}) as Speech.Voice;
const getSpokenTexts = () => native.speak.mock.calls.map(([text]) => text);
const getLastOptions = () => native.speak.mock.lastCall?.[1];

beforeEach(() => {
  jest.resetAllMocks();
  native.getAvailableVoicesAsync.mockResolvedValue([buildVoice('fr-fr-a-local', 'fr-FR')]);
});

afterEach(() => jest.restoreAllMocks());

describe('ordering', () => {
  it('waits for the previous utterance to stop before it speaks', async () => {
    const events: string[] = [];
    native.stop.mockImplementation(async () => {
      await Promise.resolve();
      events.push('stopped');
    });
    native.speak.mockImplementation(() => events.push('spoke'));

    await createExpoSpeechEngine().speak(UTTERANCE);

    expect(events).toEqual(['stopped', 'spoke']);
  });

  it('speaks only the last of overlapping requests, and lists the voices once', async () => {
    const engine = createExpoSpeechEngine();

    await Promise.all([engine.speak(UTTERANCE), engine.speak({...UTTERANCE, text: 'Servez.'})]);

    expect(getSpokenTexts()).toEqual(['Servez.']);
    expect(native.getAvailableVoicesAsync).toHaveBeenCalledTimes(1);
  });

  it('drops a request that is stopped while the engine starts', async () => {
    const engine = createExpoSpeechEngine();

    await Promise.all([engine.speak(UTTERANCE), engine.stop()]);

    expect(getSpokenTexts()).toEqual([]);
  });

  it('stops the current utterance', async () => {
    const engine = createExpoSpeechEngine();
    await engine.speak(UTTERANCE);
    native.stop.mockClear();

    await engine.stop();

    expect(native.stop).toHaveBeenCalledTimes(1);
  });

  it('does not start the engine only to stop it', async () => {
    await createExpoSpeechEngine().stop();

    expect(native.stop).not.toHaveBeenCalled();
  });
});

describe('options', () => {
  it.each([
    ['android', 'fr'],
    ['ios', 'fr-FR'],
  ] as const)('passes the rate and, on %s, the language %s', async (os, language) => {
    jest.replaceProperty(Platform, 'OS', os);

    await createExpoSpeechEngine().speak({...UTTERANCE, rate: 0.75});

    expect(getLastOptions()).toMatchObject({language, rate: 0.75, useApplicationAudioSession: false});
  });

  it.each([
    ['an offline voice over a network voice', ['fr-fr-a-network', 'fr-fr-b-local'], 'fr-fr-b-local'],
    ['the main locale over another', ['fr-ca-a-local', 'fr-fr-b-local'], 'fr-fr-b-local'],
    ['another locale over a network voice', ['fr-fr-a-network', 'fr-ca-b-local'], 'fr-ca-b-local'],
    ['the same voice in any order', ['fr-fr-b-local', 'fr-fr-a-local'], 'fr-fr-a-local'],
    ['no voice over a network voice or another language', ['fr-fr-a-network', 'en-us-b-local'], undefined],
  ])('chooses %s', async (_description, identifiers, expected) => {
    native.getAvailableVoicesAsync.mockResolvedValue(identifiers.map((id) => buildVoice(id, id.slice(0, 5))));

    await createExpoSpeechEngine().speak(UTTERANCE);

    expect(getLastOptions()?.voice).toBe(expected);
  });

  it.each([
    ['Lavez le riz et servez chaud.', ['Lavez le riz et ', 'servez chaud.']],
    ['a'.repeat(25), ['a'.repeat(20), 'a'.repeat(5)]],
  ])('splits "%s" at the input limit', async (text, expected) => {
    await createExpoSpeechEngine().speak({...UTTERANCE, text});

    expect(getSpokenTexts()).toEqual(expected);
  });
});

describe('missing voice', () => {
  it.each([
    [['fr-FR'], false],
    [['fr_CA'], false],
    [['fr'], false],
    [['en-US', 'frr-DE'], true],
    [[], false],
  ])('speaks with the voices %j, and reports isVoiceMissing %p', async (languages, isVoiceMissing) => {
    native.getAvailableVoicesAsync.mockResolvedValue(languages.map((language) => buildVoice('voice', language)));

    const result = await createExpoSpeechEngine().speak(UTTERANCE);

    expect(result).toEqual({isVoiceMissing});
    expect(getSpokenTexts()).toEqual([UTTERANCE.text]);
  });

  it('treats a rejected voice list as unknown', async () => {
    native.getAvailableVoicesAsync.mockRejectedValue(new Error('Unable to get voices'));

    const result = await createExpoSpeechEngine().speak(UTTERANCE);

    expect(result).toEqual({isVoiceMissing: false});
    expect(getSpokenTexts()).toEqual([UTTERANCE.text]);
  });
});
