import {readFileSync} from 'node:fs';
import {openTestDatabase} from '../../test/openTestDatabase';
import {buildRecipe, insertRecipes} from '../../test/recipeFixtures';
import {createDatabasePath} from '../../test/createDatabasePath';
import type {Database} from './database';
import {findNote, saveNote} from './noteRepository';

const RECIPE = buildRecipe();

const saveText = (database: Database, text: string) =>
  saveNote(database, {recipeId: RECIPE.id, text, updatedAt: '2027-01-11T12:00:00.000Z'});

const openDatabaseWithNote = async (text: string, filePath?: string) => {
  const database = await openTestDatabase(filePath);
  await insertRecipes(database, [RECIPE]);
  await saveText(database, text);
  return database;
};

describe('saveNote', () => {
  it('stores a text of 2,000 code points', async () => {
    const text = '🌶'.repeat(2000);

    const database = await openDatabaseWithNote(text);

    expect(await findNote(database, RECIPE.id)).toMatchObject({text});
  });

  it('refuses a text of 2,001 code points, and keeps the stored note', async () => {
    const database = await openDatabaseWithNote('Moins de sel');

    await expect(saveText(database, 'n'.repeat(2001))).rejects.toThrow('CHECK');

    expect(await findNote(database, RECIPE.id)).toMatchObject({text: 'Moins de sel'});
  });

  it('leaves no text of a deleted note in the database file', async () => {
    const filePath = createDatabasePath();
    const database = await openDatabaseWithNote('Le secret de maman', filePath);

    await saveText(database, '');
    await database.close();

    expect(readFileSync(filePath).includes('secret de maman')).toBe(false);
  });
});
