import type {StepContent} from '../recipe/recipe';
import type {ListLine} from './classifyLines';
import {foldText} from './cleanText';
import {proposeTimer} from './readDuration';
import {startsWithInstruction} from './recipeVocabulary';
import {splitSentences} from './splitProse';

interface StepGroup {
  firstLine: ListLine;
  parts: string[];
}

// Mail programs wrap at 60 to 80 characters, and narrow PDF columns at about 35.
const MIN_WRAPPED_LINE_LENGTH = 30;
const SENTENCE_END = /[.!?…;]$/;
const UNFINISHED_END =
  /(?:,|\b(?:de|du|des|le|la|les|un|une|et|ou|a|au|en|dans|avec|puis|pendant|the|an|and|or|of|to|in|with|for|until))$/;

const startsInLowercase = (text: string): boolean => text.charAt(0) !== text.charAt(0).toUpperCase();

const isWrapped = (previous: ListLine, line: ListLine): boolean =>
  !SENTENCE_END.test(previous.text) &&
  (UNFINISHED_END.test(foldText(previous.text.slice(-10))) ||
    (previous.text.length >= MIN_WRAPPED_LINE_LENGTH &&
      (startsInLowercase(line.text) || /^\d/.test(line.text)) &&
      !startsWithInstruction(line.text)));

/** Recognizes "1 Chauffer l'eau", where no punctuation follows the number. */
const readBareNumbers = (lines: ListLine[]): ListLine[] => {
  let expectedNumber = 1;
  return lines.map((line) => {
    const prefix = `${expectedNumber} `;
    const text = line.text.slice(prefix.length);
    if (
      line.marker !== null ||
      !line.text.startsWith(prefix) ||
      (startsInLowercase(text) && !startsWithInstruction(text))
    ) {
      return line;
    }
    expectedNumber += 1;
    return {...line, text, marker: 'number'};
  });
};

/** Joins each step's lines. In a numbered list, every line up to the next number belongs to the step. */
const groupLines = (lines: ListLine[]): StepGroup[] => {
  const lastNumberedIndex = lines.map(({marker}) => marker).lastIndexOf('number');
  const lastMarkedIndex = lines.map(({marker}) => marker !== null).lastIndexOf(true);
  const groups: StepGroup[] = [];
  lines.forEach((line, index) => {
    const group = groups.at(-1);
    const previous = lines[index - 1];
    if (!group || !previous || line.subheading !== null || line.marker === 'number') {
      groups.push({firstLine: line, parts: [line.text]});
      return;
    }
    const isAdjacent = !line.isAfterBlankLine;
    const {marker} = group.firstLine;
    const isContinuation = isAdjacent && line.marker === null;
    const isInNumberedStep = marker === 'number' && (isAdjacent || index < lastNumberedIndex);
    const isInBulletedStep = marker !== null && isContinuation && index < lastMarkedIndex;
    if (isContinuation && isWrapped(previous, line)) {
      group.parts.push(' ', line.text);
    } else if (isInNumberedStep || isInBulletedStep) {
      group.parts.push('\n', line.text);
    } else {
      groups.push({firstLine: line, parts: [line.text]});
    }
  });
  return groups;
};

/** A sub-heading is put before its first step, except one that covers all the steps, which goes to the description. */
export const buildSteps = (lines: ListLine[]): {steps: StepContent[]; descriptionLines: string[]} => {
  const groups = groupLines(readBareNumbers(lines));
  const hasSeveralParts = groups.slice(1).some(({firstLine}) => firstLine.subheading !== null);
  const texts = groups.flatMap(({firstLine: {subheading, marker}, parts}) => {
    const text = (hasSeveralParts && subheading !== null ? `${subheading} : ` : '') + parts.join('');
    const sentences = marker === 'number' ? [text] : splitSentences(text);
    // A step has one timer.
    const hasSeveralTimers = sentences.filter((sentence) => proposeTimer(sentence) !== null).length > 1;
    return hasSeveralTimers || (groups.length === 1 && marker === null) ? sentences : [text];
  });
  return {
    steps: texts.map((text) => ({text, timerMin: proposeTimer(text)})),
    descriptionLines: hasSeveralParts ? [] : groups.flatMap(({firstLine}) => firstLine.subheading ?? []),
  };
};
