import {parseRecipeText} from './parseRecipeText';

const parseIngredients = (lines: string) =>
  parseRecipeText(`Ingrédients\n${lines}`).ingredients.map(({quantity, unit, name}) => [quantity, unit, name]);
const parseStepTexts = (text: string) => parseRecipeText(text).steps.map((step) => step.text);

describe('a recipe copied from a web page', () => {
  it.each([
    ['above a name with a preposition', '200 g\nde gari\n2\noignons'],
    ['above a bare name', '200 g\ngari\n2\noignons'],
    ['below its name', 'gari\n200 g\noignons\n2'],
  ])('reads an amount %s', (_layout, lines) => {
    expect(parseIngredients(lines)).toEqual([
      [200, 'g', 'gari'],
      [2, null, 'oignons'],
    ]);
  });

  it.each(['gari\n200 g\nsucre', 'sel\n2 cubes\nde l’huile'])('does not join the lines of %j', (lines) => {
    expect(parseIngredients(lines)).toHaveLength(3);
  });

  it.each([
    ['300 g plantain, mashed (about 2 large)', 'plantain, mashed (about 2 large)'],
    ['Yam, as much as the pot holds', 'Yam, as much as the pot holds'],
  ])('does not split the remark from %p', (line, name) => {
    expect(parseRecipeText(`Ingredients\n${line}`).ingredients).toMatchObject([{name}]);
  });

  it.each(['Marinade', 'LE POISSON'])('reads the unformatted sub-heading %p', (subheading) => {
    const draft = parseRecipeText(`Ingrédients\n${subheading}\n2 citrons`);

    expect(draft).toMatchObject({description: `${subheading} : citrons`, ingredients: [{name: 'citrons'}]});
  });

  it.each(['Print Recipe', '4.6 from 12 votes', 'Accueil > Sauces'])('does not take %p as the title', (line) => {
    expect(parseRecipeText(`${line}\nEgusi\nIngredients\n2 onions`)).toMatchObject({name: 'Egusi', description: line});
  });

  it('reads steps after the utensils, with each number on its own line', () => {
    const draft = parseRecipeText('Ingrédients\n1 igname\nÉquipement\n1 mortier\n1\nCuire l’igname\n2\nC’est à piler.');

    expect(draft).toMatchObject({
      description: 'Équipement\n1 mortier',
      ingredients: [{name: 'igname'}],
      steps: [{text: 'Cuire l’igname'}, {text: 'C’est à piler.'}],
    });
  });

  it('reads a slash between minutes or servings as a range', () => {
    expect(parseRecipeText('Pour 6/8 personnes\nCuire 20/25 min')).toMatchObject({
      servings: 6,
      steps: [{timerMin: 20}],
    });
  });

  it('keeps the page’s controls and notes out of the steps', () => {
    expect(parseStepTexts('Method\nSoak.\nCook Mode\nRecipe notes\nFreezes well.')).toEqual(['Soak.']);
  });

  it('does not merge unmarked steps into a marked line above them', () => {
    expect(parseStepTexts('Method\n> Start early.\nSoak.\nGrind.')).toEqual(['Start early.', 'Soak.', 'Grind.']);
  });
});
