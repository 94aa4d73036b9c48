import {screen} from '@testing-library/react-native';
import {advanceTime, pressButton} from '../../../test/appActions';
import {chooseRecipeAction, openNewRecipe, openOwnRecipe} from '../../../test/editorActions';

const SAVED_PHOTO = 'photos/saved.jpg';
const GENERATED_PHOTO = expect.stringMatching(/^photos\/[\da-f-]{36}\.jpg$/);

const takePhoto = async () => {
  await pressButton(/^(Add a|Change) photo$/);
  await pressButton('Take a photo');
  await advanceTime(1000);
};

describe('the photo', () => {
  it('that was replaced is deleted only after Save', async () => {
    const {files} = await openOwnRecipe({photoPath: SAVED_PHOTO});
    await files.writeBytes(SAVED_PHOTO, Uint8Array.of(1));
    await chooseRecipeAction('Edit');
    await takePhoto();
    await takePhoto();
    expect(files.paths).toEqual([GENERATED_PHOTO, SAVED_PHOTO]);

    await pressButton('Save');

    expect(files.paths).toEqual([GENERATED_PHOTO]);
  });

  it('goes with a draft that is discarded from My recipes', async () => {
    const {files} = await openNewRecipe();
    await takePhoto();
    await pressButton('Close');
    expect(files.paths).toEqual([GENERATED_PHOTO]);

    await pressButton('Discard draft: Untitled recipe');
    await pressButton('Delete');

    expect(files.paths).toEqual([]);
    expect(screen.getByText('The family notebook')).toBeOnTheScreen();
  });

  it('is omitted, with a link to the settings, when permission is refused', async () => {
    const {photos, links} = await openNewRecipe();
    photos.nextResult = 'permissionDenied';

    await takePhoto();
    await pressButton('Open settings');

    expect(screen.getByRole('button', {name: 'Add a photo'})).toBeEnabled();
    expect(links.systemSettingsOpenCount).toBe(1);
  });

  it('leaves no file when its draft cannot be written', async () => {
    const {files, photos, failDatabaseWrites} = await openNewRecipe();
    jest.spyOn(photos, 'pickPhoto').mockImplementation(async (_origin, photoPath) => {
      await files.writeBytes(photoPath, photos.photoBytes);
      failDatabaseWrites();
      return 'picked';
    });

    await takePhoto();

    expect(files.paths).toEqual([]);
    expect(screen.getByRole('button', {name: 'Add a photo'})).toBeEnabled();
  });

  it('reaches its draft when the app was killed with the camera open', async () => {
    const {files, photos, restartApp} = await openNewRecipe();
    jest.spyOn(photos, 'pickPhoto').mockReturnValue(new Promise(() => undefined));
    await takePhoto();
    photos.hasPendingPhoto = true;

    await restartApp();

    expect(screen.getByRole('button', {name: 'Change photo'})).toBeEnabled();
    expect(files.paths).toEqual([GENERATED_PHOTO]);
  });
});
