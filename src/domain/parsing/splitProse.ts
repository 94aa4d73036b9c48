import {foldText} from './cleanText';
import {hasQuantity, parseIngredientLine} from './parseIngredientLine';
import {hasWords, INGREDIENTS_LEAD_IN, isUnambiguousInstruction, startsWithInstruction} from './recipeVocabulary';

const SENTENCE_BREAK = /[.!?] (?=\p{L})/gu;
// The dot of an abbreviation or of a step number.
const FALSE_SENTENCE_END = /(?:\b(?:c|s|a|cuill?|env|th|ex|cf|etc|approx|tbsp|tsp|oz|mme|m)|(?:^|[.:] )\d{1,2})$/;
const DISH_INTRODUCTION =
  /\b(?:pour|pr|for|to make) (?:(?:faire|preparer) )?(?:(?:le|la|les|du|des|the|my) |l')?(?=\D{1,80}$)/;
const BARE_LIST_START = /^(?:du|de la|de l'|des|some)\b.*,|^(?:[^ ,]+ )?[^ ,]+,.*,/;

// "Mafé : 1 kg de bœuf, 2 oignons". A label that starts with "pour la" is a sub-heading instead.
const TITLE_COLON = /:(?<=^(?!pour l|for the)[^:]{3,80}:) ?(?=[^:,]*,[^:]*$)/;
// The instruction that ends a list: "1 kg de riz, tu laves".
const LIST_END = /(?:,| et| puis| and| then) (?=(?:tu|on|vous|you) )/;
const UNSPACED_SENTENCE_END = /[\p{L})]{2}[.!?](?=\p{L})/gu;

/** Rewrites "Laver.Couper" as "Laver. Couper", but leaves web addresses and abbreviations such as "cuil.soupe". */
export const insertSentenceSpaces = (line: string): string =>
  /:\/\/|www\./.test(line)
    ? line
    : line.replace(UNSPACED_SENTENCE_END, (ending, index: number) => {
        const nextText = line.slice(index + ending.length, index + 40);
        return /^\p{Lu}\p{Ll}/u.test(nextText) || startsWithInstruction(nextText) ? `${ending} ` : ending;
      });

export const splitSentences = (text: string): string[] => {
  const breakIndexes = Array.from(text.matchAll(SENTENCE_BREAK), ({index}) => index)
    .filter((index) => !FALSE_SENTENCE_END.test(foldText(text.slice(Math.max(0, index - 8), index))))
    .map((index) => index + 2);
  return [0, ...breakIndexes].map((start, index) => text.slice(start, breakIndexes[index]).trim());
};

/** Rewrites "Pour le dja il faut 10 tomates, 3 oignons" as a title and a heading with its inline list. */
const splitIngredientSentence = (sentence: string): string[] | null => {
  const foldedSentence = foldText(sentence);
  const leadIn = INGREDIENTS_LEAD_IN.exec(foldedSentence) ?? TITLE_COLON.exec(foldedSentence);
  const list = leadIn ? sentence.slice(leadIn.index + leadIn[0].length) : '';
  // "Il faut bien remuer" and "il faut 10 minutes" are instructions.
  if (!leadIn || !(hasQuantity(list.split(/, | et | and /)[0] ?? '') || BARE_LIST_START.test(foldText(list)))) {
    return null;
  }
  const opening = sentence.slice(0, leadIn.index).replace(/[ ,]{1,3}$/, '');
  if (isUnambiguousInstruction(opening)) {
    return null;
  }
  const dish = DISH_INTRODUCTION.exec(foldText(opening));
  const openingLines = dish ? [opening.slice(0, dish.index), opening.slice(dish.index + dish[0].length)] : [opening];
  const listEnd = LIST_END.exec(list);
  const closingLines = listEnd ? [list.slice(listEnd.index + listEnd[0].length)] : [];
  return [...openingLines.filter(hasWords), `Ingredients: ${list.slice(0, listEnd?.index)}`, ...closingLines];
};

const isNumbered = (line: string): boolean => /^\d+[.)]/.test(line);

/** -1 unless the list opens the recipe: after an ingredient or a step, "il faut 2 litres d'eau" is a step. */
const findListIndex = (lines: string[]): number => {
  const index = lines.findIndex((line) => splitSentences(line).some((sentence) => splitIngredientSentence(sentence)));
  const isAfterBody = lines
    .slice(0, Math.max(index, 0))
    .some((line) => parseIngredientLine(line).quantity !== null || isUnambiguousInstruction(line));
  return isAfterBody || lines.slice(0, index + 1).some(isNumbered) ? -1 : index;
};

/** Puts on its own line each sentence of a lone paragraph, and of the paragraph that lists the ingredients. */
export const splitProse = (lines: string[]): string[] => {
  const isLoneParagraph = lines.filter(hasWords).length === 1;
  const listIndex = findListIndex(lines);
  return lines.flatMap((line, index) => {
    if (index === listIndex) {
      return splitSentences(line).flatMap((sentence) => splitIngredientSentence(sentence) ?? sentence);
    }
    return isLoneParagraph && !isNumbered(line) ? splitSentences(line) : line;
  });
};
