import {screen} from '@testing-library/react-native';
import {createHash} from 'node:crypto';
import {buildSampleFiles} from '../../dev/catalogHost/sampleCatalog';
import {createWikibooksSource} from '../../src/api/wikibooks/wikibooksSource';
import {advanceTime, enterText, openRecipe, openTab, pressButton, pressElement, setAppState} from '../appActions';
import {fillRequiredFields} from '../editorActions';
import {allowFetchTo, networkCalls} from '../networkRecorder';
import {renderApp, type RenderedApp} from '../renderApp';
import {enterQuery} from '../searchActions';
import {startTestHost, waitForNetwork} from '../testHost';

const HOUR_MS = 3_600_000;

const SOURCE_PAGE = {
  title: 'Cookbook:Boiled Yam',
  index: 1,
  fullurl: 'https://example.org/r/1',
  revisions: [{slots: {main: {content: '== Ingredients ==\n* 1 yam\n== Procedure ==\n# Boil it.'}}}],
};

/** The real Wikibooks client, on a static loopback host that gives one answer to any query. */
const startRecipeSource = async () => {
  const body = Buffer.from(JSON.stringify({query: {pages: [SOURCE_PAGE]}}));
  const {url} = await startTestHost(new Map([['api.php', body]]));
  allowFetchTo(url);
  const searchUrl = `${url}/catalog/api.php`;
  return {searchUrl, ...createWikibooksSource({appVersion: '1.0.0', getApiUrl: () => searchUrl})};
};

const runCookingFlow = async () => {
  await openTab('Search');
  await enterQuery('gboma');
  await openRecipe('Gboma dessi');
  await pressButton('Start cooking');
  await pressElement('switch', 'Read aloud');
  await pressButton('Next');
  await pressButton('Start timer · 10 min');
};

const runPlanningFlow = async () => {
  await openRecipe('Gboma dessi');
  await pressElement('switch', 'Favorite: Gboma dessi');
  await pressButton('Add note');
  await enterText('My note', 'Un seul piment');
  await pressButton('Save');
  await pressButton('Add to plan');
  await pressButton(/^Dinner, Monday, January 11/);
  await pressButton('Back');
  await openTab('Favorites');
  await openTab('Week');
  await pressButton('Shopping list');
  await pressButton('Back');
};

const writeRecipe = async () => {
  await openTab('My recipes');
  await pressButton('Write a recipe');
  await fillRequiredFields();
  await pressButton('Add a photo');
  await pressButton('Take a photo');
  await advanceTime(1000);
  await pressButton('Save');
  await pressButton('Back');
};

const importOnlineRecipe = async (searchText: string) => {
  await pressButton('More ideas online');
  await enterText('Dish or ingredient', searchText);
  await pressButton('Search');
  await waitForNetwork(() => screen.queryByRole('button', {name: 'Boiled Yam'}));
  await pressButton('Boiled Yam');
  await pressButton('Import as a draft');
  await pressButton('Save');
};

const runBackupFlow = async ({sharing}: RenderedApp) => {
  await pressButton('Back up');
  await pressButton('Create backup');
  await pressButton('Send the file');
  await pressButton('Back');
  sharing.nextPickedFile = sharing.sharedFiles[0]?.bytes ?? null;
  await pressButton('Restore a backup');
  await pressButton('Choose a file');
  await pressButton('Restore');
  await pressButton('Back');
};

const runEveryFeature = async (app: RenderedApp, searchText: string) => {
  await waitForNetwork(() => screen.queryByText('What shall we cook?'));
  await runCookingFlow();
  await app.restartApp();
  await runPlanningFlow();
  await writeRecipe();
  await importOnlineRecipe(searchText);
  await app.restartApp();
  await pressButton('Settings');
  await runBackupFlow(app);
  await pressButton('Check for catalog update');
  await waitForNetwork(() => screen.queryByText('The catalog is up to date.'));
  await pressButton('Delete all my data');
  await pressButton('Delete everything');
  // A deferred request would be sent by now.
  await setAppState('background');
  await setAppState('active');
  await advanceTime(HOUR_MS);
};

const listCatalogUrls = (catalogUrl: string) =>
  [...buildSampleFiles()].map(([path, bytes]) => {
    const query = path === 'manifest.json' ? '' : `?sha256=${createHash('sha256').update(bytes).digest('hex')}`;
    return `${catalogUrl}/catalog/${path}${query}`;
  });

const buildSearchCall = (searchUrl: string, namespace: number, searchText: string) => ({
  api: 'fetch',
  parameters: [
    `${searchUrl}?action=query&format=json&formatversion=2&generator=search&gsrlimit=10&gsrnamespace=${namespace}` +
      `&gsrsearch=${encodeURIComponent(searchText)}&prop=info%7Crevisions&inprop=url&rvprop=ids%7Ccontent&rvslots=main`,
    {headers: {'User-Agent': 'Wadunu/1.0.0'}, credentials: 'omit'},
  ],
});

it('privacy: a full use requests only the catalog files, and sends the source only the search text', async () => {
  const catalogHost = await startTestHost();
  const {searchUrl, search} = await startRecipeSource();
  const app = await renderApp({catalog: null, services: {catalogUrl: catalogHost.url}});
  jest.spyOn(app.recipeSource, 'search').mockImplementation(search);

  await runEveryFeature(app, 'igname');

  expect(networkCalls).toEqual([
    buildSearchCall(searchUrl, 0, 'igname prefix:Livre de cuisine/'),
    buildSearchCall(searchUrl, 102, 'igname'),
  ]);
  expect(new Set(app.files.requestedUrls)).toEqual(new Set(listCatalogUrls(catalogHost.url)));
  expect(new Set(catalogHost.requests.flatMap(({headers}) => Object.keys(headers)))).toEqual(
    new Set(['host', 'connection', 'cache-control']),
  );
  expect(app.links.openedUrls).toEqual([]);
});
