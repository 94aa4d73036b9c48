import {HOUSEHOLD_RECORDS, restoreRecords} from '../sampleData';
import type {Scenario} from '../scenario';

export const settingsScenario: Scenario = {
  expectedConsolePattern: /net::ERR_INTERNET_DISCONNECTED/,
  run: async ({app, page, t, capture}) => {
    const catalogHeading = app.getControl(t('settings.groups.catalog'), 'heading');
    await restoreRecords(app, HOUSEHOLD_RECORDS);
    await app.openSettings();
    await capture('top');
    await app.tapFirst(t('settings.householdSize'));
    await capture('household-sheet');
    await app.closeSheet();
    await app.tapFirst(`${t('settings.theme')},`);
    await capture('theme-sheet');
    await app.closeSheet();

    await app.tap(t('settings.catalog.check'));
    await app.waitForText(t('settings.catalog.upToDate'));
    await capture('catalog-current', {scrollTo: catalogHeading});
    await page.context().setOffline(true);
    await app.tap(t('settings.catalog.check'));
    await app.waitForText(t('settings.catalog.kept'));
    await capture('catalog-offline', {scrollTo: catalogHeading});
    await page.context().setOffline(false);

    await app.tap(t('settings.deleteData.action'));
    await capture('delete-dialog');
    await app.tap(t('common.cancel'));
    await app.tap(t('about.title'));
    await capture('about');
  },
};
