import fc from 'fast-check';
import {parseRecipeText} from './parseRecipeText';

const MESSAGE = `Sauce gombo
Pour 6 personnes
Préparation : 15 min
Cuisson : 1 h 30

Ingrédients
- 500 g de gombos
- sel

Préparation
1. Découper les gombos
2. Mijoter 25 à 30 min`;

const DRAFT = {
  name: 'Sauce gombo',
  description: null,
  servings: 6,
  prepMin: 15,
  cookMin: 90,
  ingredients: [
    {quantity: 500, quantityMax: null, unit: 'g', name: 'gombos'},
    {quantity: null, quantityMax: null, unit: null, name: 'sel'},
  ],
  steps: [
    {text: 'Découper les gombos', timerMin: null},
    {text: 'Mijoter 25 à 30 min', timerMin: 25},
  ],
  originUrl: null,
};

const parseStepTexts = (text: string) => parseRecipeText(text).steps.map((step) => step.text);
const parseIngredientNames = (text: string) => parseRecipeText(text).ingredients.map(({name}) => name);

describe('parseRecipeText', () => {
  it.each([
    ['clean text', MESSAGE],
    ['CRLF', MESSAGE.replaceAll('\n', '\r\n')],
    ['CR', MESSAGE.replaceAll('\n', '\r')],
    ['Unicode line separators', MESSAGE.replaceAll('\n', '\u2028')],
    ['double spacing', MESSAGE.replaceAll('\n', '\n\n')],
    ['no blank lines', MESSAGE.replaceAll('\n\n', '\n')],
    ['no-break spaces', MESSAGE.replaceAll(' ', '\u00a0')],
    ['zero-width characters', `\ufeff${MESSAGE.replaceAll('r', 'r\u200b')}`],
    ['NUL characters', MESSAGE.replaceAll('\n', '\0\n')],
    ['NFD', MESSAGE.normalize('NFD')],
    ['bold markers', MESSAGE.replace(/^(Sauce gombo|Ingrédients|Préparation)$/gm, '*$1*')],
    ['Markdown headings', MESSAGE.replace(/^(Sauce gombo|Ingrédients|Préparation)$/gm, '## $1')],
    ['uppercase headings', MESSAGE.replace('Ingrédients', 'INGREDIENTS :').replace(/Préparation$/m, 'ÉTAPES:')],
    ['emoji', MESSAGE.replace(/^(?:- |(?=[A-Z]))/gm, '👩🏾‍🍳 ')],
    ['keycaps', MESSAGE.replace(/^(\d)\./gm, '$1\ufe0f\u20e3')],
    ['step labels on their own line', MESSAGE.replace(/^(\d)\. /gm, 'Étape $1\n')],
    ['bare step numbers', MESSAGE.replace(/^(\d)\./gm, '$1')],
    ['no headings', MESSAGE.replace(/^(Ingrédients|Préparation)$/gm, '')],
    ['no headings or markers', MESSAGE.replace(/^(Ingrédients$|Préparation$|- |\d\. )/gm, '')],
    ['copied message prefixes', MESSAGE.replace(/^(?=.)/gm, '[10/01/2027 12:30] Maman : ')],
    ['an exported message prefix', `10/01/2027, 12:30 - Maman: ${MESSAGE}`],
    ['mail quoting', MESSAGE.replace(/^/gm, '> ')],
    ['a time in words', MESSAGE.replace('1 h 30', 'une heure trente')],
    ['figures on one line', MESSAGE.replace(/\n(?=Préparation :|Cuisson)/g, ' | ')],
    ['figures under their labels', MESSAGE.replaceAll(' : ', '\n')],
    ['servings in the title', MESSAGE.replace('\nPour 6 personnes', ' (6 pers.)')],
    ['servings in a heading', MESSAGE.replace('Pour 6 personnes\n', '').replace('dients', 'dients pour 6 personnes :')],
  ])('reads a recipe with %s', (_variant, text) => {
    expect(parseRecipeText(text)).toEqual(DRAFT);
  });

  it('reads an English recipe whose name starts with a verb', () => {
    const draft = parseRecipeText(
      'Roast yam\nServes 2\nCook time: 1 hr\nYou will need:\n1 yam\nMethod\nCook 50 minutes',
    );

    expect(draft).toMatchObject({name: 'Roast yam', servings: 2, cookMin: 60, steps: [{timerMin: 50}]});
  });

  it('numbers the steps under a sub-heading once', () => {
    const draft = parseRecipeText("Pour la pâte :\n1. Chauffer l'eau\n2. Verser la farine");

    expect(draft).toMatchObject({
      name: '',
      description: 'Pour la pâte',
      steps: [{text: "Chauffer l'eau"}, {text: 'Verser la farine'}],
    });
  });

  it('reads a bold heading, then a quantity after an emoji', () => {
    const draft = parseRecipeText('*Ingrédients*\n🌶️ 2 piments');

    expect(draft).toMatchObject({name: '', description: null, ingredients: [{quantity: 2, name: 'piments'}]});
  });

  it('reads keycaps that do not count the lines as quantities', () => {
    const {ingredients} = parseRecipeText('Ingrédients\n3️⃣ tomates\n2️⃣ oignons');

    expect(ingredients.map(({quantity}) => quantity)).toEqual([3, 2]);
  });

  it('splits an inline list, but not a decimal, a parenthesis or a note', () => {
    const names = parseIngredientNames(
      "Ingrédients : 1,5 l d'eau, 2 oignons, finement hachés, épices (ail, poivre) et sel.",
    );

    expect(names).toEqual(['eau', 'oignons, finement hachés', 'épices (ail, poivre)', 'sel']);
  });

  it('reads a recipe written on one line', () => {
    const draft = parseRecipeText('Aloko. Ingrédients : 4 bananes, sel. Préparation : 1. Couper. 2. Frire 10 mn.');

    expect(draft).toMatchObject({name: 'Aloko', ingredients: {length: 2}, steps: [{text: 'Couper.'}, {timerMin: 10}]});
  });

  it('keeps ingredient sub-headings in the description', () => {
    const draft = parseRecipeText('Ingrédients\nPour la pâte :\n- 200 g de farine\nPour la sauce : 2 tomates, sel');

    expect(draft).toMatchObject({
      description: 'Pour la pâte : farine\nPour la sauce : tomates, sel',
      ingredients: {length: 3},
    });
  });

  it.each([
    ['sub-headings', 'Étapes\nLa pâte :\n1. Pétrir\nLa sauce :\n1. Mixer', ['La pâte : Pétrir', 'La sauce : Mixer']],
    [
      'a hard-wrapped step',
      '1. Verser la farine dans la\nmarmite.\n2. Remuer.',
      ['Verser la farine dans la marmite.', 'Remuer.'],
    ],
    ['a step of two lines', '1. Verser.\nSans grumeaux !\n2. Remuer.', ['Verser.\nSans grumeaux !', 'Remuer.']],
    [
      'one paragraph',
      'Étapes\nMettre 1 c. à s. Maggi. Écraser. Servir !',
      ['Mettre 1 c. à s. Maggi.', 'Écraser.', 'Servir !'],
    ],
    ['a verb inside the sentence', '1 poulet\nLa veille, mariner le poulet.', ['La veille, mariner le poulet.']],
    ['a step named like a heading', 'Mode de cuisson :\n1) Laver\n2) Cuisson', ['Laver', 'Cuisson']],
    ['informal wording', '- tomates\ntu écrases tout\non fait frire', ['tu écrases tout', 'on fait frire']],
  ])('finds the steps in a method with %s', (_variant, text, expected) => {
    expect(parseStepTexts(text)).toEqual(expected);
  });

  it('keeps greetings, other times and notes in the description', () => {
    const draft = parseRecipeText(
      `Transféré\nCoucou !\n${MESSAGE}\nRepos : 1 h\n\nAstuces\nSe garde 2 jours.\nBon appétit`,
    );

    expect(draft).toEqual({
      ...DRAFT,
      description: 'Transféré\nCoucou !\nRepos : 1 h\nAstuces\nSe garde 2 jours.\nBon appétit',
    });
  });

  it.each([
    ['https://example.org/r/1', {originUrl: 'https://example.org/r/1', description: null}],
    ['http://example.org/r/1', {originUrl: null, description: 'http://example.org/r/1'}],
  ])('takes %p as the link only if it is HTTPS', (url, expected) => {
    expect(parseRecipeText(`${url}\n${MESSAGE}`)).toMatchObject(expected);
  });

  it('gives an empty draft for blank text', () => {
    expect(parseRecipeText(' \n')).toMatchObject({name: '', description: null, ingredients: [], steps: []});
  });

  it('never throws', () => {
    const fragment = fc.oneof(fc.constantFrom('\n', ...MESSAGE.split(/(?= |\n)/)), fc.string({unit: 'binary'}));
    const property = fc.property(fc.array(fragment, {maxLength: 60}), (parts) => void parseRecipeText(parts.join('')));

    expect(() => fc.assert(property, {seed: 6, numRuns: 500})).not.toThrow();
  });

  it('drops no line, whatever the order of the lines', () => {
    const templates = [
      '@',
      '- @',
      '2 @',
      '1. @',
      '*@*',
      '@ :',
      'Cuire @ 5 min.',
      'Ingrédients : @',
      'Étapes\n@',
      'Notes\n@',
      '\n@',
      'Recette : @',
      '@ pour 4 personnes',
      'Ingrédients pour la @',
      'Cuisson : @',
      'Pour la @ : sel',
    ];

    const keepsEveryLine = (lines: string[]) => {
      const words = lines.map((_line, index) => `mot${String.fromCharCode(97 + index)}z`);
      const draft = parseRecipeText(lines.map((line, index) => line.replace('@', words[index] ?? '')).join('\n'));
      return words.every((word) => JSON.stringify(draft).includes(word));
    };

    const property = fc.property(fc.array(fc.constantFrom(...templates)), keepsEveryLine);
    expect(fc.check(property, {seed: 6, numRuns: 1000}).counterexample).toBeNull();
  });
});
