import {getOriginCredit} from './originCredit';

describe('getOriginCredit', () => {
  it('credits Wikibooks under CC BY-SA 4.0', () => {
    expect(getOriginCredit('https://fr.wikibooks.org/wiki/Livre_de_cuisine/Aloko')).toEqual({
      siteName: 'Wikibooks',
      licenseName: 'CC BY-SA 4.0',
      licenseUrl: 'https://creativecommons.org/licenses/by-sa/4.0/',
    });
  });

  it.each([null, 'https://example.org/fr.wikibooks.org/', 'https://fr.wikibooks.org.example.org/'])(
    'has none for %p',
    (url) => {
      expect(getOriginCredit(url)).toBeNull();
    },
  );
});
