import {parseWikibooksPage} from './parseWikibooksPage';

const PAGE_URL = 'https://example.org/wiki/page';

const FRENCH_PAGE = `{{Livre de cuisine}}
[[Fichier:Moyo.jpg|thumb|Un bol]]
Le '''moyo''' vient du [[w:Bénin|Bénin]].<ref>Un carnet</ref>
=== Ingrédients ===
Pour 4 personnes.
* Trois {{i|tomate|tomates}} fermes
* 2 {{i|'=oui|oignon}}s
* {{unité|5|cl}} d'{{i|huile|'=oui}}
=== Ustensiles ===
* Un {{ustensile|couteau}}
=== Préparation du moyo ===
Temps de préparation : 10 minutes
# Tailler les légumes.
# Attendre une vingtaine de minutes.
[[Catégorie:Sauces]]`;

const ENGLISH_PAGE = `{{Recipe summary|Servings=2-3|Time=40 minutes}}
== Ingredients ==
{| class="wikitable"
! Ingredient !! Count !! Volume !! Weight
|-
| [[Cookbook:Millet|Millet]] || – || 1 cup || 200 g
|-
| [[https://example.org/lime Limes]] || 1–2 || – || –
|-
| Ginger || – || 1 tbsp, grated || –
|-
| Salt || – || to taste || –
|}
== Procedure ==
=== Porridge ===
# [[Cookbook:Boiling|Boil]] the millet for 30 minutes.
=== Topping ===
# Squeeze the limes.
== History ==
A morning dish.`;

const parseFrenchPage = (wikitext: string, url = PAGE_URL) =>
  parseWikibooksPage({title: 'Livre de cuisine/Sauces/Moyo', wikitext, url, language: 'fr'});

describe('parseWikibooksPage', () => {
  it('reads a French page without its markup and utensils', () => {
    expect(parseFrenchPage(FRENCH_PAGE)).toEqual({
      name: 'Moyo',
      description: 'Le moyo vient du Bénin.\nPréparation du moyo',
      servings: 4,
      prepMin: 10,
      cookMin: null,
      ingredients: [
        {quantity: 3, quantityMax: null, unit: null, name: 'tomates fermes'},
        {quantity: 2, quantityMax: null, unit: null, name: 'oignons'},
        {quantity: 5, quantityMax: null, unit: 'cl', name: 'huile'},
      ],
      steps: [
        {text: 'Tailler les légumes.', timerMin: null},
        {text: 'Attendre une vingtaine de minutes.', timerMin: 20},
      ],
      originUrl: PAGE_URL,
    });
  });

  it('reads an English page with a summary, a table and subsections', () => {
    const draft = parseWikibooksPage({title: 'Cookbook:Millet', wikitext: ENGLISH_PAGE, url: PAGE_URL, language: 'en'});

    expect(draft).toMatchObject({
      name: 'Millet',
      description: 'Total time: 40 minutes\nHistory\nA morning dish.',
      servings: 2,
      ingredients: [
        {quantity: 200, unit: 'g', name: 'Millet'},
        {quantity: 1, quantityMax: 2, name: 'Limes'},
        {quantity: 1, unit: 'tbsp', name: 'Ginger, grated'},
        {quantity: null, name: 'Salt, to taste'},
      ],
      steps: [
        {text: 'Porridge : Boil the millet for 30 minutes.', timerMin: 30},
        {text: 'Topping : Squeeze the limes.'},
      ],
    });
  });

  it('reads headings written as plain lines', () => {
    const draft = parseFrenchPage('== Recette ==\nIngrédients :\n* {{i|gari}}\nPréparation :\n* Mouiller le gari');

    expect(draft).toMatchObject({ingredients: [{name: 'gari'}], steps: [{text: 'Mouiller le gari'}]});
  });

  it.each([
    ['an index', '* [[Livre de cuisine/Moyo|Moyo]]\n== Sauces ==\n* [[Livre de cuisine/Dja|Dja]]'],
    ['prose without ingredients', 'Une sauce.\n== Préparation ==\nOn taille des tomates.'],
    ['ingredients without steps', '== Ingrédients ==\n* 3 tomates'],
    ['a redirect', '#REDIRECT [[Livre de cuisine/Moyo]]'],
    ['an empty page', ''],
  ])('gives no draft for %s', (_kind, wikitext) => {
    expect(parseFrenchPage(wikitext)).toBeNull();
  });

  it.each(['http://example.org/moyo', 'javascript:void 0'])('gives no draft for the link %p', (url) => {
    expect(parseFrenchPage(FRENCH_PAGE, url)).toBeNull();
  });
});
