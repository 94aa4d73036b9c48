import {assertHttpsUrl, type LinkOpener} from '../../src/device/linkOpener';
import {runAsync} from '../../src/domain/concurrency/runAsync';

export class FakeLinkOpener implements LinkOpener {
  readonly openedUrls: string[] = [];
  systemSettingsOpenCount = 0;

  openSystemSettings() {
    this.systemSettingsOpenCount += 1;
    return Promise.resolve();
  }

  openWebPage(url: string) {
    return runAsync(() => {
      assertHttpsUrl(url);
      this.openedUrls.push(url);
    });
  }
}
