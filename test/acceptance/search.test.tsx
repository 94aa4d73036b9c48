import {pressElement} from '../appActions';
import {enterQuery, listResultNames, renderSearch, selectSortOrder} from '../searchActions';

it('acceptance 4: "tomate, piment" in Ingredient mode lists only the recipes that have both', async () => {
  await renderSearch();
  await pressElement('radio', 'Ingredient');

  await enterQuery('tomate, piment');

  expect(listResultNames()).toEqual(['Gboma dessi', 'Moyo']);
});

it('acceptance 5: sorting by total time lists the recipes in ascending totalMin order', async () => {
  await renderSearch();

  await selectSortOrder('Total time');

  expect(listResultNames()).toEqual(['Moyo', 'Pâte blanche', 'Gboma dessi', 'Amiwo']);
});
