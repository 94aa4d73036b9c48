import {findLeakedSources} from './findLeakedSources';

describe('findLeakedSources', () => {
  it.each([
    ['/dev/index.ts', 'dev/index.ts'],
    ['/test/recipeFixtures.ts', 'test/recipeFixtures.ts'],
    ['/scripts/catalog/main.ts', 'scripts/catalog/main.ts'],
    ['/src/App.test.tsx', 'src/App.test.tsx'],
    ['/src/device/__mocks__/fileStore.ts', 'src/device/__mocks__/fileStore.ts'],
    ['/node_modules/library/index.spec.js', 'node_modules/library/index.spec.js'],
    ['./dev/index.ts', 'dev/index.ts'],
    ['\\dev\\index.ts', 'dev/index.ts'],
  ])('reports %s', (source, expectedPath) => {
    expect(findLeakedSources(['/index.ts', source])).toEqual([expectedPath]);
  });

  it.each([
    '/src/device/fileStore.ts',
    '/src/domain/latest.ts',
    '/node_modules/library/dev/warnings.js',
    '/node_modules/library/scripts/index.js',
    '\0polyfill:external-require',
  ])('accepts %j', (source) => {
    expect(findLeakedSources(['/index.ts', source])).toEqual([]);
  });

  it.each([[[]], [['/home/user/wadunu/index.ts', '/home/user/wadunu/dev/index.ts']]])(
    'throws when the release entry is not among the sources %j',
    (sources) => {
      expect(() => findLeakedSources(sources)).toThrow('do not include index.ts');
    },
  );
});
