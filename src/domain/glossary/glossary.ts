import {getNameKey} from '../text/normalizeText';

/** In the order of the shopping list. */
export const AISLES = [
  'vegetables',
  'fruits',
  'meatAndFish',
  'dairyAndEggs',
  'grains',
  'legumesAndNuts',
  'spices',
  'pantry',
  'other',
] as const;
export type Aisle = (typeof AISLES)[number];

export interface GlossaryEntry {
  singular: string;
  plural: string;
  aisle: Aisle;
  /** Only local ingredients have an explanation and a substitute. */
  explanation: string | null;
  substitute: string | null;
}

/** Entries by `getNameKey(singular)`. Own recipes reach them by name, as catalog recipes do. */
export type Glossary = Record<string, GlossaryEntry>;

export const findGlossaryEntry = (glossary: Glossary, ingredientName: string): GlossaryEntry | null => {
  const nameKey = getNameKey(ingredientName);
  return Object.hasOwn(glossary, nameKey) ? (glossary[nameKey] ?? null) : null;
};
