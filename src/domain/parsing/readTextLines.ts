import {cleanLine, foldText, splitLines} from './cleanText';
import {extractFigures, type Figures} from './extractFigures';
import {readLineMarkers, removeTrailingSymbols, type MarkedLine} from './lineMarkers';
import {hasWords, HEADING_PATTERNS, INLINE_BREAK, startsWithInstruction, type Section} from './recipeVocabulary';

export interface TextLine extends MarkedLine {
  isAfterBlankLine: boolean;
  /** The section that this line opens. `text` is then what the heading says besides, often nothing. */
  heading: Section | null;
  /** The line followed its heading's colon. */
  isInline: boolean;
  /** Servings given in a heading. */
  figures: Figures;
}

const DATE = '\\d{1,4}[/.-]\\d{1,2}(?:[/.-]\\d{2,4})?';
const TIME = '\\d{1,2}[:h]\\d{2}(?::\\d{2})?(?:\\s?[ap]m)?';
const TIMESTAMP = `(?:${DATE},?\\s(?:à\\s)?${TIME}|${TIME},?\\s${DATE})`;
// "[10/01/2027 12:30] Maman : " when copied, "10/01/2027, 12:30 - Maman: " when exported.
const MESSAGE_PREFIX = new RegExp(`^\\u200e?(?:\\[${TIMESTAMP}\\]|${TIMESTAMP}\\s-)\\s[^:]{1,60}:\\s?`, 'i');
const QUOTE_PREFIX = /^(?:> ?)+/;
const NUMBERED_HEADING = /^(?:les |la )?(?:ingredients|preparation|etapes|instructions|method|steps) ?:?$/;

/** Splits pasted text into raw lines, without the prefixes that a messaging app or a mail reply adds. */
export const splitMessageLines = (text: string): string[] => {
  const lines = splitLines(text).map((line) => line.replace(MESSAGE_PREFIX, ''));
  const isQuoted = lines.every((line) => line.trim() === '' || QUOTE_PREFIX.test(line));
  return isQuoted ? lines.map((line) => line.replace(QUOTE_PREFIX, '')) : lines;
};

const splitAtInlineBreaks = (line: string): string[] => {
  const breakIndexes = Array.from(foldText(line).matchAll(INLINE_BREAK), ({index}) => index + 2)
    // The dot of a leading "1." does not end a sentence.
    .filter((index) => index > 5);
  return [0, ...breakIndexes].map((start, index) => line.slice(start, breakIndexes[index]).trim());
};

const buildLine = (text: string, isAfterBlankLine: boolean): TextLine => ({
  ...readLineMarkers(text),
  isAfterBlankLine,
  heading: null,
  isInline: false,
  figures: {},
});

const isFigureOnly = (text: string): boolean => hasWords(text) && !hasWords(extractFigures(text).remainder);

/** The section that `text` opens, with the part of the dish that it names and the content after its colon. */
export const matchHeading = (text: string): {section: Section; hasQualifier: boolean; content: string} | null => {
  const foldedText = foldText(text);
  for (const [section, pattern] of HEADING_PATTERNS) {
    const match = pattern.exec(foldedText);
    if (match) {
      return {section, hasQualifier: match[1] !== undefined, content: text.slice(match[0].length)};
    }
  }
  return null;
};

/** "Recette : Amiwo" and "Recette du mafé" are titles, and "Cuisson : 20 min" is a figure. */
const isFalseHeading = (text: string): boolean =>
  isFigureOnly(text) ||
  /^(?:la )?recette(?! ?:?$)|^(?:preparation|cuisson) ?: ?(?:environ )?\d{1,3} ?(?:h|min|mn|a |-\d)/.test(
    foldText(text),
  );

const splitHeading = (line: TextLine): TextLine[] => {
  const colonIndex = line.text.includes(':') ? line.text.indexOf(':') : line.text.length;
  const {figures, remainder} = extractFigures(line.text.slice(0, colonIndex));
  const label = removeTrailingSymbols(remainder).replace(/ [-–]$/, '');
  const heading = matchHeading(label + line.text.slice(colonIndex));
  // "2. Préparation" is a heading, whereas "2. Cuisson" is a step.
  if (
    !heading ||
    isFalseHeading(line.text) ||
    (line.marker === 'number' && !NUMBERED_HEADING.test(foldText(line.text)))
  ) {
    return [line];
  }
  if (heading.section === 'notes') {
    // A note on one line ("Astuce : …") does not end the section that it interrupts.
    return hasWords(heading.content) ? [line] : [{...line, heading: 'notes'}];
  }
  const headingLine = {...line, heading: heading.section, figures, text: heading.hasQualifier ? `${label} :` : ''};
  return hasWords(heading.content)
    ? [headingLine, {...buildLine(heading.content, false), isInline: true}]
    : [headingLine];
};

/** Recipe sites put a label and its value, or a step number and its text, on separate lines. */
const mergeLines = (previous: TextLine, line: TextLine): TextLine | null => {
  if (previous.marker === 'number' && previous.text === '' && line.marker !== 'number') {
    return {...previous, text: line.text};
  }
  if (
    /^\d\d?$/.test(previous.text) &&
    line.marker === null &&
    (startsWithInstruction(line.text) || line.text.endsWith('.'))
  ) {
    return {...previous, text: line.text, marker: 'number', listNumber: Number(previous.text)};
  }
  const text = `${previous.text} ${line.text}`;
  const isLabelAndValue = /^\d/.test(line.text) && line.marker === null && /^\D{1,30}$/.test(previous.text);
  return isLabelAndValue && !isFigureOnly(line.text) && isFigureOnly(text) ? {...previous, text} : null;
};

/** Turns raw lines into content lines and headings. Blank lines and rules only set `isAfterBlankLine`. */
export const readTextLines = (rawLines: string[]): TextLine[] => {
  const lines: TextLine[] = [];
  let isAfterBlankLine = true;
  for (const text of rawLines.map(cleanLine).flatMap(splitAtInlineBreaks)) {
    const line = buildLine(text, isAfterBlankLine);
    isAfterBlankLine = !hasWords(line.text) && line.marker !== 'number';
    if (!isAfterBlankLine) {
      const previous = lines.at(-1);
      const mergedLine = previous && mergeLines(previous, line);
      lines.splice(mergedLine ? -1 : lines.length, 1, mergedLine ?? line);
    }
  }
  return lines.filter(({text}) => text !== '').flatMap(splitHeading);
};
