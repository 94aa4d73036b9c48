import {drawSuggestion} from './drawSuggestion';

const POOL = ['amiwo', 'moyo', 'dja'].map((id) => ({id, photoPath: `${id}.webp`, totalMin: 40}));

describe('drawSuggestion', () => {
  it.each([0, 0.5, 0.999])('repeats nothing while the pool lasts, with the random value %d', (randomValue) => {
    expect(drawSuggestion(POOL, ['dja', 'amiwo'], randomValue)).toEqual(['dja', 'amiwo', 'moyo']);
  });

  it('starts again with another recipe than the last once the pool is used up', () => {
    expect(drawSuggestion(POOL, ['dja', 'moyo', 'amiwo'], 0)).toEqual(['moyo']);
  });

  it('prefers a recipe whose picture has arrived', () => {
    expect(drawSuggestion([{id: 'ata', photoPath: null, totalMin: 40}, ...POOL], [], 0)).toEqual(['amiwo']);
  });

  it('keeps a dish that takes many hours for last', () => {
    expect(drawSuggestion([{id: 'atassi', photoPath: 'atassi.webp', totalMin: 335}, ...POOL], [], 0)).toEqual([
      'amiwo',
    ]);
  });

  it('draws the only recipe again after others have left the pool', () => {
    expect(drawSuggestion(POOL.slice(0, 1), ['amiwo', 'moyo'], 0)).toEqual(['amiwo']);
  });
});
