import {openSettings, openURL} from 'expo-linking';
import {expoLinkOpener} from './expoLinkOpener';

jest.mock('expo-linking', () => ({openSettings: jest.fn(), openURL: jest.fn()}));

beforeEach(() => jest.clearAllMocks());

it('opens the system settings', async () => {
  await expoLinkOpener.openSystemSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
});

it('opens an https URL', async () => {
  await expoLinkOpener.openWebPage('https://example.org/r/1');

  expect(openURL).toHaveBeenCalledWith('https://example.org/r/1');
});

it.each(['http://example.org', 'tel:123', 'file:///documents/a', 'wadunu://https://example.org', ''])(
  'refuses "%s"',
  async (url) => {
    await expect(expoLinkOpener.openWebPage(url)).rejects.toThrow('url must start with https://');

    expect(openURL).not.toHaveBeenCalled();
  },
);
