import {pressButton} from '../../../test/appActions';
import {enterQuery, listResultNames, renderSearch} from '../../../test/searchActions';

it('offers the time filter for a quick craving', async () => {
  await renderSearch();
  await enterQuery('something quick');

  await pressButton(/30\smin/);

  expect(listResultNames().sort()).toEqual(['Moyo', 'Pâte blanche']);
});
