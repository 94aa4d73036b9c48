import {runExpoConfig} from './runExpoConfig';

describe('release configuration', () => {
  it.each([
    ['is not set', undefined],
    ['uses http', 'http://catalog.invalid'],
    ['has an invalid port', 'https://catalog.invalid:port'],
    ['has a query', 'https://catalog.invalid?version=1'],
    ['has trailing whitespace', 'https://catalog.invalid '],
  ])('fails when the catalog URL %s', (_description, catalogUrl) => {
    const {status, stderr} = runExpoConfig(catalogUrl);

    expect(status).toBe(1);
    expect(stderr).toContain('EXPO_PUBLIC_CATALOG_URL must be an https URL');
  });

  it('accepts an https catalog URL with a path', () => {
    expect(runExpoConfig('https://catalog.invalid/wadunu').status).toBe(0);
  });
});
