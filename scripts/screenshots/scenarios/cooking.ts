import {NOTIFICATION_PERMISSION_KEY} from '../../../dev/browser/browserNotificationScheduler';
import {CATALOG_RECIPE_NAME, HOUSEHOLD_RECORDS, restoreRecords} from '../sampleData';
import type {Scenario} from '../scenario';

export const cookingScenario: Scenario = {
  run: async ({app, page, t, capture}) => {
    await restoreRecords(app, HOUSEHOLD_RECORDS);
    await app.openRecipe(CATALOG_RECIPE_NAME);
    await app.tap(t('recipe.startCooking'));
    await capture('first-step');
    await app.tap(t('cook.textSize'));
    await capture('text-size-sheet');
    await app.closeSheet();
    await app.tap(t('cook.allIngredients'));
    await capture('ingredients-sheet');
    await app.closeSheet();

    await app.tap(t('cook.next'));
    await capture('timer-idle');
    await app.tapFirst(t('timer.start', {duration: ''}));
    await capture('timer-running');
    await app.tap(t('timer.pause'));
    await capture('timer-paused', {scrollTo: app.getControl(t('cook.repeat'))});
    await app.tap(t('timer.resume'));
    await app.getControl(t('timer.pause')).waitFor();
    await page.clock.fastForward('07:00');
    await app.waitForText(t('timer.doneTitle'));
    await capture('timer-alert');
    await app.tap(t('timer.dismiss'));

    await app.setStorageItem(NOTIFICATION_PERMISSION_KEY, 'denied');
    await app.tapFirst(t('timer.start', {duration: ''}));
    await app.waitForText(t('timer.permissionRefused'));
    await capture('notifications-refused', {scrollTo: app.getControl(t('cook.repeat'))});
    while (await app.getControl(t('cook.next')).isVisible()) await app.tap(t('cook.next'));
    await capture('done');
  },
};
