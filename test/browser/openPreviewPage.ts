import type {Page, ViewportSize} from 'playwright-core';
import {NOTIFICATION_PERMISSION_KEY} from '../../dev/browser/browserNotificationScheduler';
import {launchChromium} from './launchChromium';
import {servePreview} from './servePreview';

interface PreviewOptions {
  viewport?: ViewportSize;
  deviceScaleFactor?: number;
  colorScheme?: 'light' | 'dark';
  locale?: string;
  notificationPermission?: 'granted' | 'denied';
  /** Runs before the first load, to block requests or install a clock. */
  preparePage?: (page: Page) => Promise<unknown>;
}

export interface PreviewPage {
  page: Page;
  /** Console errors and warnings, and uncaught exceptions. */
  consoleProblems: string[];
  /** Ends the browser and the server. */
  close: () => Promise<void>;
}

const collectConsoleProblems = (page: Page): string[] => {
  const problems: string[] = [];
  page.on('console', (message) => {
    if (['error', 'warning'].includes(message.type())) problems.push(`${message.type()}: ${message.text()}`);
  });
  page.on('pageerror', (error) => problems.push(`uncaught: ${error.message}`));
  return problems;
};

/** Loads a fresh install of the app in its own browser. */
export const openPreviewPage = async ({
  notificationPermission = 'granted',
  preparePage,
  ...contextOptions
}: PreviewOptions = {}): Promise<PreviewPage> => {
  const server = await servePreview();
  const browser = await launchChromium().catch((error: unknown) => {
    server.close();
    throw error;
  });
  const close = () => browser.close().finally(server.close);

  try {
    const {origin} = new URL(server.url);
    const context = await browser.newContext({
      viewport: {width: 390, height: 844},
      locale: 'fr-FR',
      permissions: ['clipboard-read', 'clipboard-write'],
      storageState: {
        cookies: [],
        origins: [{origin, localStorage: [{name: NOTIFICATION_PERMISSION_KEY, value: notificationPermission}]}],
      },
      ...contextOptions,
    });
    const page = await context.newPage();
    const consoleProblems = collectConsoleProblems(page);
    await preparePage?.(page);
    await page.goto(server.url);
    return {page, consoleProblems, close};
  } catch (error) {
    await close();
    throw error;
  }
};
