import {createInstance} from 'i18next';
import type {Language} from '../../src/domain/language/language';
import {TRANSLATIONS} from '../../src/i18n/translations';
import {openPreviewPage} from '../../test/browser/openPreviewPage';
import {AppDriver} from './AppDriver';
import {FAULT_KEY, installFaults} from './faults';
import {WEEK_START} from './sampleData';
import type {Scenario} from './scenario';
import {BASE_VARIANT} from './variants';

const ACTION_TIMEOUT_MS = 20_000;

interface Options extends Pick<Scenario, 'preparePage'> {
  language: Language;
  deviceScaleFactor?: number;
}

/** Loads a fresh install, late on the first morning of the sample week. */
export const openApp = async ({language, deviceScaleFactor = 1, preparePage}: Options) => {
  const t = await createInstance().init({
    lng: language,
    resources: {[language]: {translation: TRANSLATIONS[language]}},
    interpolation: {escapeValue: false},
  });
  const preview = await openPreviewPage({
    locale: language,
    viewport: BASE_VARIANT.viewport,
    deviceScaleFactor,
    preparePage: async (page) => {
      page.setDefaultTimeout(ACTION_TIMEOUT_MS);
      await page.clock.install({time: `${WEEK_START}T11:30:00`});
      // tsx wraps named functions in calls to `__name`, also inside those that are sent to the page.
      await page.addInitScript('globalThis.__name = (target) => target');
      await page.addInitScript(installFaults, FAULT_KEY);
      await preparePage?.(page);
    },
  });
  return {...preview, t, app: new AppDriver(preview.page, t)};
};
