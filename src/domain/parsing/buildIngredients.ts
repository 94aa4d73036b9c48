import type {IngredientContent} from '../recipe/recipe';
import type {ListLine} from './classifyLines';
import {foldText} from './cleanText';
import {removeTrailingSymbols} from './lineMarkers';
import {hasQuantity, parseIngredientText} from './parseIngredientLine';
import {readAmount} from './readAmount';
import {countWords, isPreparationNote} from './recipeVocabulary';

// A comma between digits is a decimal separator. Parentheses are matched only to be skipped.
const LIST_SEPARATORS = /\([^()]{0,200}\)|[;•]|,(?!\d)|, /g;
const MIN_UNMARKED_LIST_ITEM_COUNT = 4;
const MAX_BARE_ITEM_WORD_COUNT = 4;
// "de l’huile" is an ingredient of its own.
const NAME_PREPOSITION = /^(?:de (?!la |l['’])|d['’]|of )/;
const SALT_AND_SEASONING = /^(?:sel et|salt and) /i;
const PART_LABEL = /^(?:epice|condiment|assaisonnement|spice|seasoning)s? ?: ?(?=.*,)|^(?:pour|for) [^:,]{2,40}: ?/;

/** Splits at the separators outside parentheses, and keeps a note such as "finement hachés" with its ingredient. */
const splitList = (text: string): string[] => {
  const items: string[] = [];
  let startIndex = 0;
  for (const {0: separator, index} of text.matchAll(LIST_SEPARATORS)) {
    const endIndex = index + separator.length;
    const [nextItem = ''] = text.slice(endIndex, endIndex + 40).split(/[,;.]/);
    if (!separator.startsWith('(') && !isPreparationNote(nextItem.trim())) {
      items.push(text.slice(startIndex, index));
      startIndex = endIndex;
    }
  }
  return [...items, text.slice(startIndex)].map((item) => item.trim()).filter((item) => item !== '');
};

/** The last two items of a list in a sentence are joined by "et" or "and". */
const splitLastItem = (items: string[]): string[] => {
  const lastItem = items.at(-1) ?? '';
  const [, first = '', second = ''] =
    /^(?:((?:[^(,]|\([^()]{0,80}\)){1,80}?) )??(?:et|and) (?!demi|a half)(.+)$/i.exec(lastItem) ?? [];
  return second === '' || isPreparationNote(second)
    ? items
    : [...items.slice(0, -1), first, second].filter((item) => item !== '');
};

/** Rewrites "riz + viande + sel" with commas. Between bare measures, "/" and "+" make a conversion or a sum instead. */
const replaceSymbolSeparators = (text: string): string => {
  const parts = text.split(/ [/+–-] /);
  return parts.length > 2 && parts.every((part) => readAmount(part)?.rest !== '') ? parts.join(', ') : text;
};

const splitIngredients = (text: string, {isInline, marker}: ListLine): string[] => {
  const items = splitList(replaceSymbolSeparators(text));
  const quantityCount = items.filter(hasQuantity).length;
  const hasOnlyNames =
    quantityCount === 0 && items.every((item) => countWords(item.replace(/ \(.*/, '')) <= MAX_BARE_ITEM_WORD_COUNT);
  // With one quantity, the rest is more often a remark: "1 poulet, de préférence bicyclette".
  const isList =
    isInline ||
    SALT_AND_SEASONING.test(text) ||
    (marker === null && items.length >= MIN_UNMARKED_LIST_ITEM_COUNT) ||
    (items.length > 1 && !text.includes(':') && hasOnlyNames) ||
    quantityCount > 1;
  return isList ? splitLastItem(items) : [text];
};

const parseItem = (item: string): IngredientContent =>
  parseIngredientText(removeTrailingSymbols(item).replace(/ ?(?:[,;]|(?<!\.)\.)$/, ''));

/** Numbers that do not count the lines from 1 are quantities: "3️⃣ tomates", "2 - oignons". */
const restoreQuantities = (lines: ListLine[]): ListLine[] => {
  const numbers = lines.flatMap(({listNumber}) => listNumber ?? []);
  const isNumberedList = numbers.every((number, index) => number === 1 || number === (numbers[index - 1] ?? 0) + 1);
  return lines.map((line) =>
    isNumberedList || line.listNumber === null || hasQuantity(line.text)
      ? line
      : {...line, text: `${line.listNumber} ${line.text}`},
  );
};

const isBareAmount = (text = ''): boolean => readAmount(text)?.rest === '' && !hasQuantity(text);

/** Recipe sites put "350 g" and "de riz" on two lines. With no preposition, the list's first or last line gives the order. */
const joinAmountLines = (lines: ListLine[]): ListLine[] => {
  const isAmountFirst = isBareAmount(lines[0]?.text) || lines.some(({text}) => NAME_PREPOSITION.test(text));
  const isAmountLast = !isAmountFirst && isBareAmount(lines.at(-1)?.text);
  const joinedLines: ListLine[] = [];
  for (const line of lines) {
    const previous = line.subheading === null ? joinedLines.at(-1) : undefined;
    const previousText = previous?.text ?? '';
    const isAfterAmount = NAME_PREPOSITION.test(line.text)
      ? readAmount(previousText)?.rest === ''
      : isAmountFirst && isBareAmount(previousText) && !/^\d/.test(line.text);
    if (previous && (isAfterAmount || (isAmountLast && isBareAmount(line.text) && !/\d/.test(previousText)))) {
      joinedLines.splice(-1, 1, {...previous, text: `${previousText} ${isAfterAmount ? '' : ': '}${line.text}`});
    } else {
      joinedLines.push(line);
    }
  }
  return joinedLines;
};

/** Turns "Pour la sauce : 2 tomates, sel" into a sub-heading and an inline list. */
const splitPartLabel = (line: ListLine): ListLine => {
  const labelLength = line.subheading === null ? PART_LABEL.exec(foldText(line.text))?.[0].length : undefined;
  return labelLength === undefined || labelLength === line.text.length
    ? line
    : {
        ...line,
        subheading: line.text.slice(0, labelLength).replace(/ ?: ?$/, ''),
        text: line.text.slice(labelLength),
        isInline: true,
      };
};

/** A recipe has one flat list, so each sub-heading becomes a description line that names its ingredients. */
export const buildIngredients = (lines: ListLine[]): {ingredients: IngredientContent[]; descriptionLines: string[]} => {
  const groups: {subheading: string | null; ingredients: IngredientContent[]}[] = [];
  for (const line of joinAmountLines(restoreQuantities(lines)).map(splitPartLabel)) {
    if (line.subheading !== null || groups.length === 0) {
      groups.push({subheading: line.subheading, ingredients: []});
    }
    splitIngredients(line.text, line)
      .map(parseItem)
      .filter(({name}) => name !== '')
      .forEach((ingredient) => groups.at(-1)?.ingredients.push(ingredient));
  }
  return {
    ingredients: groups.flatMap(({ingredients}) => ingredients),
    descriptionLines: groups.flatMap(({subheading, ingredients}) =>
      subheading === null ? [] : `${subheading} : ${ingredients.map(({name}) => name.split(/,| \(/)[0]).join(', ')}`,
    ),
  };
};
