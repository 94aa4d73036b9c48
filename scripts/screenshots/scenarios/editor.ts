import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {PHOTO_PERMISSION_KEY} from '../../../dev/browser/browserPhotoPicker';
import {REPOSITORY_ROOT} from '../../runExpoCli';
import {DRAFT_NAME, HOUSEHOLD_RECORDS, OWN_RECIPE_NAME, restoreRecords} from '../sampleData';
import type {Scenario} from '../scenario';

const PHOTO_PATH = path.join(REPOSITORY_ROOT, 'catalog/images/sauce-tomate.webp');

export const editorScenario: Scenario = {
  run: async ({app, t, capture}) => {
    await app.waitForHome();
    await app.openTab('MyRecipes');
    await capture('my-recipes-empty');
    await app.tap(t('myRecipes.write'));
    await capture('new');
    await app.tap(t('common.save'));
    await capture('errors');
    await app.closeScreen();

    await app.openTab('Home');
    await restoreRecords(app, HOUSEHOLD_RECORDS);
    await app.openTab('MyRecipes');
    await app.tap(t('draft.discardLabel', {name: DRAFT_NAME}));
    await capture('discard-dialog');
    await app.tap(t('common.cancel'));
    await app.tapFirst(OWN_RECIPE_NAME);
    await capture('own-recipe');
    await app.tap(t('common.moreActions'));
    await app.tap(t('recipeActions.edit'));
    await app.tap(t('editor.photo.add'));
    await capture('photo-sheet');
    await app.pickFile(t('editor.photo.gallery'), await readFile(PHOTO_PATH));
    await app.getControl(t('editor.photo.change')).locator('img').waitFor();
    await capture('with-photo');
    await capture('rows', {scrollTo: app.getControl(t('ingredients.title'), 'heading')});
    await capture('optional-fields', {scrollTo: app.getControl(t('editor.optionalDetails'), 'heading')});
    await app.tap(t('editor.steps.menu', {rowNumber: 2}));
    await capture('step-menu');
    await app.closeSheet();
    await app.closeScreen();
    await capture('draft-kept', {isTransient: true});
    await app.dismissSnackbar();
    await app.goBack();
    await capture('my-recipes');
  },
};

export const cameraScenario: Scenario = {
  run: async ({app, t, capture}) => {
    await app.waitForHome();
    await app.setStorageItem(PHOTO_PERMISSION_KEY, 'denied');
    await app.openTab('MyRecipes');
    await app.tap(t('myRecipes.write'));
    await app.tap(t('editor.photo.add'));
    await app.tap(t('editor.photo.camera'));
    await app.waitForText(t('editor.photo.permissionDenied'));
    await capture('permission-refused');
  },
};
