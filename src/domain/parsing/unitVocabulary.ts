import {COUNT_UNITS, type StandardUnit} from '../quantity/units';
import {buildAlternation, foldText} from './cleanText';

// Every pattern matches folded text.

// The word must end before the kind of spoon, or the plural of "cuillères" would be read as the s of "soupe".
const SPOON_WORD = '(?:cu(?:il{1,2}i?|eill?)ere?e?(?:s|\\(s\\))?|cuil{0,2}s?)(?![a-z])';
const FRENCH_SPOON = `(?:${SPOON_WORD}|c)\\.?[ -]?(?:a\\.?[ -]?|/|de (?=soupe|cafe d))?`;

export const STANDARD_UNIT_PATTERNS: Record<StandardUnit, string> = {
  tbsp: `${FRENCH_SPOON}(?:soupes?|table|s)|table[ -]?spoon(?:ful)?s?|tbsps?|tbls?p?s?|tbs?`,
  tsp: `${FRENCH_SPOON}(?:cafes?|the|c|t)|petites? cuill?ere?e?s?(?! a )|tea[ -]?spoon(?:ful)?s?|tsps?|tspn`,
  kg: 'kilo(?:gram(?:me)?)?s?|kgs?',
  g: 'gram(?:me)?s?|grs?|gms?|g',
  ml: 'millilit(?:re|er)s?|mls?',
  cl: 'centilit(?:re|er)s?|cls?',
  dl: 'decilit(?:re|er)s?|dl',
  l: 'lit(?:re|er)s?|ltrs?|lt|l',
};

/** In West Africa, produce is also bought by price. */
export const PRICE_UNIT = 'FCFA';
export const PRICE_UNIT_PATTERN = '(?:francs?|frs?|f)(?:\\.? ?cfa)?|cfa|xof';

/** Units of a fixed size: a second measure after one of them is a conversion, not the size of a package. */
export const EXACT_UNIT = buildAlternation(
  'fl\\.?_?oz fluid_ounces? ounces? onces? oz pounds? livres? lbs? cups? tasses?(?:_a_(?:cafe|the))? pints? quarts? qts?',
  'gallons? mg metric_cups?',
);

export const CONTAINER_UNIT = buildAlternation(
  'boites? bocal bocaux pots? sachets? paquets? briques? briquettes? bouteilles? barquettes? canettes? conserves?',
  'cans? tins? jars? packs? packets? packages? pkgs? bags? box boxes bottles? cartons? containers? blocks? tubs?',
);

export const OTHER_UNIT = buildAlternation(
  "verres?_a_(?:moutarde|eau|the|vin|liqueur) pots?_(?:de|a)_yaourt(?=_d[e']) cuill?ere?e?s?(?:_a_dessert)?",
  ...COUNT_UNITS.map(({singular, plural}) => foldText(`${plural} ${singular}`)),
  CONTAINER_UNIT,
  // Market measures of West Africa.
  'tongolos? tohoungolos? sogolos? tas mesures? gobelets? calebasses? bassines? dericas? mudus? olonkas?',
  'cuvettes? bidons? naira cedis? (?:milk_cup|margarine_tin|paint|finger|thumb|ball)s?(?=_of_)',
  "(?:bouts?|darnes?|doigts?|mains?|plateaux?|regimes?)(?=_d[e'])",
  "(?:noix|noisettes?)(?=_de_(?:beurre|margarine)) filets?(?=_d(?:'huile|e_(?:citron|vinaigre|jus|miel)))",
  'traits? pointes?(?:_de_couteau)? rondelles? rouleaux? tablettes? plaquettes? carres? grappes? doses? bouchons? cm',
  '(?:dessert_?|cooking_)?spoon(?:ful)?s? ladles? mugs? scoops? drops? knobs? splash(?:es)? sheets? ribs? ears? bulbs?',
  'wraps? tubers? envelopes? inch(?:es)? pcs? unite?s? tr(?:an)? pinces? sacs? rashers? jiggers?',
  "(?:tours?(?:_de_moulin)?|lamelles?)(?=_d[e']) (?:shots?|loaf|loaves|leaves|strips?)(?=_of_)",
);

/** Adjectives that may stand before or after a unit. */
export const UNIT_MODIFIER = buildAlternation(
  'petite?s? grande?s? gde?s? gros(?:ses?)? bon(?:ne)?s? belles? beaux? fine?s? rases? bombees? pleine?s? epais(?:ses?)?',
  'moyen(?:ne)?s? genereuses? small medium large big heaped heaping level rounded generous scant good thick thin fat',
  'full packed',
);

/** Ingredients whose name starts with a word that is also a unit. */
export const COMPOUND_NAME = buildAlternation(
  'bouquets?_garnis? cubes?_de_bouillon batons?_de_(?:cannelle|manioc) feuilles?_de_(?:bananier|brick|sorgho)',
  'tetes?_de_(?:mouton|poisson|veau|porc|chevre|cabri|boe?uf) pound_cake cup_?cakes?(?!_flour)',
);
