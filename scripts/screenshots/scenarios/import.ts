import type {Scenario} from '../scenario';

export const importScenario: Scenario = {
  run: async ({app, page, t, capture}) => {
    const searchOnline = async (text: string) => {
      await app.fillField(t('onlineSearch.label'), text, 'searchbox');
      await app.tap(t('onlineSearch.submit'));
    };
    await app.waitForHome();
    await app.openTab('MyRecipes');
    await app.tap(t('paste.title'));
    await capture('paste-empty');
    await app.fillField(t('paste.label'), t('paste.placeholder').replace(/^.*\n+/, ''));
    await app.tap(t('paste.convert'));
    await capture('paste-converted');
    await app.closeScreen();
    await app.dismissSnackbar();

    await app.tap(t('onlineSearch.title'));
    await capture('online-start');
    await searchOnline('wagashi');
    await capture('online-no-result');
    await page.context().setOffline(true);
    await searchOnline('riz');
    await capture('online-offline');
    await page.context().setOffline(false);
    await app.tap(t('common.retry'));
    await capture('online-results');
    await app.tapFirst('Riz au lait de coco');
    await capture('online-preview');
    await app.tap(t('onlineSearch.import'));
    await app.tap(t('common.save'));
    await capture('imported-recipe', {scrollTo: app.getControl(t('credit.openOriginal'))});
  },
};
