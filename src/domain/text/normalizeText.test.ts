import {getNameKey, normalizeText} from './normalizeText';

describe('normalizeText', () => {
  it.each([
    ['Àblo MAÏS', 'ablo mais'],
    ['Amiwɔ̌', 'amiwo'],
    ['Ɖoko Ɔ Ɛ ε', 'doko o e e'],
    ['Ẹ̀fọ́ ɗanwake', 'efo danwake'],
    ['Œuf, cæcum', 'oeuf caecum'],
    ["d’ail d'ail dʼail", 'd ail d ail d ail'],
    ['Wassa‑wassa – crin-crin', 'wassa wassa crin crin'],
    [' \tsauce\u00a0\n gombo ', 'sauce gombo'],
    ['to\u00adma\u200bte', 'tomate'],
    ['ﬁlet souﬂé', 'filet soufle'],
    ['🌶️ 2 piments !', '2 piments'],
    ["%'; --", ''],
  ])('turns "%s" into "%s"', (text, expectedText) => {
    expect(normalizeText(text)).toBe(expectedText);
  });
});

describe('getNameKey', () => {
  it.each([
    ['Piment vert', 'piments verts'],
    ['chou', 'choux'],
    ['poireau', 'poireaux'],
    ['noyau', 'noyaux'],
    ['bocal', 'bocaux'],
    ['œuf', 'oeufs'],
    ['tomato', 'tomatoes'],
    ['chili', 'chilies'],
    ['strawberry', 'strawberries'],
    ['bay leaf', 'bay leaves'],
  ])('is the same for "%s" and "%s"', (singular, plural) => {
    expect(getNameKey(plural)).toBe(getNameKey(singular));
  });

  it.each([
    ['pois', 'poivre'],
    ['noix', 'noisette'],
    ['œuf', 'bœuf'],
  ])('differs for "%s" and "%s"', (first, second) => {
    expect(getNameKey(first)).not.toBe(getNameKey(second));
  });
});
