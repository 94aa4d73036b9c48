import {screen} from '@testing-library/react-native';
import {advanceTime, pressButton} from '../../../test/appActions';
import {FakeFileStore} from '../../../test/fakes/FakeFileStore';
import {renderApp} from '../../../test/renderApp';
import {startTestHost, waitForNetwork} from '../../../test/testHost';
import type {HostFault} from '../../../dev/catalogHost/hostFaults';

const CONNECT_ONCE = 'Connect once to download recipes';
const HOME_QUESTION = 'What shall we cook?';

const launchWithFault = async (path: string, fault: HostFault) => {
  const host = await startTestHost();
  host.setFault(path, fault);
  const app = await renderApp({catalog: null, services: {catalogUrl: host.url}});
  await waitForNetwork(() => host.requests.some((request) => request.path === path));
  return {host, ...app};
};

const waitForText = (text: string | RegExp) => waitForNetwork(() => screen.queryByText(text));

describe('the first launch', () => {
  it.each([
    ['refuse', CONNECT_ONCE],
    ['corrupt', /A file arrived damaged/],
  ] as const)('explains a host with the fault "%s"', async (fault, expectedText) => {
    await launchWithFault('catalog.json', fault);

    await waitForText('Retry');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('offers Retry after 20 s without a byte', async () => {
    await launchWithFault('catalog.json', 'stall');

    await advanceTime(20_000);
    await waitForText('Retry');

    expect(screen.getByText(/The connection stopped responding/)).toBeOnTheScreen();
  });

  it('explains a full disk', async () => {
    const files = new FakeFileStore();
    files.isDiskFull = true;

    await renderApp({catalog: null, services: {files, catalogUrl: (await startTestHost()).url}});
    await waitForText('Retry');

    expect(screen.getByText(/The phone is full/)).toBeOnTheScreen();
  });

  it('reaches Home on Retry once the host answers', async () => {
    const {host} = await launchWithFault('manifest.json', 'refuse');
    await waitForText('Retry');
    host.clearFaults();

    await pressButton('Retry');
    await waitForText(HOME_QUESTION);

    expect(screen.getByRole('heading', {name: 'Sauces'})).toBeOnTheScreen();
  });

  it('lets the user start while pictures arrive', async () => {
    await launchWithFault('images/gboma-dessi.webp', 'stall');

    await pressButton('Start without waiting for pictures');

    expect(screen.getByText(HOME_QUESTION)).toBeOnTheScreen();
  });

  it('says on Home that pictures are missing', async () => {
    await launchWithFault('images/gboma-dessi.webp', 'corrupt');

    await waitForText(HOME_QUESTION);

    expect(screen.getByText(/Some pictures are still missing/)).toBeOnTheScreen();
  });

  it('fetches missing pictures at the next launch', async () => {
    const {host, restartApp} = await launchWithFault('images/gboma-dessi.webp', 'corrupt');
    await waitForText(HOME_QUESTION);
    host.clearFaults();
    host.clearRequests();

    await restartApp();
    await waitForNetwork(() => host.requests.length > 0 && !screen.queryByRole('progressbar'));

    expect(host.requests).toMatchObject([{path: 'images/gboma-dessi.webp'}]);
  });

  it('opens on Home, with Retry, for a user who went on without the catalog', async () => {
    const {restartApp} = await renderApp({catalog: null});
    await pressButton('Continue without the catalog');

    await restartApp();

    expect(screen.getByRole('tab', {name: 'Home', selected: true})).toBeOnTheScreen();
    expect(screen.getByText(CONNECT_ONCE)).toBeOnTheScreen();
  });
});
