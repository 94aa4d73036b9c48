import type {IngredientContent} from '../recipe/recipe';
import {buildAlternation, cleanLine, foldText} from './cleanText';
import {readLineMarkers} from './lineMarkers';
import {readUnit} from './parseUnit';
import {readAmount, type AmountToken} from './readAmount';
import {NUMBER_START, readRange} from './readNumber';
import {isPreparationNote} from './recipeVocabulary';
import {PRICE_UNIT, UNIT_MODIFIER} from './unitVocabulary';

// A longer line is prose. The limit also bounds the search for a quantity after the name.
const MAX_PARSED_LINE_LENGTH = 400;
// A digit, a space and a letter.
const MIN_PARSED_LINE_LENGTH = 3;

/** Lines that start with a number which is not a quantity. */
const FALSE_QUANTITY = new RegExp(
  `^${buildAlternation(
    '(?:un|une|a)_(?:tout_)?(?:petit_)?(?:peu|soupcon|little|few|bit|lot|couple|touch|hint|mix(?:ture)?|melange)\\b',
    '(?:une?|an?)_(?:\\w+_)?(?:quantite|amount|quantity)\\b une_fois\\b a_(?:volonte|gout|discretion|votre|defaut|servir|la)\\b',
    '(?:quatre|cinq|4|5|five|seven|7)[_-](?:epices|spice|baies|parfums|up)\\b half[_-](?:and|&|n)[_-]half 00_',
    'demi-(?:sel|ecreme) (?:la_)?moitie_d(?:u|es|e_l)\\b [\\d_/½¼¾]+inch_thick',
  )}`,
);
// "3oignons" lacks a space, whereas "7up" and "1-inch piece" start with one word.
const WORD_ENDING = /^(?!x )(?:[a-z]{1,3}\b|-[a-z]+ )/;
/** After a quantity, signs that it was a part of something else. */
const UNFINISHED_QUANTITY = new RegExp(
  [
    // A ratio, a percentage, a temperature, a price or a size in inches.
    /^(?:[\d/"”]|[.,:]\d| ?[%°€])/,
    /^(?: (?:minutes?|min|heures?|hours?)\b| ?h ?\d)/,
    /^ (?:or|ou) (?:more|two|plus|deux)\b/,
    // A second number ("1 lb 2 oz", "1 cup plus 2 tbsp"), unless it belongs to the name ("5 spice", "00 flour").
    /^(?: ?\+ ?| (?:(?:plus|et|and|a|to|-) )?)(?!00 )[\d½¼¾](?![\d.,]*(?:%|-[a-z]|[ -]?(?:inch|cm|epices|parfums|baies|spice)))/,
  ]
    .map(({source}) => source)
    .join('|'),
);
// Matches the original text, since folding would turn "dés de jambon" into an article.
const NAME_PREFIX = /^(?: ?[-–—:=x×*] |[ -])?(?:de la |de l['’ʼ]|de |du |des |d['’‘ʼ´`] ?|d |of )?/i;
/** A word before the quantity that belongs after the name: "(optional) 2 eggs", "scant ½ cup". */
const LEADING_NOTE = new RegExp(
  `^[([]?(?:facultatif|optionnel|(?:en )?option|optional) ?[:)\\]] ?|^(?:${UNIT_MODIFIER}|exactly|exactement) (?=[\\d½¼¾])`,
);
// French cooks also write "2/3 tomates" for two or three.
const AMBIGUOUS_FRACTION = /^(?:[2-9]|\d\d)\/\d\d? (?!cups|t\w*spoons|pounds|lbs)[a-z]{3,}[sx]\b/;

const AMOUNT_START = new RegExp(`${NUMBER_START}|\\bx(?= ?\\d)|\\b(?:environ|about) `);
const AMOUNT_AFTER_LABEL = /^\D.{0,40}?(?:\D -|:) (?=[\d½¼¾])/;
const NAME_SEPARATOR = /(?: ?(?:[:=,(×]|\.{2,}|…|->|→)| -| x) ?$/;
/** A number after one of these words describes the ingredient: "coupé en 4", "farine type 55", "jus de 2 citrons". */
const DESCRIBING_WORD = new RegExp(
  `(?:\\b${buildAlternation("de d' en a pour par avec ou et sur of in into to for with or and from at by type t no size taille calibre omega")}|[°#+/-]) ?$`,
);
const NOTE_START = new RegExp(`^(?:$|[.;]$|\\)|,| \\(| ${UNIT_MODIFIER}\\b)`);
const MAX_BARE_TRAILING_COUNT = 20;

const startsWithNote = (text: string): boolean =>
  NOTE_START.test(foldText(text)) || (isPreparationNote(text.trim()) && !/^ (?:de|a|to|ou|or) /.test(foldText(text)));

const appendNotes = (name: string, notes: string[]): string =>
  notes.length === 0 ? name : `${name} (${notes.join(', ')})`;

/** "2 cloves" and "2 cubes, crushed" name the ingredient with a word that is elsewhere a unit. */
const parseUnitAsName = (line: string, {amount}: AmountToken): IngredientContent | null => {
  const rest = readRange(foldText(line))?.rest ?? '';
  const isCountUnit = readUnit(rest.trimStart())?.isExact === false;
  return isCountUnit ? {...amount, unit: null, name: line.slice(line.length - rest.length).trim()} : null;
};

const parseLeadingAmount = (line: string): IngredientContent | null => {
  const foldedLine = foldText(line);
  const token = FALSE_QUANTITY.test(foldedLine) || AMBIGUOUS_FRACTION.test(foldedLine) ? null : readAmount(line);
  if (!token) {
    return null;
  }
  const foldedRest = foldText(token.rest);
  const isInsideWord = token.amount.unit === null && WORD_ENDING.test(foldedRest) && /^\d/.test(line);
  if (isInsideWord || UNFINISHED_QUANTITY.test(foldedRest)) {
    return null;
  }
  const name = token.rest.slice(NAME_PREFIX.exec(token.rest)?.[0].length).trim();
  if (/^(?:$|[,.;]|\([^)]*\)$)/.test(name)) {
    return parseUnitAsName(line, token);
  }
  return {...token.amount, name: appendNotes(name, token.notes)};
};

/** Parses "Farine : 500 g", "Œufs x3" or "Riz (2 verres)", given the index of the number. */
const parseTrailingAmountAt = (line: string, index: number): IngredientContent | null => {
  const head = line.slice(0, index);
  const amountText = line.slice(index).replace(/^x ?/i, '');
  const token = FALSE_QUANTITY.test(foldText(amountText)) ? null : readAmount(amountText);
  const separator = NAME_SEPARATOR.exec(foldText(head))?.[0] ?? '';
  const label = head.slice(0, head.length - separator.length).trim();
  // "Tomates de 500 F" is an amount, whereas "poulet de 2 kg" is a size.
  const name = token?.amount.unit === PRICE_UNIT ? label.replace(/ (?:de|pour)$/i, '') : label;
  if (!token || name === '' || name.includes('(') || DESCRIBING_WORD.test(foldText(name))) {
    return null;
  }
  const {quantity, unit} = token.amount;
  const isBare = separator === '' && amountText.length === line.length - index;
  if (isBare && (!head.endsWith(' ') || (unit === null && (quantity ?? 0) > MAX_BARE_TRAILING_COUNT))) {
    return null;
  }
  const isMeasureBeforeNote =
    unit !== null && separator.includes(':') && /^ (?!d[e']|of )[a-z]/.test(foldText(token.rest));
  if (!isMeasureBeforeNote && !startsWithNote(token.rest)) {
    return null;
  }
  const note = (separator.includes('(') ? token.rest.replace(')', '') : token.rest).replace(/^[,.; ]+/, '');
  const noteSeparator = note.startsWith('(') ? ' ' : ', ';
  return {...token.amount, name: appendNotes(note === '' ? name : `${name}${noteSeparator}${note}`, token.notes)};
};

const parseTrailingAmount = (line: string): IngredientContent | null => {
  const foldedLine = foldText(line);
  // The quantity is the first number, unless a colon or a dash marks a later one: "Farine type 45 : 200 g".
  const indexes = [foldedLine.search(AMOUNT_START), AMOUNT_AFTER_LABEL.exec(foldedLine)?.[0].length ?? 0];
  return indexes.flatMap((index) => (index > 0 && parseTrailingAmountAt(line, index)) || [])[0] ?? null;
};

const parseAmountAfterNote = (line: string): IngredientContent | null => {
  const label = line.slice(0, LEADING_NOTE.exec(foldText(line))?.[0].length ?? 0);
  const ingredient = label === '' ? null : parseLeadingAmount(line.slice(label.length));
  return ingredient && {...ingredient, name: appendNotes(ingredient.name, [label.replace(/[:()[\]]/g, '').trim()])};
};

/** Parses a clean line that has no list marker. */
export const parseIngredientText = (text: string): IngredientContent => {
  const ingredient =
    text.length > MAX_PARSED_LINE_LENGTH || text.length < MIN_PARSED_LINE_LENGTH
      ? null
      : (parseLeadingAmount(text) ?? parseAmountAfterNote(text) ?? parseTrailingAmount(text));
  return ingredient ?? {quantity: null, quantityMax: null, unit: null, name: text};
};

export const hasQuantity = (text: string): boolean => parseIngredientText(text).quantity !== null;

/** Parses a French or English ingredient line. When the quantity is uncertain, the whole line is the name. */
export const parseIngredientLine = (line: string): IngredientContent =>
  parseIngredientText(readLineMarkers(cleanLine(line)).text);
