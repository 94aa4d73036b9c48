import {screen} from '@testing-library/react-native';
import {enterText, openTab, pressButton, pressElement} from '../../../test/appActions';
import {buildPlanEntry} from '../../../test/planFixtures';
import {renderApp} from '../../../test/renderApp';
import {insertPlanEntries} from '../../database/planRepository';

const GBOMA_LINE = 'Feuilles de gboma, 500 g';

const openShoppingList = async () => {
  await openTab('Week');
  await pressButton('Shopping list');
};

const renderShoppingList = async () => {
  const app = await renderApp({seedDatabase: (database) => insertPlanEntries(database, [buildPlanEntry()])});
  await openShoppingList();
  return app;
};

const addItem = async (text: string) => {
  await enterText('Add an item', text);
  await pressButton('Add to the list');
};

describe('the shopping list', () => {
  it('keeps checks and own items across a restart', async () => {
    const {restartApp} = await renderShoppingList();
    await pressElement('checkbox', GBOMA_LINE);
    await addItem('  savon   noir ');

    await restartApp();

    await openShoppingList();
    expect(screen.getByRole('checkbox', {name: GBOMA_LINE})).toBeChecked();
    expect(screen.getByRole('checkbox', {name: 'Savon noir'})).not.toBeChecked();
  });

  it('unchecks a line whose quantity grows with the plan', async () => {
    await renderShoppingList();
    await pressElement('checkbox', GBOMA_LINE);
    await pressButton('Back');
    await pressButton('More actions: Gboma dessi');
    await pressButton('Change servings');
    await pressButton('More servings');

    await pressButton('Save');

    await pressButton('Shopping list');
    expect(
      screen.getByRole('checkbox', {name: 'Feuilles de gboma, 630 g, Already in the basket: 500 g'}),
    ).not.toBeChecked();
  });

  it('restores a removed item, still checked, on Undo', async () => {
    await renderShoppingList();
    await addItem('Savon');
    await pressElement('checkbox', 'Savon');
    await pressButton('Remove: Savon');
    expect(screen.queryByRole('checkbox', {name: 'Savon'})).toBeNull();

    await pressButton('Undo');

    expect(screen.getByRole('checkbox', {name: 'Savon'})).toBeChecked();
  });

  it('shares the unchecked lines only', async () => {
    const {sharing} = await renderShoppingList();
    await addItem('Savon');
    await pressElement('checkbox', GBOMA_LINE);

    await pressButton('Share the list');

    expect(sharing.sharedTexts[0]).toMatch(/^\*Shopping list · January 11 – 17\*\n\n\*My items\*\n• Savon\n\n/);
    expect(sharing.sharedTexts[0]).toContain('• Tomates (4)');
    expect(sharing.sharedTexts[0]).not.toContain('gboma');
  });

  it('puts a check mark back and keeps the typed text when writes fail', async () => {
    const {failDatabaseWrites} = await renderShoppingList();
    failDatabaseWrites();

    await pressElement('checkbox', GBOMA_LINE);
    await addItem('Savon');

    expect(screen.getByText(/phone is full/)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', {name: GBOMA_LINE})).not.toBeChecked();
    expect(screen.getByLabelText('Add an item')).toHaveDisplayValue('Savon');
  });

  it('refuses an item of 81 characters', async () => {
    await renderShoppingList();

    await enterText('Add an item', 'a'.repeat(81));

    expect(screen.getByText(/at most 80 characters/)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Add to the list'})).toBeDisabled();
  });
});
