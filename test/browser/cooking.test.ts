import {openPreviewPage, type PreviewPage} from './openPreviewPage';

let preview: PreviewPage;

const advanceToLastPage = async () => {
  const nextButton = preview.page.getByRole('button', {name: 'Suivant'});
  while (await nextButton.isVisible()) {
    await nextButton.first().click();
  }
};

beforeEach(async () => {
  preview = await openPreviewPage();
});

afterEach(() => preview.close());

it('downloads the catalog, scales a recipe, keeps its timer across a reload and reaches Done', async () => {
  const {page, consoleProblems} = preview;
  const pressButton = (name: string | RegExp) => page.getByRole('button', {name}).first().click();

  await pressButton(/^Gboma dessi,/);
  await pressButton('Une personne de plus');
  await pressButton('Une personne de plus');
  await page.getByRole('checkbox', {name: '750 g feuilles de gboma'}).waitFor();
  await pressButton('Cuisiner');
  await pressButton('Suivant');
  await pressButton(/^Lancer le minuteur/);
  await page.getByRole('timer').waitFor();

  await page.reload();
  await pressButton(/^Minuteur en cours/);
  const digits = await page.getByRole('timer').innerText();
  await page.getByRole('timer').filter({hasNotText: digits}).waitFor();
  await advanceToLastPage();

  expect(await page.getByRole('heading', {name: 'Terminé'}).isVisible()).toBe(true);
  expect(consoleProblems).toEqual([]);
});
