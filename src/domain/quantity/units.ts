import type {Language} from '../language/language';

export const STANDARD_UNITS = ['g', 'kg', 'ml', 'cl', 'dl', 'l', 'tbsp', 'tsp'] as const;
export type StandardUnit = (typeof STANDARD_UNITS)[number];

const SPOON_LABELS: Record<'tbsp' | 'tsp', Record<Language, string>> = {
  tbsp: {fr: 'c. à soupe', en: 'tbsp'},
  tsp: {fr: 'c. à café', en: 'tsp'},
};

/** A unit that agrees in number with its quantity, by the rule of its own language. */
export interface CountUnit {
  singular: string;
  plural: string;
  language: Language;
}

const buildCountUnits = (language: Language, regularUnits: string, irregularUnits: Record<string, string>) =>
  [
    ...regularUnits.split(' ').map((singular) => ({singular, plural: `${singular}s`})),
    ...Object.entries(irregularUnits).map(([singular, plural]) => ({singular, plural})),
  ].map((forms): CountUnit => ({...forms, language}));

export const COUNT_UNITS: CountUnit[] = [
  ...buildCountUnits(
    'fr',
    'bâton bol boîte botte boule bouquet bouteille branche brin cube épi feuille gousse goutte louche paquet ' +
      'pincée poignée pot sachet tasse tête tige tranche verre',
    {morceau: 'morceaux'},
  ),
  ...buildCountUnits('en', 'bottle bowl can clove cup handful head packet piece slice sprig stalk stick tin', {
    bunch: 'bunches',
    dash: 'dashes',
    glass: 'glasses',
    pinch: 'pinches',
  }),
];

export const findCountUnit = (unit: string): CountUnit | undefined =>
  COUNT_UNITS.find(({singular, plural}) => unit === singular || unit === plural);

/** French writes "1,5 gousse" and English "1.5 cloves". */
export const isPluralQuantity = (quantity: number, language: Language): boolean =>
  language === 'fr' ? quantity >= 2 : quantity > 1;

export const formatUnit = (unit: string, quantity: number | null, language: Language): string => {
  if (unit === 'tbsp' || unit === 'tsp') {
    return SPOON_LABELS[unit][language];
  }
  const countUnit = findCountUnit(unit);
  if (!countUnit || quantity === null) {
    return unit;
  }
  return isPluralQuantity(quantity, countUnit.language) ? countUnit.plural : countUnit.singular;
};
