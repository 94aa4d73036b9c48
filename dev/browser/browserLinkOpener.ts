import {assertHttpsUrl, type LinkOpener} from '../../src/device/linkOpener';
import {runAsync} from '../../src/domain/concurrency/runAsync';

export const browserLinkOpener: LinkOpener = {
  openSystemSettings: () => runAsync(() => console.info('On a phone, this opens the system settings.')),
  openWebPage: (url) =>
    runAsync(() => {
      assertHttpsUrl(url);
      window.open(url, '_blank', 'noopener');
    }),
};
