import type {RecipeDraft} from '../recipe/recipe';
import {NAME_LENGTH_RANGE} from '../recipe/recipeLimits';
import {buildDraft} from './buildDraft';
import {cleanLine, foldText} from './cleanText';
import {extractFigures} from './extractFigures';
import {removeTrailingSymbols} from './lineMarkers';
import {hasQuantity} from './parseIngredientLine';
import {parseSharedText} from './parseSharedText';
import {readTextLines, splitMessageLines, type TextLine} from './readTextLines';
import {hasWords, isNoise, isGreeting, isUnambiguousInstruction} from './recipeVocabulary';
import {insertSentenceSpaces, splitProse} from './splitProse';

const TITLE_LABEL = /^(?:recette(?: du jour)?|recipe|titre|title|nom|name|objet|subject) ?: ?(?:recette (?!d))?/;
const NON_TITLE = /^(?:pour (?:la |le |les |l')|for the |https?:|recette$|recipe$)|: ?\S| > |\?$/;
// A conversation copied without its timestamps.
const SPEAKER_PREFIX = /^(?:moi|me|maman|mama|mum(?:my)?|mom|papa|mémé|(?:tata|tantie|aunty|auntie)(?: \S+)?) ?: /i;
const DASHED_HEADING = /^(ingr[ée]dients?|method|pr[ée]paration) [-–] /i;
const ORIGIN_LINE = /^(?:(?:source|lien|link) ?: ?)?(https:\/\/\S+)$/i;

const getTitleText = ({text}: TextLine): string => {
  const {remainder} = extractFigures(text.slice(TITLE_LABEL.exec(foldText(text))?.[0].length));
  return removeTrailingSymbols(remainder).replace(/[ :,.–—-]{1,4}$/, '');
};

const isTitleCandidate = (line: TextLine): boolean => {
  const title = getTitleText(line);
  return (
    hasWords(title) &&
    title.length <= NAME_LENGTH_RANGE.max &&
    !isGreeting(title) &&
    !isNoise(title) &&
    !NON_TITLE.test(foldText(title))
  );
};

const startsBody = (line: TextLine): boolean =>
  line.heading !== null ||
  line.marker === 'number' ||
  (line.marker === 'bullet' && !line.isEmphasized && extractFigures(line.text).remainder === line.text) ||
  (!line.isEmphasized &&
    !isNoise(line.text) &&
    (isUnambiguousInstruction(line.text) || hasQuantity(getTitleText(line))));

/** The title comes before the ingredients and steps. A bold or labelled line is preferred to an earlier plain one. */
const findTitleLine = (lines: TextLine[]): TextLine | undefined => {
  const bodyIndex = lines.findIndex(startsBody);
  const candidates = lines.slice(0, bodyIndex < 0 ? lines.length : bodyIndex).filter(isTitleCandidate);
  const markedTitle = candidates.find(
    ({text, isEmphasized}) => (isEmphasized && !text.endsWith(':')) || TITLE_LABEL.test(foldText(text)),
  );
  return markedTitle ?? candidates[0];
};

const readMessage = (rawLines: string[]): TextLine[] => {
  const texts = rawLines.map((line) =>
    insertSentenceSpaces(cleanLine(line)).replace(SPEAKER_PREFIX, '').replace(DASHED_HEADING, '$1: '),
  );
  const lines = readTextLines(texts);
  const proseTexts = lines.some(({heading}) => heading === 'ingredients') ? texts : splitProse(texts);
  return proseTexts.every((text, index) => text === texts[index]) ? lines : readTextLines(proseTexts);
};

const parseFreeText = (rawLines: string[]): RecipeDraft => {
  const lines = readMessage(rawLines);
  const titleLine = findTitleLine(lines);
  const originLine = lines.find(({text}) => ORIGIN_LINE.test(text));
  const bodyLines = lines
    .filter((line) => line !== originLine)
    .map((line) => (line === titleLine ? {...line, text: '', figures: extractFigures(line.text).figures} : line));
  return {
    name: titleLine ? getTitleText(titleLine) : '',
    ...buildDraft(bodyLines),
    originUrl: ORIGIN_LINE.exec(originLine?.text ?? '')?.[1] ?? null,
  };
};

/** Reads a French or English recipe pasted from a message. The name is empty when the text gives none. */
export const parseRecipeText = (text: string): RecipeDraft => {
  const rawLines = splitMessageLines(text);
  return parseSharedText(rawLines) ?? parseFreeText(rawLines);
};
