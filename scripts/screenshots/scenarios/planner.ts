import {MAX_ITEM_NAME_LENGTH} from '../../../src/domain/shopping/shoppingList';
import {CATALOG_RECIPE_NAME, HOUSEHOLD_RECORDS, restoreRecords} from '../sampleData';
import type {Scenario, ScenarioContext} from '../scenario';

const LONG_PRESS_DURATION_MS = 800;

const captureDishSheets = async ({app, t, capture}: ScenarioContext) => {
  const openDishMenu = () => app.tap(t('plan.dishActions', {recipeName: CATALOG_RECIPE_NAME}));
  await openDishMenu();
  await capture('dish-menu');
  await app.tap(t('plan.changeServings'));
  await capture('servings-sheet');
  await app.closeSheet();
  await openDishMenu();
  await app.tap(t('plan.moveToSlot'));
  await capture('move-sheet');
  await app.tapFirst(t('plan.slotStatus.slotFull'));
  await capture('slot-full', {isTransient: true});
  await app.dismissSnackbar();
  await app.closeSheet();
};

const captureShoppingList = async ({app, page, t, capture}: ScenarioContext) => {
  await app.tap(t('shopping.title'));
  await app.fillField(t('shopping.addItem'), 'Charbon');
  await app.tap(t('shopping.submitItem'));
  await page.getByRole('checkbox').nth(2).click();
  await capture('shopping');
  await app.fillField(t('shopping.addItem'), 'a'.repeat(MAX_ITEM_NAME_LENGTH + 1));
  await capture('shopping-item-too-long');
  await app.fillField(t('shopping.addItem'), '');
  await app.goBack();
};

export const plannerScenario: Scenario = {
  run: async (context) => {
    const {app, t, capture} = context;
    await restoreRecords(app, HOUSEHOLD_RECORDS);
    await app.openTab('Planner');
    await capture('week');
    await context.page
      .getByRole('button', {name: `${CATALOG_RECIPE_NAME},`})
      .first()
      .click({delay: LONG_PRESS_DURATION_MS});
    await capture('slot-editing');
    await app.tap(t('plan.finishEditing'));
    await captureDishSheets(context);
    await captureShoppingList(context);

    await app.tapFirst(t('plan.addDishLabel', {slotLabel: ''}));
    await capture('recipe-picker');
    await app.closeScreen();
    await app.tap(t('plan.nextWeek'));
    await capture('week-empty');
    await app.tap(t('shopping.title'));
    await capture('shopping-empty');
    await app.goBack();

    await app.tap(t('proposal.open'));
    await app.tapFirst(t('proposal.drop', {slotLabel: ''}));
    await capture('proposal');
    await app.tapFirst(t('proposal.restore', {slotLabel: ''}));
    await app.tap(t('proposal.accept', {count: 14}));
    await app.tap(t('proposal.open'));
    await capture('proposal-week-full');
    await app.closeScreen();

    await app.openRecipe(CATALOG_RECIPE_NAME);
    await app.tap(t('recipe.addToPlan'));
    await capture('add-sheet');
    await app.tapFirst(`, ${t('plan.slotStatus.empty')}`);
    await capture('dish-added', {isTransient: true});
  },
};
