import {screen} from '@testing-library/react-native';
import {enterText, openRecipe, pressButton} from '../../../test/appActions';
import {renderApp} from '../../../test/renderApp';

const SAVED_TEXT = 'Un seul piment';

const editNote = async () => {
  const app = await renderApp({
    seedDatabase: (database) => database.run("INSERT INTO notes VALUES ('gboma-dessi', ?, '')", [SAVED_TEXT]),
  });
  await openRecipe('Gboma dessi');
  await pressButton('Edit note');
  return app;
};

describe('the note editor', () => {
  it('saves 2,000 emoji, which count as one character each', async () => {
    const text = '🍅'.repeat(2000);
    await editNote();
    await enterText('My note', text);

    await pressButton('Save');

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('deletes a note that is saved blank', async () => {
    await editNote();
    await enterText('My note', ' \n ');

    await pressButton('Save');

    expect(screen.getByRole('button', {name: 'Add note'})).toBeOnTheScreen();
  });

  it('restores a deleted note on Undo', async () => {
    await editNote();
    await pressButton('Delete note');

    await pressButton('Undo');

    expect(screen.getByText(SAVED_TEXT)).toBeOnTheScreen();
  });

  it('asks before leaving unsaved text, and keeps it', async () => {
    await editNote();
    await enterText('My note', 'Deux piments');

    await pressButton('Close');
    await pressButton('Keep writing');

    expect(screen.getByLabelText('My note')).toHaveDisplayValue('Deux piments');
  });

  it('leaves the saved note alone when the user discards the changes', async () => {
    await editNote();
    await enterText('My note', 'Deux piments');

    await pressButton('Close');
    await pressButton('Leave without saving');

    expect(screen.getByText(SAVED_TEXT)).toBeOnTheScreen();
  });

  it('keeps the text, with a message, when the write fails', async () => {
    const {failDatabaseWrites} = await editNote();
    await enterText('My note', 'Deux piments');
    failDatabaseWrites();

    await pressButton('Save');

    expect(screen.getByLabelText('My note')).toHaveDisplayValue('Deux piments');
    expect(screen.getByText(/The phone is full/)).toBeOnTheScreen();
  });
});
