import {execFileSync} from 'node:child_process';
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {pathToFileURL} from 'node:url';
import type {Page} from 'playwright-core';
import {launchChromium} from '../../test/browser/launchChromium';

const SOURCE_DIRECTORY = path.resolve('assets/sources');
const OUTPUT_DIRECTORY = path.resolve('assets/images');
const MOSAIC_SIZE = {width: 780, height: 880};
const MOSAIC_TARGET_BYTE_COUNT = 82_000;

// `scale` is the drawing's width relative to the image's.
const ICONS = [
  {fileName: 'icon.png', size: 1024, scale: 0.74, color: '#FFF3E2', background: '#A5361A'},
  // Android launchers may mask everything outside a centered circle of 61% of the width.
  {fileName: 'adaptive-icon.png', size: 1024, scale: 0.52, color: '#FFF3E2', background: 'transparent'},
  {fileName: 'notification-icon.png', size: 96, scale: 1, color: '#FFFFFF', background: 'transparent'},
  {fileName: 'splash.png', size: 1024, scale: 0.9, color: '#FFF3E2', background: 'transparent'},
];

const renderIcon = async (page: Page, {fileName, size, scale, color, background}: (typeof ICONS)[number]) => {
  await page.setViewportSize({width: size, height: size});
  await page.setContent(`
    <style>
      body {margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}}
      svg {width: ${size * scale}px; color: ${color}}
    </style>
    ${readFileSync(path.join(SOURCE_DIRECTORY, 'pot.svg'), 'utf8')}`);
  await page.screenshot({path: path.join(OUTPUT_DIRECTORY, fileName), omitBackground: true});
};

const renderMosaic = async (page: Page) => {
  await page.setViewportSize(MOSAIC_SIZE);
  await page.goto(pathToFileURL(path.join(SOURCE_DIRECTORY, 'welcome-mosaic.svg')).href);
  const input = await page.screenshot({omitBackground: true});
  const encoderOptions = ['-quiet', '-size', `${MOSAIC_TARGET_BYTE_COUNT}`, '-pass', '10', '-m', '6', '-alpha_q', '60'];
  const outputPath = path.join(OUTPUT_DIRECTORY, 'welcome-mosaic.webp');
  execFileSync('cwebp', [...encoderOptions, '-o', outputPath, '--', '-'], {input});
};

const renderImages = async () => {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    for (const icon of ICONS) {
      await renderIcon(page, icon);
    }
    await renderMosaic(page);
  } finally {
    await browser.close();
  }
};

void renderImages();
