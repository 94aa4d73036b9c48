import {screen} from '@testing-library/react-native';
import {openRecipe, pressButton} from '../../../test/appActions';
import {chooseRecipeAction, openOwnRecipe} from '../../../test/editorActions';
import {renderApp} from '../../../test/renderApp';

const CATALOG_PICTURE = 'catalog/gboma.webp';

describe('the actions of a recipe', () => {
  it('share it at the chosen servings', async () => {
    const {sharing} = await openOwnRecipe();
    await pressButton('More servings');

    await pressButton('Share');

    expect(sharing.sharedTexts).toEqual([expect.stringContaining('625 g feuilles de gboma')]);
  });

  it('offer neither Edit nor Delete for a catalog recipe', async () => {
    await renderApp();
    await openRecipe('Gboma dessi');

    await pressButton('More actions');

    expect(screen.getByRole('button', {name: 'Make it mine'})).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: /^(Edit|Delete)$/})).not.toBeOnTheScreen();
  });

  it('copy a catalog recipe with its accompaniments and a picture of its own', async () => {
    const {files} = await renderApp({
      seedDatabase: (database) => database.run('UPDATE recipes SET photoPath = ?', [CATALOG_PICTURE]),
    });
    await files.writeBytes(CATALOG_PICTURE, Uint8Array.of(1));
    await openRecipe('Gboma dessi');

    await chooseRecipeAction('Make it mine');
    await pressButton('Save');

    expect(screen.getByText(/^My recipe · /)).toBeOnTheScreen();
    expect(screen.getByText('Serve with')).toBeOnTheScreen();
    expect(files.paths).toEqual([CATALOG_PICTURE, expect.stringMatching(/^photos\/[\da-f-]{36}\.webp$/)]);
  });

  it('delete its photo and the notification of its timer', async () => {
    const {files, notifications} = await openOwnRecipe({
      photoPath: 'photos/saved.jpg',
      steps: [{id: 'step-1', text: 'Mijoter.', timerMin: 10}],
    });
    await files.writeBytes('photos/saved.jpg', Uint8Array.of(1));
    await pressButton('Start cooking');
    await pressButton('Start timer · 10 min');
    await pressButton('Close');
    expect(await notifications.listIds()).toHaveLength(1);

    await chooseRecipeAction('Delete');
    await pressButton('Delete recipe');

    expect(files.paths).toEqual([]);
    expect(await notifications.listIds()).toEqual([]);
  });
});

it('credits Wikibooks on a recipe imported from there', async () => {
  await openOwnRecipe({source: 'imported', originUrl: 'https://fr.wikibooks.org/wiki/Livre_de_cuisine/Yassa'});

  expect(screen.getByText(/contributors to Wikibooks, under the CC BY-SA 4.0 license/)).toBeOnTheScreen();
});
