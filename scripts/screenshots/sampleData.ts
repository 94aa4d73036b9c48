import {strToU8, zipSync} from 'fflate';
import {CONTENT_ENTRY_NAME, serializeBackupContent} from '../../src/domain/backup/backupContent';
import type {PersonalRecords} from '../../src/domain/backup/personalRecords';
import type {MealSlot} from '../../src/domain/plan/planEntry';
import {MAX_INGREDIENT_COUNT} from '../../src/domain/recipe/recipeLimits';
import {DEFAULT_SETTINGS} from '../../src/domain/settings/settings';
import {buildDraft, buildNote, buildRecords, TIMESTAMP} from '../../test/backupFixtures';
import {buildIngredient, buildOwnRecipe, buildRecipe} from '../../test/recipeFixtures';
import type {AppDriver} from './AppDriver';

export const WEEK_START = '2027-01-11';
export const CATALOG_RECIPE_NAME = 'Gboma dessi';
export const OWN_RECIPE_NAME = 'Sauce de maman';
export const ARCHIVED_RECIPE_NAME = 'Sauce de la saison passée';
export const DRAFT_NAME = 'Beignets de tante Afi';
/** 80 characters, the editor's limit. */
export const LONG_RECIPE_NAME = 'Grande sauce de fête de grand-mère Akouavi au crabe, au wagashi et aux crevettes';
export const TIMER_COUNT = 6;

const HOUSEHOLD_SIZE = 6;
const INGREDIENT_NAMES = ['tomates', 'crevettes fumées décortiquées et réduites en poudre', 'gari', 'piments verts'];
const FAVORITE_IDS = ['aloko', 'poulet-yassa', 'yovo-doko', 'tchatchanga', 'amiwo', 'gboma-dessi'];
const MEALS: [date: string, slot: MealSlot, recipeIds: string[]][] = [
  [WEEK_START, 'lunch', ['gboma-dessi', 'pate-blanche']],
  [WEEK_START, 'dinner', ['atassi']],
  ['2027-01-12', 'lunch', ['amiwo', 'moyo', 'aloko']],
  ['2027-01-13', 'dinner', ['poulet-yassa']],
];

const buildSteps = (recipeId: string) => buildRecipe().steps.map((step) => ({...step, id: `${recipeId}-${step.id}`}));

const buildFavorites = (recipeIds: string[]) => recipeIds.map((recipeId) => ({recipeId, createdAt: TIMESTAMP}));

const buildPlanEntries = (meals: typeof MEALS) =>
  meals.flatMap(([date, slot, recipeIds]) =>
    recipeIds.map((recipeId, position) => ({
      id: `${date}-${slot}-${recipeId}`,
      date,
      slot,
      position,
      recipeId,
      servings: HOUSEHOLD_SIZE,
    })),
  );

const catalogIds = new Set([...FAVORITE_IDS, ...MEALS.flatMap(([, , recipeIds]) => recipeIds)]);

/** An ordinary week. A restore keeps the catalog's own content for the ids that it has. */
export const HOUSEHOLD_RECORDS = buildRecords({
  recipes: [
    ...[...catalogIds].map((id) => buildRecipe({id, name: id, steps: buildSteps(id)})),
    buildOwnRecipe({name: OWN_RECIPE_NAME}),
  ],
  drafts: [buildDraft(DRAFT_NAME)],
  notes: [buildNote('Un seul piment pour les enfants. Encore meilleure le lendemain.', 'gboma-dessi')],
  favorites: buildFavorites(FAVORITE_IDS),
  planEntries: buildPlanEntries(MEALS),
});

/** One recipe at the editor's limits, and two that have left the catalog. */
export const LIMIT_RECORDS = buildRecords({
  recipes: [
    buildOwnRecipe({
      id: 'long',
      name: LONG_RECIPE_NAME,
      prepMin: 135,
      cookMin: 605,
      ingredients: Array.from({length: MAX_INGREDIENT_COUNT}, (_, index) =>
        buildIngredient({
          quantity: 1.5 + index,
          unit: index % 2 === 0 ? null : 'tbsp',
          name: `${INGREDIENT_NAMES[index % INGREDIENT_NAMES.length]} ${index + 1}`,
        }),
      ),
      steps: Array.from({length: TIMER_COUNT}, (_, index) => ({
        id: `long-${index}`,
        text: 'Couvrez la marmite et laissez mijoter à feu doux, en remuant de temps en temps.',
        timerMin: 20 * (index + 1),
      })),
    }),
    buildRecipe({id: 'archived', name: ARCHIVED_RECIPE_NAME, archivedAt: TIMESTAMP}),
    buildRecipe({id: 'noted', name: 'Ragoût de l’an dernier', archivedAt: TIMESTAMP, steps: buildSteps('noted')}),
  ],
  notes: [buildNote('À refaire avec moins de sel.', 'noted')],
  favorites: buildFavorites(['long', 'archived']),
  planEntries: buildPlanEntries([
    [WEEK_START, 'lunch', ['long', 'archived']],
    [WEEK_START, 'dinner', ['long']],
  ]),
});

export const buildBackupZip = (records: PersonalRecords): Uint8Array => {
  const settings = {...DEFAULT_SETTINGS, householdSize: HOUSEHOLD_SIZE};
  return zipSync({[CONTENT_ENTRY_NAME]: strToU8(serializeBackupContent(records, settings, new Date(TIMESTAMP)))});
};

/** Waits for the first launch, restores `records` through the settings, and returns to Home. */
export const restoreRecords = async (app: AppDriver, records: PersonalRecords): Promise<void> => {
  const {t} = app;
  await app.waitForHome();
  await app.openSettings();
  await app.tap(t('settings.restore'));
  await app.pickFile(t('restore.pick'), buildBackupZip(records));
  await app.tap(t('restore.confirm'));
  await app.tap(t('restore.finish'));
  await app.goBack();
};
