import type {Page} from 'playwright-core';
import {MOTION_DURATION_MS} from '../../src/styles/tokens';
import {applyFontScale} from './applyFontScale';
import type {CaptureOptions} from './scenario';
import {BASE_VARIANT, type Variant} from './variants';

const RENDER_DELAY_MS = 60;
// Covers a debounce, a query, and the delay of a spinner or the opening of a sheet.
const STATE_DELAY_MS = 400;
// `pauseAt` rejects a time that the running clock has passed.
const PAUSE_MARGIN_MS = 1500;

/** Layout callbacks wait for the browser's frames, and animations for the page's clock. */
const waitForLayout = async (page: Page) => {
  await page.waitForTimeout(RENDER_DELAY_MS);
  await page.clock.runFor(MOTION_DURATION_MS);
  await page.waitForTimeout(RENDER_DELAY_MS);
};

const applyVariant = async (page: Page, {colorScheme, viewport, fontScale}: Variant) => {
  await page.evaluate(applyFontScale, 1);
  await page.emulateMedia({colorScheme});
  await page.setViewportSize(viewport);
  await waitForLayout(page);
  if (fontScale !== 1) {
    await page.evaluate(applyFontScale, fontScale);
    await waitForLayout(page);
  }
};

/** Switches the page to each variant in place and calls `onVariant`, then returns to the base variant. */
export const captureVariants = async (
  page: Page,
  variants: Variant[],
  {scrollTo, isTransient = false}: CaptureOptions,
  onVariant: (variant: Variant) => Promise<void>,
): Promise<void> => {
  // A phone has no hover state.
  await page.mouse.move(-1, -1);
  await page.waitForTimeout(STATE_DELAY_MS);
  await waitForLayout(page);
  if (isTransient) await page.clock.pauseAt((await page.evaluate(() => Date.now())) + PAUSE_MARGIN_MS);
  for (const variant of variants) {
    // `variants` follows the order of VARIANTS, so the base variant can only come first.
    if (variant !== BASE_VARIANT) await applyVariant(page, variant);
    if (scrollTo) {
      await scrollTo.evaluate((element) => element.scrollIntoView({block: 'start'}));
      await waitForLayout(page);
    }
    await onVariant(variant);
  }
  await applyVariant(page, BASE_VARIANT);
  if (isTransient) await page.clock.resume();
};
