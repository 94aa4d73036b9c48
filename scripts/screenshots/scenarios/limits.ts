import {ARCHIVED_RECIPE_NAME, LIMIT_RECORDS, LONG_RECIPE_NAME, restoreRecords, TIMER_COUNT} from '../sampleData';
import type {Scenario} from '../scenario';

/** An 80-character name, 100 ingredients, six timers and an archived recipe. */
export const limitsScenario: Scenario = {
  run: async ({app, t, capture}) => {
    await restoreRecords(app, LIMIT_RECORDS);
    await capture('home', {scrollTo: app.getControl(t('plan.today'), 'heading')});
    await app.openTab('Planner');
    await capture('week');
    await app.tap(t('shopping.title'));
    await capture('shopping');
    await app.goBack();
    await app.openTab('MyRecipes');
    await capture('my-recipes');
    await app.openTab('Favorites');
    await app.tapFirst(ARCHIVED_RECIPE_NAME);
    await capture('archived-recipe');
    await app.goBack();

    await app.tapFirst(LONG_RECIPE_NAME);
    await capture('recipe');
    await app.tap(t('common.moreActions'));
    await app.tap(t('common.delete'));
    await capture('delete-dialog');
    await app.tap(t('common.cancel'));

    await app.tap(t('recipe.startCooking'));
    for (let stepIndex = 0; stepIndex < TIMER_COUNT; stepIndex++) {
      if (stepIndex > 0) await app.tap(t('cook.next'));
      await app.tapFirst(t('timer.start', {duration: ''}));
    }
    await capture('cook-timers');
    await app.closeScreen();
    await app.goBack();
    await capture('favorites-timers');
    await app.tap(t('favorites.toggle', {recipeName: LONG_RECIPE_NAME}), 'switch');
    await capture('snackbar-timers', {isTransient: true});
    await app.dismissSnackbar();

    await app.openRecipe(LONG_RECIPE_NAME);
    await app.tap(t('common.moreActions'));
    await app.tap(t('recipeActions.edit'));
    await capture('editor-name');
    await capture('editor-full', {scrollTo: app.getControl(t('editor.ingredients.remove', {rowNumber: 98}))});
  },
};
