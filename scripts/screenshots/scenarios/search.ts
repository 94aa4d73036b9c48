import type {Scenario} from '../scenario';

export const searchScenario: Scenario = {
  run: async ({app, t, capture}) => {
    const enterQuery = (query: string) => app.fillField(t('search.fieldLabel'), query, 'searchbox');
    await app.waitForHome();
    await app.openTab('Search');
    await capture('all');
    await enterQuery('gombo');
    await capture('name');
    await enterQuery('tomate farcie au four');
    await capture('no-result');

    await app.tap(t('search.mode.craving'), 'radio');
    await enterQuery(t('moodTag.spicy'));
    await capture('craving');
    await app.tap(t('search.mode.ingredient'), 'radio');
    await enterQuery('tomate, pim');
    await capture('ingredient');

    await app.tapFirst(t('search.sort.title'));
    await capture('sort-sheet');
    await app.closeSheet();
    await app.tap(t('search.filters.title'));
    await app.tap(t('category.sauce'), 'checkbox');
    await app.tap(t('difficulty.1'), 'checkbox');
    await capture('filter-sheet');
    await app.closeSheet();
    await capture('filtered');
  },
};
