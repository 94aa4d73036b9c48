import {act, screen} from '@testing-library/react-native';
import {strFromU8, unzipSync} from 'fflate';
import {doublePressButton, pressButton, settleApp} from '../../../test/appActions';
import {buildBackupFile, buildLunchEntry, buildNote, buildRecords} from '../../../test/backupFixtures';
import {buildOwnRecipe} from '../../../test/recipeFixtures';
import {renderApp} from '../../../test/renderApp';
import {writePersonalRecords} from '../../database/backupRepository';
import type {PersonalRecords} from '../../domain/backup/personalRecords';
import {DEFAULT_SETTINGS} from '../../domain/settings/settings';

const openFromSettings = async (rowName: string, records: Partial<PersonalRecords> = {}) => {
  const app = await renderApp({seedDatabase: (database) => writePersonalRecords(database, buildRecords(records))});
  await pressButton('Settings');
  await pressButton(rowName);
  return app;
};

const pickBackup = async (file: Uint8Array, phoneRecords?: Partial<PersonalRecords>) => {
  const app = await openFromSettings('Restore a backup', phoneRecords);
  app.sharing.nextPickedFile = file;
  await pressButton('Choose a file');
  return app;
};

describe('Backup', () => {
  const createBackup = async (recipe = buildOwnRecipe()) => {
    const app = await openFromSettings('Back up', {recipes: [recipe]});
    await pressButton('Create backup');
    return app;
  };

  it('counts what the file will hold', async () => {
    await openFromSettings('Back up', {recipes: [buildOwnRecipe()]});

    expect(screen.getByLabelText('My recipes, 1')).toBeOnTheScreen();
  });

  it('sends the file once on a double tap', async () => {
    const {sharing} = await createBackup();

    await doublePressButton('Send the file');

    const entries = sharing.sharedFiles.flatMap(({bytes}) => Object.values(unzipSync(bytes)));
    expect(entries.map((entry) => strFromU8(entry))).toEqual([expect.stringContaining('Sauce de maman')]);
  });

  it('keeps a sent file for the recipient after the screen closes', async () => {
    const {sharing, files} = await createBackup();
    await pressButton('Send the file');

    await pressButton('Back');

    expect(sharing.sharedFiles).toMatchObject([{mimeType: 'application/zip', path: files.paths[0]}]);
  });

  it('warns of a missing photo', async () => {
    await createBackup(buildOwnRecipe({photoPath: 'photos/missing.jpg'}));

    expect(screen.getByText('1 photo could not be found. Everything else is there.')).toBeOnTheScreen();
  });

  it('says saved only once a directory is chosen', async () => {
    const {sharing} = await createBackup();
    sharing.isDirectoryPickerCanceled = true;
    await pressButton('Save to a folder');
    expect(screen.queryByRole('heading', {name: 'Backup saved'})).toBeNull();

    sharing.isDirectoryPickerCanceled = false;
    await pressButton('Save to a folder');

    expect(sharing.savedFiles).toHaveLength(1);
    expect(screen.getByRole('heading', {name: 'Backup saved'})).toBeOnTheScreen();
  });
});

describe('Restore', () => {
  it('shows what the file holds', async () => {
    await pickBackup(await buildBackupFile());

    expect(screen.getByRole('heading', {name: 'Backup of January 11, 2027'})).toBeOnTheScreen();
    expect(screen.getByLabelText('Drafts, 1')).toBeOnTheScreen();
  });

  it('restores the file with its settings', async () => {
    await pickBackup(await buildBackupFile(undefined, {...DEFAULT_SETTINGS, language: 'fr'}));

    await pressButton('Restore');

    expect(screen.getByRole('heading', {name: 'Restauration terminée'})).toBeOnTheScreen();
    expect(screen.getByLabelText('Recettes du carnet, 1')).toBeOnTheScreen();
  });

  it('gives the cause of a refusal', async () => {
    await pickBackup((await buildBackupFile()).slice(0, 300));

    expect(screen.getByText(/^This file is incomplete\..*Nothing changed on this phone\.$/)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Choose another file'})).toBeOnTheScreen();
  });

  it('reports a dish that a full slot refused', async () => {
    const recipes = ['a', 'b', 'c', 'd'].map((id) => buildOwnRecipe({id, name: `Plat ${id}`}));
    const file = await buildBackupFile({recipes, planEntries: [buildLunchEntry('d')]});
    await pickBackup(file, {recipes, planEntries: ['a', 'b', 'c'].map(buildLunchEntry)});

    await pressButton('Restore');

    expect(screen.getByText('January 11, 2027 · Lunch')).toBeOnTheScreen();
  });

  it('lets the user copy or share a note that did not fit', async () => {
    const recipes = [buildOwnRecipe({id: 'a', name: 'Plat a'})];
    const file = await buildBackupFile({recipes, notes: [buildNote('Bon', 'a')]});
    const {sharing} = await pickBackup(file, {recipes, notes: [buildNote('x'.repeat(2000), 'a')]});
    await pressButton('Restore');

    await pressButton('Share the note: Plat a');

    expect(screen.getByText('Bon')).toHaveProp('selectable', true);
    expect(sharing.sharedTexts).toEqual(['Plat a\n\nBon']);
  });

  it('says that the phone is full, and completes on a retry', async () => {
    const {files} = await pickBackup(await buildBackupFile());
    files.failWrite(1);
    await pressButton('Restore');
    expect(screen.getByText('The phone is full. Free some space, then try again.')).toBeOnTheScreen();

    await pressButton('Restore');

    expect(screen.getByRole('heading', {name: 'Restore complete'})).toBeOnTheScreen();
  });

  it('leaves no file or record when the user goes back at 50%', async () => {
    const {files} = await pickBackup(await buildBackupFile());
    const writeBytes = files.writeBytes.bind(files);
    let resumeWrite: () => void = () => undefined;
    jest
      .spyOn(files, 'writeBytes')
      .mockImplementationOnce(writeBytes)
      .mockImplementationOnce(async (path, bytes) => {
        await new Promise<void>((resolve) => (resumeWrite = resolve));
        await writeBytes(path, bytes);
      });
    await pressButton('Restore');
    expect(screen.getByRole('progressbar', {name: 'Restoring…'})).toHaveAccessibilityValue({now: 50});

    await pressButton('Back');
    act(resumeWrite);
    await settleApp();

    expect(files.paths).toEqual([]);
    await pressButton('Back up');
    expect(screen.queryByLabelText('My recipes, 1')).toBeNull();
  });
});
