import {openPreviewPage, type PreviewPage} from './openPreviewPage';

let preview: PreviewPage;

const pressButton = (name: string | RegExp) => preview.page.getByRole('button', {name}).click();
const getField = (name: string) => preview.page.getByRole('textbox', {name, exact: true});

beforeEach(async () => {
  preview = await openPreviewPage({locale: 'en-US'});
  await preview.page.getByRole('tab', {name: 'My recipes'}).click();
  await pressButton('Write a recipe');
});

afterEach(() => preview.close());

it('writes a recipe, finds it in Search and cooks it', async () => {
  const {page} = preview;
  await getField('Name').fill('Sauce de mémé Ɖossi');
  await getField('Quantity 1').fill('1 1/2');
  await getField('Unit 1').fill('kg');
  await getField('Ingredient 1').fill('igname');
  await getField('Step 1').fill('Faire bouillir l’igname.');
  await getField('Timer of step 1, in minutes').fill('25');
  await pressButton('Save');
  await pressButton('Back');

  await page.getByRole('tab', {name: 'Search'}).click();
  await page.getByRole('searchbox').fill('meme dossi');
  await pressButton(/^Sauce de mémé Ɖossi,/);
  await page.getByRole('checkbox', {name: '1.5 kg igname'}).waitFor();
  await pressButton('Start cooking');
  await pressButton('Start timer · 25 min');

  expect(await page.getByRole('button', {name: 'Pause'}).isEnabled()).toBe(true);
});

it('scrolls to the first error at Save', async () => {
  await preview.page.getByRole('checkbox', {name: 'Street food'}).click();

  await pressButton('Save');

  const message = await preview.page.getByText('Give a name of 2 to 80 characters.').elementHandle();
  await preview.page.waitForFunction((element) => (element?.getBoundingClientRect().top ?? 0) > 100, message);
  expect((await getField('Name').boundingBox())?.y).toBeGreaterThan(0);
});
