import {buildOwnRecipe, buildRecipe} from '../../test/recipeFixtures';
import {i18n} from '../i18n/i18n';
import {formatRecipeLabel} from './RecipeFacts';

describe('formatRecipeLabel', () => {
  it.each([
    [buildRecipe(), 'Gboma dessi, 40 min, Easy'],
    [buildRecipe({archivedAt: '2027-01-05T00:00:00.000Z'}), 'Gboma dessi, 40 min, Easy, Archived'],
    [buildOwnRecipe({name: 'Gboma dessi'}), 'Gboma dessi, 40 min, Easy, My recipe'],
    [buildOwnRecipe({name: 'Gboma dessi', id: 'own~2'}), 'Gboma dessi, 40 min, Easy, From backup'],
  ])('tells apart recipes of the same name (%#)', (recipe, expected) => {
    expect(formatRecipeLabel(i18n.t, {...recipe, totalMin: 40})).toBe(expected);
  });
});
