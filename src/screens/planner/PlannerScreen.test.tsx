import {fireEvent, screen} from '@testing-library/react-native';
import {advanceTime, doublePressButton, openRecipe, openTab, pressButton, setAppState} from '../../../test/appActions';
import {buildPlanEntry, planMondayLunch} from '../../../test/planFixtures';
import {renderApp} from '../../../test/renderApp';
import {insertPlanEntries} from '../../database/planRepository';
import type {PlanEntry} from '../../domain/plan/planEntry';

const HOUR_MS = 3_600_000;

const renderWithEntries = (entries: PlanEntry[]) =>
  renderApp({seedDatabase: (database) => insertPlanEntries(database, entries)});

const openPlanner = async (mondayLunch: string[]) => {
  const app = await renderApp({seedDatabase: (database) => planMondayLunch(database, mondayLunch)});
  await openTab('Week');
  return app;
};

const listDishNames = () =>
  screen
    .queryAllByRole('button', {name: /^More actions: /})
    .map(({props}) => String(props.accessibilityLabel).replace('More actions: ', ''));

describe('the planner', () => {
  it('refuses a tap on a full slot', async () => {
    await openPlanner(['Ablo', 'Moyo', 'Piron']);

    await pressButton('Add a dish: Lunch, Monday, January 11');

    expect(screen.getByText(/^This meal already has 3 dishes/)).toBeOnTheScreen();
  });

  it('reorders a slot from the menu', async () => {
    await openPlanner(['Ablo', 'Moyo', 'Piron']);
    await pressButton('More actions: Piron');

    await pressButton('Move up');

    expect(listDishNames()).toEqual(['Ablo', 'Piron', 'Moyo']);
  });

  it('restores a removed dish at its position on Undo', async () => {
    await openPlanner(['Ablo', 'Moyo', 'Piron']);
    await pressButton('More actions: Moyo');
    await pressButton('Remove from the plan');
    expect(listDishNames()).toEqual(['Ablo', 'Piron']);

    await pressButton('Undo');

    expect(listDishNames()).toEqual(['Ablo', 'Moyo', 'Piron']);
  });

  it('removes a dish after a long press', async () => {
    await openPlanner(['Ablo', 'Dja']);
    fireEvent(screen.getByRole('button', {name: /^Ablo,/}), 'longPress');

    await pressButton('Remove from the plan: Ablo');
    await pressButton('Done');

    expect(listDishNames()).toEqual(['Dja']);
  });

  it('keeps a dish, with a message, when its removal after a long press fails', async () => {
    const {failDatabaseWrites} = await openPlanner(['Ablo']);
    failDatabaseWrites();
    fireEvent(screen.getByRole('button', {name: /^Ablo,/}), 'longPress');

    await pressButton('Remove from the plan: Ablo');
    await pressButton('Done');

    expect(screen.getByText(/phone is full/)).toBeOnTheScreen();
    expect(listDishNames()).toEqual(['Ablo']);
  });

  it('opens a recipe at the servings set in the menu', async () => {
    await openPlanner(['Ablo']);
    await pressButton('More actions: Ablo');
    await pressButton('Change servings');
    await pressButton('More servings');
    await pressButton('Save');
    await advanceTime(1000);

    await openRecipe('Ablo');

    expect(screen.getByRole('checkbox', {name: '625 g feuilles de gboma'})).toBeOnTheScreen();
  });

  it('shares the week, with a dish that was moved to another meal', async () => {
    const {sharing} = await openPlanner(['Ablo', 'Moyo', 'Piron']);
    await pressButton('More actions: Moyo');
    await pressButton('Move to another meal');
    await pressButton('Dinner, Sunday, January 17, Free');

    await pressButton('Share the week');

    expect(sharing.sharedTexts).toEqual([
      '*Meals for the week · January 11 – 17*\n\n*Monday, January 11*\n• Lunch: Ablo + Piron\n\n' +
        '*Sunday, January 17*\n• Dinner: Moyo\n\nShared from Wadunu',
    ]);
  });

  it('copies last week once on a double tap', async () => {
    await openPlanner(['Ablo']);
    await pressButton('Next week');

    await doublePressButton('Copy last week');

    expect(screen.getByText('January 18 – 24 · 1 dish')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Copy last week'})).toBeNull();
  });

  it('reopens on the last week viewed', async () => {
    const {restartApp} = await openPlanner([]);
    await pressButton('Next week');

    await restartApp();
    await openTab('Week');

    expect(screen.getByRole('heading', {name: 'Next week'})).toBeOnTheScreen();
  });

  it('moves on to the new week when the app returns on a later Monday', async () => {
    await openPlanner([]);
    await pressButton('Previous week');
    await pressButton('Back to this week');
    await setAppState('background');
    jest.setSystemTime(new Date(2027, 0, 18, 8));

    await setAppState('active');

    expect(screen.getByRole('heading', {name: 'Today, Monday, January 18'})).toBeOnTheScreen();
  });
});

describe('Add to plan', () => {
  it('adds once on a double tap, at the servings of the stepper, and leads to that week', async () => {
    await renderApp();
    await openRecipe('Gboma dessi');
    await pressButton('More servings');
    await pressButton('Add to plan');
    await pressButton('Next week');

    await doublePressButton('Dinner, Monday, January 18, Free');

    await pressButton('View');
    expect(screen.getByText('January 18 – 24 · 1 dish')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: /^Gboma dessi, 5 servings/})).toBeOnTheScreen();
  });
});

describe('Today’s meals', () => {
  it('change when the app stays open past midnight', async () => {
    await renderWithEntries([buildPlanEntry(), buildPlanEntry({date: '2027-01-12', slot: 'dinner'})]);
    expect(screen.getByRole('button', {name: 'Lunch, Gboma dessi'})).toBeOnTheScreen();

    await advanceTime(12 * HOUR_MS);

    expect(screen.getByRole('button', {name: 'Dinner, Gboma dessi'})).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Lunch, Gboma dessi'})).toBeNull();
  });

  it('invite the user to plan this week when there are none', async () => {
    await renderApp({settings: {lastWeekViewed: '2027-02-01'}});

    await pressButton(/Plan meals/);

    expect(screen.getByRole('heading', {name: 'This week'})).toBeOnTheScreen();
  });
});

describe('Fill my week', () => {
  it('adds a sauce with its side dish once accepted, beside the existing entries', async () => {
    await openPlanner(['Ablo']);
    await pressButton('Fill my week');

    await doublePressButton('Add 1 meal');

    expect(screen.getByText('January 11 – 17 · 3 dishes')).toBeOnTheScreen();
  });

  it('writes nothing before the user accepts', async () => {
    await openPlanner([]);
    await pressButton('Fill my week');

    await pressButton('Close');

    expect(screen.getByText('January 11 – 17 · No dishes')).toBeOnTheScreen();
  });

  it('has nothing to accept once every proposal is dropped', async () => {
    await openPlanner([]);
    await pressButton('Fill my week');

    await pressButton(/^Skip: /);

    expect(screen.getByRole('button', {name: 'Add 0 meals'})).toBeDisabled();
  });
});
