import {readFileSync} from 'node:fs';
import {openTestDatabase} from '../../../test/openTestDatabase';
import {buildIngredient, buildOwnRecipe, buildRecipe, insertRecipes} from '../../../test/recipeFixtures';
import {createDatabasePath} from '../../../test/createDatabasePath';
import {toMoodTagMask} from './moodTagMask';

describe('the search columns', () => {
  it('leave no text of a deleted recipe in the file', async () => {
    const filePath = createDatabasePath();
    const database = await openTestDatabase(filePath);
    const ownRecipe = buildOwnRecipe({name: 'Secrets de tata', ingredients: [buildIngredient({name: 'Sel secret'})]});
    await insertRecipes(database, [buildRecipe(), ownRecipe]);

    await database.run('DELETE FROM recipes WHERE id = ?', [ownRecipe.id]);
    await database.close();

    const fileText = readFileSync(filePath, 'latin1');
    expect(fileText).toContain('gboma dessi');
    expect(fileText).not.toMatch(/secret/i);
  });

  it('keep the stored bit of each tag', () => {
    const tags = ['spicy', 'comforting', 'tangy', 'streetFood'] as const;

    expect(tags.map((tag) => toMoodTagMask([tag]))).toEqual([1, 16, 512, 8192]);
  });
});
