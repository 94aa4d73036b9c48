import type {TFunction} from 'i18next';
import type {Locator, Page} from 'playwright-core';
import {FAULT_KEY, type Fault} from './faults';

type Role = Parameters<Page['getByRole']>[0];
type TabName = 'Home' | 'Search' | 'Favorites' | 'Planner' | 'MyRecipes';

const CATALOG_TIMEOUT_MS = 120_000;
const SNACKBAR_TIMEOUT_MS = 25_000;

/** What a user does on the page. */
export class AppDriver {
  constructor(
    readonly page: Page,
    readonly t: TFunction,
  ) {}

  /** The last match, because sheets and dialogs follow their screen in the document. */
  getControl(name: string, role: Role = 'button'): Locator {
    return this.page.getByRole(role, {name, exact: true}).last();
  }

  getText(text: string): Locator {
    return this.page.getByText(text).filter({visible: true}).last();
  }

  async tap(name: string, role?: Role) {
    await this.getControl(name, role).click();
  }

  /** Taps the first control whose name contains `namePart`. */
  async tapFirst(namePart: string, role: Role = 'button') {
    await this.page.getByRole(role, {name: namePart}).first().click();
  }

  async fillField(name: string, text: string, role: Role = 'textbox') {
    await this.getControl(name, role).fill(text);
  }

  async waitForText(text: string) {
    await this.getText(text).waitFor();
  }

  async openTab(name: TabName) {
    await this.tap(this.t(`tabs.${name}`), 'tab');
  }

  async goBack() {
    await this.tap(this.t('common.back'));
  }

  async closeScreen() {
    await this.waitForSheetToClose();
    await this.tap(this.t('common.close'));
  }

  async closeSheet() {
    await this.tap(this.t('common.close'));
    await this.waitForSheetToClose();
  }

  async waitForSheetToClose() {
    await this.page.getByRole('dialog').waitFor({state: 'detached'});
  }

  async dismissSnackbar() {
    await this.page.clock.fastForward(SNACKBAR_TIMEOUT_MS);
  }

  /** The first launch leaves the welcome screen once the catalog and its pictures are stored. */
  async waitForHome() {
    await this.getText(this.t('home.question')).waitFor({timeout: CATALOG_TIMEOUT_MS});
  }

  async openSettings() {
    await this.openTab('Home');
    await this.tap(this.t('home.openSettings'));
  }

  async openRecipe(recipeName: string) {
    await this.openTab('Search');
    await this.fillField(this.t('search.fieldLabel'), recipeName, 'searchbox');
    await this.page
      .getByTestId('search-results')
      .getByRole('button', {name: `${recipeName},`})
      .first()
      .click();
    await this.getControl(this.t('recipe.startCooking')).waitFor();
  }

  /** Taps a button that opens the file chooser, and picks a file with `content`. */
  async pickFile(buttonName: string, content: Uint8Array) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tap(buttonName)]);
    await chooser.setFiles({name: 'file', mimeType: 'application/octet-stream', buffer: Buffer.from(content)});
  }

  async setStorageItem(key: string, value: string) {
    await this.page.evaluate((item) => localStorage.setItem(item.key, item.value), {key, value});
  }

  async setFault(fault: Fault | null) {
    await this.setStorageItem(FAULT_KEY, fault ?? '');
  }
}
