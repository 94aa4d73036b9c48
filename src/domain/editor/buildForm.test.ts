import {parseRecipeText} from '../parsing/parseRecipeText';
import {buildImportedForm} from './buildForm';

describe('the form of pasted text', () => {
  it.each([
    ['Mijoter 25 à 30 min', {steps: [{text: 'Mijoter 25 à 30 min', timerMin: '25'}]}],
    [
      "Pour la pâte :\n1. Chauffer l'eau\n2. Verser la farine",
      {steps: [{text: expect.stringMatching(/^\D*Chauffer l'eau$/)}, {text: 'Verser la farine'}]},
    ],
    ['*Ingrédients*\n🌶️ 2 piments', {name: '', ingredients: [{quantity: '2', name: 'piments'}]}],
  ])('is filled from %j', (text, expected) => {
    expect(buildImportedForm(parseRecipeText(text), 'fr')).toMatchObject(expected);
  });

  it.each([
    ['Sauce gombo de mémé', 'sauce'],
    ["Mum's stew", 'sauce'],
    ['Gboma dessi', 'sauce'],
    ['Rice and stew', 'everyday'],
    ['Spaghetti sauce tomate', 'everyday'],
    ['Poisson braisé', 'grill'],
    ['Puff puff', 'other'],
    ['Jus d’ananas', 'other'],
    ['Poulet au jus', 'everyday'],
  ])('proposes for %p the category %s', (name, category) => {
    expect(buildImportedForm(parseRecipeText(name), 'fr')).toMatchObject({name, category});
  });

  it.each([
    ['1. Frire 10 min\n2. Saler\n3. Mijoter 20 min', '30'],
    ['Cuisson : 45 min\n1. Frire 10 min', '45'],
    ['Préparation : 40 min\n1. Mariner 30 min', ''],
    ['1. Saler', ''],
    ['1. Tremper 10 h\n2. Laisser 10 h\n3. Cuire 5 h', ''],
  ])('proposes for %j the cooking time %p', (text, cookMin) => {
    expect(buildImportedForm(parseRecipeText(text), 'fr').cookMin).toBe(cookMin);
  });

  it('keeps everything beyond the limits', () => {
    const text = `Ingrédients\n${'2 piments\n'.repeat(120)}Étapes\n1. ${'Remuer '.repeat(400)}`;

    const form = buildImportedForm(parseRecipeText(text), 'fr');

    expect(form.ingredients).toHaveLength(120);
    expect(form.steps).toMatchObject([{text: 'Remuer '.repeat(400).trim()}]);
  });
});
