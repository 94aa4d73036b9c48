import {screen} from '@testing-library/react-native';
import {buildRealCatalogFiles} from '../../dev/catalogHost/realCatalog';
import {advanceTime, openRecipe, pressButton} from '../appActions';
import {renderApp} from '../renderApp';
import {startTestHost, waitForNetwork} from '../testHost';

const waitForHome = () => waitForNetwork(() => screen.queryByText('What shall we cook?'));

it('acceptance 1: a first launch downloads the catalog and shows the four category rows', async () => {
  const host = await startTestHost(buildRealCatalogFiles());

  await renderApp({catalog: null, services: {catalogUrl: host.url}});
  await waitForHome();

  expect(screen.getByRole('heading', {name: 'Sauces'})).toBeOnTheScreen();
  expect(screen.getByRole('heading', {name: 'Grills'})).toBeOnTheScreen();
  expect(screen.getByRole('heading', {name: 'Festive'})).toBeOnTheScreen();
  expect(screen.getByRole('heading', {name: 'Everyday classics'})).toBeOnTheScreen();
});

it('acceptance 3: the picture, the steps and the timer work offline', async () => {
  const host = await startTestHost();
  const {files, restartApp} = await renderApp({catalog: null, services: {catalogUrl: host.url}});
  await waitForHome();
  await restartApp(() => host.stop());

  await openRecipe('Gboma dessi');
  const [picture] = screen.getAllByTestId('recipe-picture', {includeHiddenElements: true}).slice(-1);
  await pressButton('Start cooking');
  await pressButton('Next');
  await pressButton('Start timer · 10 min');
  await advanceTime(60_000);

  expect(files.paths.map((path) => files.getUri(path))).toContain(picture?.props.source[0].uri);
  expect(screen.getByText('Faites réduire les tomates avec les piments.')).toBeOnTheScreen();
  expect(screen.getByRole('timer')).toHaveTextContent('09:00');
});
