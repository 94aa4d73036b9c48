import type {RecipeDraft, StepContent} from '../recipe/recipe';
import {formatCreditLines, SHARED_TEXT_LABELS, TIMER_PREFIX, type SharedTextLabels} from '../sharing/sharedTextLayout';
import {cleanLine, foldText, trimLine} from './cleanText';
import {extractFigures} from './extractFigures';
import {parseIngredientLine, parseIngredientText} from './parseIngredientLine';
import {readDuration} from './readDuration';
import {hasWords} from './recipeVocabulary';

interface SharedLine {
  text: string;
  /** The text with its own spacing, such as the no-break spaces of French punctuation. */
  content: string;
  /** An indented line is the continuation of a step, whatever it says. */
  isIndented: boolean;
}

const TITLE = /^\*(.+)\*$/;
const STEP_START = /^\d{1,3}\.\s/;

const findLastLine = (lines: SharedLine[], isMatch: (text: string) => boolean): number =>
  lines.map(({text, isIndented}) => !isIndented && isMatch(text)).lastIndexOf(true);

const getTexts = (lines: SharedLine[]): string[] => lines.map(({text}) => text);

const readTimerLine = (text: string): number | null => {
  const duration = text.startsWith(TIMER_PREFIX) ? readDuration(foldText(text.slice(TIMER_PREFIX.length))) : null;
  return duration?.rest === '' ? duration.minutes : null;
};

/** Timers come from the timer lines only, so a duration in a step's text stays without one. */
const parseSteps = (lines: SharedLine[]): StepContent[] => {
  const steps: {textLines: string[]; timerMin: number | null}[] = [];
  for (const {text, content, isIndented} of lines) {
    const step = steps.at(-1);
    const timerMin = isIndented ? null : readTimerLine(text);
    if (step && timerMin !== null) {
      step.timerMin = timerMin;
    } else if (step && (isIndented || !STEP_START.test(text))) {
      step.textLines.push(content);
    } else if (text !== '') {
      steps.push({textLines: [content.replace(STEP_START, '')], timerMin: null});
    }
  }
  return steps.map(({textLines, timerMin}) => ({text: textLines.join('\n').trim(), timerMin}));
};

/** Reads the title, the description and, on the last line, the figures. */
const parseHeader = (lines: SharedLine[]) => {
  const texts = lines.map(({content}) => content);
  const titleIndex = texts.findIndex((text) => TITLE.test(text));
  const figuresIndex = texts.map((text) => text !== '').lastIndexOf(true);
  const {figures, remainder} = extractFigures(lines[figuresIndex]?.text ?? '');
  if (titleIndex < 0 || hasWords(remainder)) {
    return null;
  }
  return {
    name: (texts[titleIndex] ?? '').slice(1, -1),
    figures,
    descriptionLines: texts.filter((_text, index) => index !== titleIndex && index !== figuresIndex),
  };
};

const parseWithLabels = (lines: SharedLine[], labels: SharedTextLabels): RecipeDraft | null => {
  const signatureIndex = findLastLine(lines, (text) => text === labels.signature);
  const stepsIndex = findLastLine(lines.slice(0, Math.max(signatureIndex, 0)), (text) => text === labels.steps);
  const ingredientsIndex = findLastLine(lines.slice(0, Math.max(stepsIndex, 0)), (text) => text === labels.ingredients);
  const header = ingredientsIndex < 0 ? null : parseHeader(lines.slice(0, ingredientsIndex));
  if (!header) {
    return null;
  }
  const bodyLines = lines.slice(stepsIndex + 1, signatureIndex);
  const sourceIndex = findLastLine(bodyLines, (text) => text.startsWith(`${labels.source}https://`));
  const originUrl = bodyLines[sourceIndex]?.text.slice(labels.source.length) ?? null;
  const creditLines = formatCreditLines(originUrl, labels);
  const footerTexts = sourceIndex < 0 ? [] : getTexts(bodyLines.slice(sourceIndex));
  const addedTexts = [...footerTexts, ...getTexts(lines.slice(signatureIndex + 1))].filter(
    (text) => text !== '' && !creditLines.includes(text),
  );
  return {
    name: header.name,
    description: [header.descriptionLines.join('\n').trim(), ...addedTexts].join('\n').trim() || null,
    servings: header.figures.servings ?? null,
    prepMin: header.figures.prepMin ?? 0,
    cookMin: header.figures.cookMin ?? 0,
    ingredients: getTexts(lines.slice(ingredientsIndex + 1, stepsIndex))
      .filter((text) => text !== '')
      .map((text) => (text.startsWith('• ') ? parseIngredientText(text.slice(2)) : parseIngredientLine(text))),
    steps: parseSteps(sourceIndex < 0 ? bodyLines : bodyLines.slice(0, sourceIndex)),
    originUrl,
  };
};

/** Reads the layout that `formatRecipeText` writes, with no guessing. Returns `null` for any other text. */
export const parseSharedText = (rawLines: string[]): RecipeDraft | null => {
  const lines = rawLines.map((line) => ({
    text: cleanLine(line),
    content: trimLine(line),
    isIndented: /^\s{2}/.test(line),
  }));
  const drafts = Object.values(SHARED_TEXT_LABELS).map((labels) => parseWithLabels(lines, labels));
  return drafts.find((draft) => draft !== null) ?? null;
};
