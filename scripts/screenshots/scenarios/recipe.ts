import {MAX_NOTE_LENGTH} from '../../../src/domain/note/note';
import {CATALOG_RECIPE_NAME, HOUSEHOLD_RECORDS, restoreRecords} from '../sampleData';
import type {Scenario} from '../scenario';

export const recipeScenario: Scenario = {
  run: async ({app, t, capture}) => {
    await app.waitForHome();
    await capture('home-nothing-planned');
    await app.openTab('Favorites');
    await capture('favorites-empty');
    await app.openTab('Home');
    await restoreRecords(app, HOUSEHOLD_RECORDS);
    await capture('home');
    await capture('home-categories', {scrollTo: app.getControl(t('category.grill'), 'heading')});
    await app.openTab('Favorites');
    await capture('favorites');
    await app.tap(t('favorites.toggle', {recipeName: 'Aloko'}), 'switch');
    await capture('favorite-removed', {isTransient: true});
    await app.dismissSnackbar();

    await app.openRecipe(CATALOG_RECIPE_NAME);
    await capture('top');
    await capture('ingredients', {scrollTo: app.getControl(t('ingredients.title'), 'heading')});
    await app.tapFirst(t('ingredients.explain', {name: ''}));
    await capture('ingredient-sheet');
    await app.closeSheet();
    await capture('steps', {scrollTo: app.getControl(t('note.edit'))});
    await capture('accompaniments', {scrollTo: app.getControl(t('recipe.servedWith'), 'heading')});
    await app.tap(t('common.moreActions'));
    await capture('menu');

    await app.tap(t('note.edit'));
    await capture('note');
    await app.fillField(t('note.title'), 'Moins de sel. '.repeat(MAX_NOTE_LENGTH / 10));
    await capture('note-too-long');
    await app.closeScreen();
    await capture('note-leave-dialog');
  },
};
