import {openTestDatabase} from '../../test/openTestDatabase';
import {buildPlanEntry} from '../../test/planFixtures';
import {buildOwnRecipe, buildRecipe, insertRecipes} from '../../test/recipeFixtures';
import {buildSavedContent} from '../domain/editor/buildForm';
import type {EditorDraft} from '../domain/editor/recipeForm';
import {startClock} from '../domain/timer/timer';
import type {Database} from './database';
import {findDraft, listDrafts} from './draftRepository';
import {insertFavorite} from './favoriteRepository';
import {findNote, saveNote} from './noteRepository';
import {
  deleteOwnRecipe,
  discardDraft,
  listNotedArchivedRecipes,
  listOwnRecipes,
  saveDraft,
  saveOwnRecipe,
} from './ownRecipeRepository';
import {insertPlanEntries} from './planRepository';
import {findRecipe} from './recipeRepository';
import {insertTimer, listTimers} from './timerRepository';

const TIMESTAMP = '2027-01-11T12:00:00.000Z';
const SAVED_PHOTO = 'photos/saved.jpg';
const DRAFT_PHOTO = 'photos/draft.jpg';
const RECIPE = buildOwnRecipe({photoPath: SAVED_PHOTO});

const buildDraft = (overrides: Partial<EditorDraft> = {}): EditorDraft => ({
  ...buildSavedContent(null, 'fr'),
  recipeId: RECIPE.id,
  photoPath: DRAFT_PHOTO,
  updatedAt: TIMESTAMP,
  ...overrides,
});

let database: Database;
const addNote = (recipeId: string) => saveNote(database, {recipeId, text: 'Moins de sel.', updatedAt: TIMESTAMP});

beforeEach(async () => {
  database = await openTestDatabase();
  await insertRecipes(database, [RECIPE, buildRecipe({photoPath: 'catalog/gboma.webp'})]);
});

afterEach(() => database.close());

describe('drafts', () => {
  it('keep one draft per recipe, newest first, with its text as typed', async () => {
    const form = {...buildDraft().form, name: `'; -- "Ɖoko" 🌶\n`};
    const newerDraft = buildDraft({form, updatedAt: '2027-01-12T12:00:00.000Z'});
    await saveDraft(database, buildDraft());
    await saveDraft(database, buildDraft({recipeId: 'new'}));

    await saveDraft(database, newerDraft);

    expect(await listDrafts(database)).toEqual([newerDraft, buildDraft({recipeId: 'new'})]);
  });

  it('leave the saved photo in use when they replace it', async () => {
    await saveDraft(database, buildDraft({photoPath: SAVED_PHOTO}));

    expect(await saveDraft(database, buildDraft())).toEqual([]);
  });

  it('release their own photo when they replace it', async () => {
    await saveDraft(database, buildDraft());

    expect(await saveDraft(database, buildDraft({photoPath: null}))).toEqual([DRAFT_PHOTO]);
  });

  it('release only their own photo when discarded', async () => {
    await saveDraft(database, buildDraft());

    expect(await discardDraft(database, RECIPE.id)).toEqual([DRAFT_PHOTO]);
  });

  it('do not release a photo that another draft uses', async () => {
    await saveDraft(database, buildDraft());
    await saveDraft(database, buildDraft({recipeId: 'new'}));

    expect(await discardDraft(database, 'new')).toEqual([]);
  });
});

describe('saveOwnRecipe', () => {
  it('deletes the draft and releases the replaced photo', async () => {
    await saveDraft(database, buildDraft());

    const unusedPaths = await saveOwnRecipe(database, {...RECIPE, photoPath: DRAFT_PHOTO});

    expect(unusedPaths).toEqual([SAVED_PHOTO]);
    expect(await findDraft(database, RECIPE.id)).toBeNull();
  });

  it('keeps the draft when the write fails', async () => {
    await saveDraft(database, buildDraft());

    await expect(saveOwnRecipe(database, {...RECIPE, servings: 0})).rejects.toThrow('CHECK');

    expect(await findDraft(database, RECIPE.id)).toEqual(buildDraft());
  });
});

describe('deleteOwnRecipe', () => {
  it('deletes the draft, note and timers, and releases both photos', async () => {
    await saveDraft(database, buildDraft());
    await addNote(RECIPE.id);
    await insertTimer(database, {
      id: 'timer',
      recipeId: RECIPE.id,
      stepId: 'step-2',
      servings: 4,
      ...startClock(60, 0),
    });

    const unusedPaths = await deleteOwnRecipe(database, RECIPE.id);

    expect(unusedPaths).toEqual([DRAFT_PHOTO, SAVED_PHOTO]);
    expect(await listDrafts(database)).toEqual([]);
    expect(await findNote(database, RECIPE.id)).toBeNull();
    expect(await listTimers(database, 0)).toEqual([]);
  });

  // The app's own reads join `recipes`, which hides an orphan row that would still take a position in its slot.
  it('deletes the rows of its favorite and plan entries', async () => {
    await insertFavorite(database, {recipeId: RECIPE.id, createdAt: TIMESTAMP});
    await insertPlanEntries(database, [buildPlanEntry({recipeId: RECIPE.id})]);

    await deleteOwnRecipe(database, RECIPE.id);

    expect(await database.getAll('SELECT * FROM favorites')).toEqual([]);
    expect(await database.getAll('SELECT * FROM planEntries')).toEqual([]);
  });

  it('leaves a catalog recipe and its picture alone', async () => {
    expect(await deleteOwnRecipe(database, 'gboma-dessi')).toEqual([]);
    expect(await findRecipe(database, 'gboma-dessi')).not.toBeNull();
  });
});

describe('the lists of My recipes', () => {
  it('hold own and imported recipes from A to Z', async () => {
    await insertRecipes(database, [buildOwnRecipe({id: 'eba', name: 'Ébà', source: 'imported'})]);

    expect(await listOwnRecipes(database)).toMatchObject([{name: 'Ébà'}, {name: 'Sauce de maman'}]);
  });

  it('hold archived recipes that have a note and are not favorites', async () => {
    await insertRecipes(
      database,
      ['noted', 'favorite', 'bare'].map((id) => buildRecipe({id, archivedAt: TIMESTAMP})),
    );
    await Promise.all(['noted', 'favorite', 'gboma-dessi'].map(addNote));
    await insertFavorite(database, {recipeId: 'favorite', createdAt: TIMESTAMP});

    expect(await listNotedArchivedRecipes(database)).toMatchObject([{id: 'noted'}]);
  });
});
