import {getNameKey} from '../text/normalizeText';
import type {SearchMode} from './search';
import {splitAtWords} from './splitAtWords';

/** The catalog is French. A vegan craving has no tag, so the nearest one is suggested but never matched. */
const EQUIVALENT_WORDS = new Map(
  `banana:banane bean:haricot beef:bœuf carrot:carotte cassava:manioc cheese:fromage chicken:poulet chili:piment
  coconut:coco corn:maïs crab:crabe egg:œuf egusi:goussi fish:poisson flour:farine garlic:ail ginger:gingembre
  goat:chèvre groundnut:arachide lamb:agneau lemon:citron maize:maïs meat:viande milk:lait millet:mil mutton:mouton
  oil:huile okra:gombo onion:oignon peanut:arachide pepper:piment pork:porc prawn:crevette rice:riz salt:sel
  shrimp:crevette snail:escargot spinach:épinard sugar:sucre tomato:tomate yam:igname vegan:vegetarian`
    .split(/\s+/)
    .map((pair) => pair.split(':') as [string, string]),
);

const CONJUNCTIONS = /(?:\s(?:et|and|avec|with)(?=\s)|[,+&/])/i;
const WORD_SEPARATORS = /\s(?:(?:de|du|des|la|le|les)\s|[dl]['’])*/i;

const joinTerms = (terms: string[]): string =>
  terms
    .map((term) => term.trim())
    .filter((term) => term !== '')
    .join(', ');

/** `query` in the catalog's words and, in Ingredient mode, with the commas that it may lack. Most literal first. */
export const listRewordings = (query: string, searchMode: SearchMode): string[] => {
  const translation = splitAtWords(query)
    .map((token) => EQUIVALENT_WORDS.get(getNameKey(token)) ?? token)
    .join('');
  if (searchMode !== 'ingredient') {
    return [translation];
  }
  const terms = translation.split(CONJUNCTIONS);
  return [...new Set([joinTerms(terms), joinTerms(terms.flatMap((term) => term.split(WORD_SEPARATORS)))])];
};
