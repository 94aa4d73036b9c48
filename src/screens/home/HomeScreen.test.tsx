import {screen, within} from '@testing-library/react-native';
import {buildSampleCatalog, SAMPLE_SAUCE} from '../../../dev/catalogHost/sampleCatalog';
import {pressButton, pressElement} from '../../../test/appActions';
import {renderApp} from '../../../test/renderApp';

const catalog = buildSampleCatalog({
  recipes: [
    SAMPLE_SAUCE,
    {...SAMPLE_SAUCE, id: 'blokoto', name: 'Blokoto', cookMin: 180},
    {...SAMPLE_SAUCE, id: 'amiwo', name: 'Amiwo', category: 'festive'},
  ],
});

const getSuggestedName = () =>
  within(screen.getByTestId('suggestion-card')).getByText(/Gboma dessi|Blokoto|Amiwo/).props.children;

describe('the suggestion', () => {
  it.each([
    ['Quick dinner', 'Gboma dessi'],
    ['Festive', 'Amiwo'],
  ])('for %s is %s', async (moment, expectedName) => {
    await renderApp({catalog});

    await pressElement('radio', moment);

    expect(getSuggestedName()).toBe(expectedName);
  });

  it('changes on Reshuffle', async () => {
    await renderApp({catalog});
    const firstName = getSuggestedName();

    await pressButton('Reshuffle');

    expect([firstName, getSuggestedName()].sort()).toEqual(['Blokoto', 'Gboma dessi']);
  });

  it('says so when no dish fits the moment', async () => {
    await renderApp();

    await pressElement('radio', 'Festive');

    expect(screen.getByText(/No dish for this moment/)).toBeOnTheScreen();
  });
});
