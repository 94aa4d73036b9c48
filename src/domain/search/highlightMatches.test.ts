import {highlightMatches} from './highlightMatches';

describe('highlightMatches', () => {
  it.each([
    ['piment vert', 'tomate, piment', '[piment] vert'],
    ['tomate', 'tomates', '[tomate]'],
    ['Amiwɔ̌ au poulet', 'amiwo', '[Amiwɔ̌] au poulet'],
    ['pied de bœuf', 'boeuf', 'pied de [bœuf]'],
    ['volaille', 'ail', '[volaille]'],
    ['poudre d’arachide', "d'arachide", 'poudre [d]’[arachide]'],
    ['poivre', 'pois', 'poivre'],
    ['Moyo', '', 'Moyo'],
  ])('marks in "%s" the words of "%s"', (text, query, expectedText) => {
    const segments = highlightMatches(text, query);

    expect(segments.map((segment) => (segment.isHighlighted ? `[${segment.text}]` : segment.text)).join('')).toBe(
      expectedText,
    );
  });
});
