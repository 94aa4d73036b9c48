import type {RecipeDraft} from '../recipe/recipe';
import {foldText} from './cleanText';
import {readDuration} from './readDuration';
import {NUMBER_START, readRange, rewriteSlashRange} from './readNumber';

export type Figures = Partial<Record<keyof Pick<RecipeDraft, 'servings' | 'prepMin' | 'cookMin'>, number>>;

interface FigureForm {
  field: keyof Figures;
  label: RegExp;
  /** Reads the folded text after the label. */
  readValue: (foldedText: string) => {value: number; rest: string} | null;
}

// A longer line is prose, even if it mentions a time.
const MAX_FIGURE_LINE_LENGTH = 400;
// A quick test that spares most lines the search.
const FIGURE_KEYWORD = /prep|cuisson|cook|pers|portion|part|conv|couverts|people|serv|feeds|yield|makes|pour/;
const SERVINGS_WORD =
  /^ ?(?:personnes?|pers\b\.?|portions?|parts?|convives|couverts|people|persons?|servings?)(?![a-z]| d[e']| of )(?:\(s\))?/;
const LABEL_END = ' ?[:=-]? ?(?:(?:environ|about|approx\\.?) |~ ?)?';

const readMinutes = (foldedText: string) => {
  const duration = readDuration(foldedText);
  return duration && {value: duration.minutes, rest: duration.rest.replace(/^\.?(?: environ)?/, '')};
};

const readServings = (foldedText: string, isWordRequired: boolean) => {
  const range = readRange(rewriteSlashRange(foldedText));
  if (!range || !Number.isInteger(range.min.value)) {
    return null;
  }
  const isServingCount = SERVINGS_WORD.test(range.rest) || (!isWordRequired && /^(?! ?[a-z])/.test(range.rest));
  return isServingCount ? {value: range.min.value, rest: range.rest.replace(SERVINGS_WORD, '')} : null;
};

const compileLabel = (pattern: string) => new RegExp(`\\b(?:${pattern})${LABEL_END}`, 'g');

const FIGURE_FORMS: FigureForm[] = [
  {field: 'prepMin', label: compileLabel('(?:temps de )?(?:preparation|prepa?\\.?)(?: time)?'), readValue: readMinutes},
  {field: 'cookMin', label: compileLabel('(?:temps de )?cuisson|cook(?:ing)?(?: time)?'), readValue: readMinutes},
  {
    field: 'servings',
    label: compileLabel(
      '(?:nombre de )?(?:personnes|portions|parts) ?:|servings?|serves|feeds|yields?|makes|pour(?= ?:? \\d\\d? ?[:)]?$)',
    ),
    readValue: (foldedText) => readServings(foldedText, false),
  },
  {
    field: 'servings',
    label: new RegExp(`(?:\\b(?:pour|for)${LABEL_END})?(?=${NUMBER_START})`, 'g'),
    readValue: (foldedText) => readServings(foldedText, true),
  },
];

const findFigure = (text: string, {label, readValue}: FigureForm) => {
  const foldedText = foldText(text);
  for (const match of foldedText.matchAll(label)) {
    const token = readValue(foldedText.slice(match.index + match[0].length));
    if (token) {
      return {value: token.value, remainder: text.slice(0, match.index) + text.slice(text.length - token.rest.length)};
    }
  }
  return null;
};

/** Finds the servings and times in a line, and returns what the line says besides. */
export const extractFigures = (line: string): {figures: Figures; remainder: string} => {
  const figures: Figures = {};
  let remainder = line;
  const mayHaveFigure = line.length <= MAX_FIGURE_LINE_LENGTH && FIGURE_KEYWORD.test(foldText(line));
  for (const form of mayHaveFigure ? FIGURE_FORMS : []) {
    const figure = form.field in figures ? null : findFigure(remainder, form);
    if (figure) {
      figures[form.field] = figure.value;
      remainder = figure.remainder.replace(/ ?\( ?\)/, '').trim();
    }
  }
  return {figures, remainder};
};
