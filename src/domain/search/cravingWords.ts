import type {MoodTag} from '../recipe/recipe';

const splitList = (list: string): string[] => list.split(/,\s*/);

/**
 * Keywords of one or two words. Plurals and feminines in "-e" are derived, so only other feminines are listed.
 * The first keyword of a tag is the one that a spelling suggestion prefers.
 */
export const MOOD_KEYWORDS: Record<MoodTag, string[]> = {
  spicy: splitList('épicé, piquant, pique, pimenté, relevé, fort, poivré, spicy, spiced, hot, fiery, peppery, chili'),
  mild: splitList('doux, douce, pique pas, mild, gentle'),
  light: splitList('léger, légèreté, sain, digeste, diététique, minceur, régime, light, healthy, lean, diet'),
  hearty: splitList(`copieux, copieuse, consistant, nourrissant, rassasiant, bourratif, bourrative, lourd, généreux,
    généreuse, faim, hearty, filling, heavy, substantial, hungry`),
  comforting: splitList(`réconfortant, réconfort, chaud, chaleureux, chaleureuse, mijoté, comforting, comfort, cozy,
    cosy, warm, warming`),
  fresh: splitList('frais, fraîche, fraîcheur, rafraîchissant, froid, glacé, fresh, refreshing, cool, cold, chilled'),
  smoky: splitList('fumé, braisé, grillé, grillade, barbecue, smoky, smokey, smoked, grilled, charred, bbq'),
  crispy: splitList('croustillant, croquant, craquant, frit, friture, crispy, crisp, crunchy, fried'),
  creamy: splitList('crémeux, crémeuse, onctueux, onctueuse, velouté, fondant, creamy, smooth, silky, velvety'),
  tangy: splitList('acidulé, acide, aigre, aigrelet, aigrelette, citronné, vinaigré, tangy, sour, zesty, lemony'),
  sweet: splitList('sucré, sucrerie, dessert, douceur, sweet, sugary, sugar'),
  vegetarian: splitList(`végétarien, végétarienne, végé, végétal, légume, vegetarian, veggie, vegetable, meatless,
    meat free`),
  budget: splitList(`budget, économique, abordable, bon marché, petit prix, fauché, cheap, affordable, inexpensive,
    economical, low cost`),
  streetFood: splitList('rue, maquis, en-cas, encas, grignoter, street, streetfood, snack'),
};

/** Keywords that ask for a tag only after a negation, as in "pas cher". */
export const NEGATED_KEYWORDS: Partial<Record<MoodTag, string[]>> = {
  budget: splitList('cher, coûteux, coûteuse, expensive, costly, pricey'),
  vegetarian: splitList('viande, meat'),
  light: splitList('gras, grasse, huileux, huileuse, fatty, greasy, oily'),
};

/** What a negated tag asks for. Any other negated tag asks for nothing. */
export const OPPOSITE_TAGS: Partial<Record<MoodTag, MoodTag>> = {spicy: 'mild', hearty: 'light'};

/** Matches a normalized craving that asks for the time filter rather than a tag. */
export const QUICK_CRAVING = /\b(?:rapides?|vite|presse|express|quick|fast)\b/;

// Normalized: "don" and "isn" are what remains of "don't" and "isn't".
export const NEGATION_WORDS = new Set(
  splitList('pas, sans, non, ni, peu, moins, rien, jamais, not, no, nor, without, less, nothing, don, dont, isn'),
);

/** Normalized words that a negation passes over, as in "pas envie de quelque chose de trop piquant". */
export const FILLER_WORDS = new Set(
  splitList(`trop, tres, si, du, tout, de, d, un, une, des, le, la, plat, envie, quelque, chose, manger, vraiment,
    beaucoup, too, very, so, that, at, all, a, any, t, want, anything, something, really, much`),
);

/** Normalized pairs whose negation word does not negate. */
export const AFFIRMATIVE_PHRASES = new Set(splitList('un peu, petit peu, pourquoi pas, why not'));
