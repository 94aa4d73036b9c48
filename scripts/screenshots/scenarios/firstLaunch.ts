import type {Page, Route} from 'playwright-core';
import type {Scenario} from '../scenario';

const CATALOG_URL_PATTERN = /\/catalog\//;
// Lets the first pictures through, so that the progress bar has started.
const LATE_IMAGE_URL_PATTERN = /\/catalog\/images\/[g-z]/;

/** Leaves matching requests pending, and returns a function that fails them and all later ones. */
const stallRequests = async (page: Page, urlPattern: RegExp) => {
  const routes: Route[] = [];
  await page.unrouteAll();
  await page.route(urlPattern, (route) => routes.push(route));
  return async () => {
    await page.route(urlPattern, (route) => route.abort());
    await Promise.all(routes.map((route) => route.abort()));
  };
};

export const firstLaunchScenario: Scenario = {
  preparePage: (page) => page.route(CATALOG_URL_PATTERN, (route) => route.abort()),
  expectedConsolePattern: /net::ERR_FAILED/,
  run: async ({app, page, t, capture}) => {
    await app.waitForText(t('download.connectOnce'));
    await capture('welcome-offline');
    const failCatalog = await stallRequests(page, CATALOG_URL_PATTERN);
    await app.tap(t('common.retry'));
    await capture('welcome-connecting', {isTransient: true});
    await failCatalog();
    await app.tap(t('welcome.continueWithoutCatalog'));
    await capture('home-no-catalog');
    await app.openTab('Search');
    await capture('search-no-catalog');
    await app.openTab('Planner');
    await app.tap(t('proposal.open'));
    await capture('proposal-no-catalog');

    await page.unrouteAll();
    await page.route(CATALOG_URL_PATTERN, (route) => route.fulfill({body: '<html>Wi-Fi sign-in</html>'}));
    // Clearing the settings makes the next load a first launch again.
    await page.evaluate(() => localStorage.clear());
    await page.reload();
    await app.waitForText(t('download.failedTitle'));
    await capture('welcome-corrupt');

    const failImages = await stallRequests(page, LATE_IMAGE_URL_PATTERN);
    await app.tap(t('common.retry'));
    await app.waitForText(t('welcome.startWithoutImages'));
    await capture('welcome-downloading', {isTransient: true});
    await app.tap(t('welcome.startWithoutImages'));
    await app.waitForHome();
    await capture('home-downloading', {isTransient: true});
    await failImages();
    await app.waitForText(t('download.imagesMissing'));
    await capture('home-images-missing');
  },
};
