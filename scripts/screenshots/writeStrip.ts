import {writeFile} from 'node:fs/promises';
import {captureVariants} from './captureVariants';
import {openApp} from './openApp';
import {CATALOG_RECIPE_NAME, HOUSEHOLD_RECORDS, restoreRecords} from './sampleData';
import type {ScenarioContext} from './scenario';
import {BASE_VARIANT} from './variants';

const STRIP_LAYOUT = {width: 1600, gap: 16, cornerRadius: 20, quality: 0.85};
const MAX_BYTE_COUNT = 250_000;
// A step of the sample recipe that has both ingredients and a timer.
const TIMED_STEP_NUMBER = 6;

/** Runs in the page. Returns the images side by side, as base64 WebP with a transparent background. */
const composeStrip = async ({images, layout}: {images: string[]; layout: typeof STRIP_LAYOUT}): Promise<string> => {
  const resizeWidth = Math.floor((layout.width - layout.gap * (images.length - 1)) / images.length);
  const bitmaps = await Promise.all(
    images.map(async (image) => {
      const response = await fetch(`data:image/png;base64,${image}`);
      return createImageBitmap(await response.blob(), {resizeWidth, resizeQuality: 'high'});
    }),
  );
  const canvas = Object.assign(document.createElement('canvas'), {width: layout.width, height: bitmaps[0]?.height});
  const context = canvas.getContext('2d');
  if (!context) throw new Error('canvas.getContext("2d") returned null');
  bitmaps.forEach((bitmap, index) => {
    const left = index * (resizeWidth + layout.gap);
    const outline = new Path2D();
    outline.roundRect(left, 0, bitmap.width, bitmap.height, layout.cornerRadius);
    context.save();
    context.clip(outline);
    context.drawImage(bitmap, left, 0);
    // Keeps a light screen apart from a white page.
    context.strokeStyle = 'rgba(0, 0, 0, 0.3)';
    context.stroke(outline);
    context.restore();
  });
  return canvas.toDataURL('image/webp', layout.quality).replace(/^.*,/, '');
};

const visitScreens = async ({app, t, capture}: ScenarioContext) => {
  await restoreRecords(app, HOUSEHOLD_RECORDS);
  await app.tap(t('home.moment.festive'), 'radio');
  await capture('home');
  await app.openRecipe(CATALOG_RECIPE_NAME);
  await capture('recipe');
  await app.tap(t('recipe.startCooking'));
  for (let stepNumber = 1; stepNumber < TIMED_STEP_NUMBER; stepNumber++) await app.tap(t('cook.next'));
  await app.tapFirst(t('timer.start', {duration: ''}));
  await capture('cook');
  await app.tap(t('timer.cancel'));
  await app.closeScreen();
  await app.goBack();
  await app.openTab('Planner');
  await capture('week');
  await app.tap(t('shopping.title'));
  await app.page.getByRole('checkbox').nth(1).click();
  await capture('shopping');
};

/** Writes the README's picture: five French screens in the light theme. */
export const writeStrip = async (outputPath: string): Promise<void> => {
  const {app, page, t, close} = await openApp({language: 'fr', deviceScaleFactor: 2});
  try {
    const images: string[] = [];
    const capture = () =>
      captureVariants(page, [BASE_VARIANT], {}, async () => {
        images.push((await page.screenshot({animations: 'disabled'})).toString('base64'));
      });
    await visitScreens({app, page, t, capture});
    const strip = Buffer.from(await page.evaluate(composeStrip, {images, layout: STRIP_LAYOUT}), 'base64');
    if (strip.length > MAX_BYTE_COUNT) {
      throw new Error(`The strip has ${strip.length} bytes, above MAX_BYTE_COUNT ${MAX_BYTE_COUNT}`);
    }
    await writeFile(outputPath, strip);
    console.log(`Wrote ${outputPath}: ${strip.length} bytes`);
  } finally {
    await close();
  }
};
