import {screen} from '@testing-library/react-native';
import {openRecipe, openTab, pressButton} from '../appActions';
import {planMondayLunch} from '../planFixtures';
import {renderApp} from '../renderApp';

it('acceptance 10: a fourth recipe in the Monday lunch slot is refused with a message', async () => {
  await renderApp({seedDatabase: (database) => planMondayLunch(database, ['Ablo', 'Moyo', 'Piron'])});
  await openRecipe('Gboma dessi');
  await pressButton('Add to plan');

  await pressButton('Lunch, Monday, January 11, Full');

  expect(screen.getByText('This meal already has 3 dishes. Remove one to add another.')).toBeOnTheScreen();
  await pressButton('Close');
  await pressButton('Back');
  await openTab('Week');
  expect(screen.getByText('January 11 – 17 · 3 dishes')).toBeOnTheScreen();
});
