import type {Locator, Page} from 'playwright-core';
import {openPreviewPage, type PreviewPage} from './openPreviewPage';

const WEDNESDAY = new Date(2027, 0, 13, 10);
const LONG_PRESS_DURATION_MS = 1000;
// A sheet slides, and a sortable grid measures its rows, before either takes a press.
const LAYOUT_DELAY_MS = 1000;

let preview: PreviewPage;
let page: Page;

const getButton = (name: string | RegExp) => page.getByRole('button', {name}).first();
const openPlanner = () => page.getByRole('tab', {name: 'Week'}).click();

const holdPointer = async (locator: Locator) => {
  await locator.hover();
  await page.mouse.down();
  await page.waitForTimeout(LONG_PRESS_DURATION_MS);
};

const planWednesdayLunch = async (recipeName: string) => {
  await getButton(new RegExp(`^${recipeName},`)).click();
  await getButton('Add to plan').click();
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await getButton(/^Lunch, Wednesday/).click();
  await page.getByRole('dialog').waitFor({state: 'hidden'});
  await getButton('Back').click();
};

beforeEach(async () => {
  preview = await openPreviewPage({
    locale: 'en-US',
    preparePage: (newPage) => newPage.clock.install({time: WEDNESDAY}),
  });
  page = preview.page;
  await page.getByRole('tab', {name: 'Week'}).waitFor();
});

afterEach(() => preview.close());

it('finds the planned week and a checked line after a reload', async () => {
  await openPlanner();
  await getButton('Fill my week').click();
  await getButton('Add 10 meals').click();
  const weekSummary = await page.getByText(/^January 11 – 17 · \d+ dishes/).innerText();
  await getButton('Shopping list').click();
  const lineLabel = await page.getByRole('checkbox').first().getAttribute('aria-label');
  await page.getByRole('checkbox').first().click();
  // Writes run in order, and an item appears only once it is stored.
  await page.getByRole('textbox', {name: 'Add an item'}).fill('Soap');
  await getButton('Add to the list').click();
  await page.getByRole('checkbox', {name: 'Soap'}).waitFor();

  await page.reload();

  await openPlanner();
  expect(await page.getByText(/^January 11 – 17 · \d+ dishes/).innerText()).toBe(weekSummary);
  await getButton('Shopping list').click();
  expect(await page.getByRole('checkbox', {checked: true}).getAttribute('aria-label')).toBe(lineLabel);
});

it('reorders a slot by dragging, after a long press', async () => {
  await planWednesdayLunch('Gboma dessi');
  await planWednesdayLunch('Atassi');
  await openPlanner();
  await holdPointer(getButton(/^Atassi, \d+ servings/));
  await page.mouse.up();
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  const target = await page.getByTestId('drag-handle').last().boundingBox();

  await holdPointer(page.getByTestId('drag-handle').first());
  await page.mouse.move(60, (target?.y ?? NaN) + 45, {steps: 15});
  await page.mouse.up();

  await page.getByRole('tab', {name: 'Home'}).click();
  const lunchDishes = page.getByRole('button', {name: /^Lunch, /});
  await lunchDishes.first().getByText('Atassi').waitFor();
  expect(await lunchDishes.last().getAttribute('aria-label')).toBe('Lunch, Gboma dessi');
});
