import {parseRecipeText} from './parseRecipeText';

const summarizeText = (text: string) => {
  const {name, description, ingredients, steps} = parseRecipeText(text);
  return {name, description, names: ingredients.map((item) => item.name), timers: steps.map(({timerMin}) => timerMin)};
};

describe('a recipe written as a conversation', () => {
  it.each([
    [
      "Mum's stew\nYou need 1kg beef, 6 tomatoes, 2 onions and some oil\nBoil the beef 30 mins",
      {name: "Mum's stew", names: ['beef', 'tomatoes', 'onions', 'some oil'], timers: [30]},
    ],
    [
      "Pour le dja il faut 10 tomates, 3 oignons et un demi litre d'huile. Tu écrases les tomates. tu fais frire 40 min.",
      {name: 'dja', names: ['tomates', 'oignons', 'huile'], timers: [null, 40]},
    ],
    [
      '<Médias omis>\nAloko\n4 bananes\nMoi: ok et après ?\nMaman: Frire 10 min',
      {name: 'Aloko', description: '<Médias omis>\nok et après ?', names: ['bananes'], timers: [10]},
    ],
    [
      "Préparation\nÉcraser les tomates. Faire revenir 10 min. Ajouter l'eau et bouillir 5 min.\nVerser. Remuer.",
      {timers: [null, 10, 5, null]},
    ],
    ["Riz\n1 kg de riz\nLaver le riz\nIl faut 2 litres d'eau", {names: ['riz'], timers: [null, null]}],
    ['Atassi\nil te faut du riz, du haricot et du sel\nje lave le riz', {names: {length: 3}, timers: [null]}],
    ['Ingredients - 1 catfish, 1 onion\nMethod - Boil 15 mins', {names: ['catfish', 'onion'], timers: [15]}],
    ['Ingrédients : sel, piment, de la potasse', {names: ['sel', 'piment', 'de la potasse']}],
    ['2kg de riz + 1kg de viande + sel', {names: ['riz', 'viande', 'sel']}],
    ['1 igname – 3 œufs – sel', {names: ['igname', 'œufs', 'sel']}],
    [
      'Moyo : 4 tomates, 1 oignon, sel\nHacher le tout',
      {name: 'Moyo', names: ['tomates', 'oignon', 'sel'], timers: [null]},
    ],
    ['Farine : 200 g, tamisée\nSucre : 50 g', {name: '', names: ['Farine, tamisée', 'Sucre']}],
    [
      'Riz gras\nTu prends 1 kg de riz et 3 tomates, tu laves le riz. Tu fais cuire 25 min.',
      {name: 'Riz gras', names: ['riz', 'tomates'], timers: [null, 25]},
    ],
    ['Étapes\nFrire 5 min.Égoutter bien.laisser tiédir 10 min', {timers: [5, null, 10]}],
    ['Vu sur www.Exemple.org !\n*Aloko*\n4 bananes', {description: 'Vu sur www.Exemple.org !'}],
    ['1 cup / 240 ml / 8 oz milk', {names: ['milk']}],
    ['4 cups flour\nKnead 5 min\nSent from my iPhone', {description: 'Sent from my iPhone', timers: [5]}],
    ['1. Frire 3 min. Mijoter 20 min.\n2. Servir', {timers: [20, null]}],
    [
      'Pâte\n1 kg de farine\nVerser la farine\nIl faut bien remuer, sinon ça colle',
      {names: ['farine'], timers: [null, null]},
    ],
    ["Ingrédients\n1 kg de riz\nÉtapes\nLaver le riz\nIl faut 2 litres d'eau", {names: ['riz'], timers: [null, null]}],
    ['Ingrédients\n- Sel, poivre, ail\n- salt and pepper', {names: ['Sel', 'poivre', 'ail', 'salt', 'pepper']}],
    [
      'Ingrédients\n- crevettes, séchées\n- 1 poulet, bicyclette',
      {names: ['crevettes, séchées', 'poulet, bicyclette']},
    ],
  ])('reads %j', (text, expected) => {
    expect(summarizeText(text)).toMatchObject(expected);
  });
});
