import {CATALOG_RECIPE_NAME} from '../sampleData';
import type {Scenario} from '../scenario';

export const failuresScenario: Scenario = {
  expectedConsolePattern: /Injected fault/,
  run: async ({app, page, t, capture}) => {
    await app.waitForHome();
    await app.setFault('databaseStall');
    await app.openTab('Search');
    await capture('search-loading');
    await app.setFault(null);
    await app.getControl(t('search.filters.title')).waitFor();
    await app.setFault('databaseError');
    await app.openTab('MyRecipes');
    await app.waitForText(t('errors.readTitle'));
    await capture('my-recipes-read-error');
    await app.openTab('Planner');
    await app.tap(t('plan.nextWeek'));
    await capture('week-read-error');

    await app.setFault(null);
    await page.reload();
    await app.openRecipe(CATALOG_RECIPE_NAME);
    await app.setFault('storageFull');
    await app.tap(t('favorites.toggle', {recipeName: CATALOG_RECIPE_NAME}), 'switch');
    await app.waitForText(t('errors.storageFull'));
    await capture('write-storage-full', {isTransient: true});

    await page.reload();
    await app.waitForText(t('errors.database.storageFull'));
    await capture('database-storage-full');
    await app.setFault('databaseError');
    await page.reload();
    await app.waitForText(t('errors.database.unexpected'));
    await capture('database-error');
    await app.setFault('renderError');
    await page.reload();
    await app.waitForText(t('errors.crashTitle'));
    await capture('crash');
  },
};
