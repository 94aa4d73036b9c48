import {foldText} from './cleanText';
import {extractFigures, type Figures} from './extractFigures';
import {removeTrailingSymbols} from './lineMarkers';
import {hasQuantity, parseIngredientText} from './parseIngredientLine';
import {matchHeading, type TextLine} from './readTextLines';
import {
  containsInstruction,
  countWords,
  hasWords,
  isNoise,
  isClosing,
  isGreeting,
  startsWithInstruction,
  type Section,
} from './recipeVocabulary';

export interface ListLine extends TextLine {
  /** The sub-heading just above this line: "Pour la sauce". */
  subheading: string | null;
}

export interface ClassifiedLines {
  figures: Figures;
  descriptionLines: string[];
  ingredientLines: ListLine[];
  stepLines: ListLine[];
}

/** Which explicit headings come later in the text. */
interface Lookahead {
  hasIngredientsHeading: boolean;
  hasStepsHeading: boolean;
}

const MAX_SUBHEADING_WORD_COUNT = 7;
const MAX_BARE_INGREDIENT_WORD_COUNT = 5;
const MIN_SENTENCE_WORD_COUNT = 12;
const METADATA =
  /^(?:temps|duree|repos|total|difficulte|difficulty|cout|niveau|rest(?:ing)? time|calories|cuisine|course|origine?)\b[^:]{0,20}:/;
const PART_OF_DISH = /^(?:(?:ingredients )?pour (?:la |le |les |l')|for the )[^,.:]{2,30}$/;
const PART_NAME =
  /^(?:(?:dry|wet) ingredients|(?:l[ae] |the )?(?:sauce|marinade|garniture|farce|glacage|pate|dressing|filling|toppings?|coating|glaze|dough|batter|crust))$/;

const endsWithPunctuation = (text: string): boolean => /[.!?]$/.test(removeTrailingSymbols(text));

/** A copied web page loses its bold type, which leaves only the wording or the capitals to mark a sub-heading. */
const isPlainSubheading = ({text, marker}: TextLine, nextLine?: TextLine): boolean =>
  marker === null &&
  nextLine?.heading === null &&
  (PART_NAME.test(foldText(text))
    ? hasQuantity(nextLine.text)
    : /^[\p{Lu} ]{6,}$/u.test(text) && /\p{Ll}{3}/u.test(nextLine.text));

const isSubheading = ({text, marker, isEmphasized}: TextLine): boolean =>
  marker !== 'number' &&
  countWords(text) <= MAX_SUBHEADING_WORD_COUNT &&
  (text.endsWith(':') || (isEmphasized && marker !== 'bullet') || PART_OF_DISH.test(foldText(text))) &&
  !hasQuantity(text) &&
  !startsWithInstruction(text);

const isQuestion = ({text, marker}: TextLine): boolean =>
  marker !== 'bullet' && removeTrailingSymbols(text).endsWith('?') && !startsWithInstruction(text);

const isDescriptionLine = (line: TextLine): boolean =>
  line.marker !== 'number' &&
  (isClosing(line.text) ||
    isNoise(line.text) ||
    isQuestion(line) ||
    METADATA.test(foldText(line.text)) ||
    matchHeading(line.text)?.section === 'notes');

const isSentence = ({text}: TextLine): boolean =>
  countWords(text) >= MIN_SENTENCE_WORD_COUNT &&
  (!hasQuantity(text) || /^(?:une?|an?) /i.test(text)) &&
  !/,.*,.*,/.test(text.slice(0, 60));

const isShortStep = ({text, isAfterBlankLine}: TextLine): boolean =>
  endsWithPunctuation(text) &&
  !hasQuantity(text) &&
  (containsInstruction(text) || (isAfterBlankLine && countWords(text) > MAX_BARE_INGREDIENT_WORD_COUNT));

const isProbableIngredient = (line: TextLine): boolean =>
  !isGreeting(line.text) &&
  !isSentence(line) &&
  (/^(?:une?|an?) /i.test(line.text) && line.marker === null
    ? parseIngredientText(line.text).unit !== null
    : hasQuantity(line.text) ||
      (countWords(line.text) <= MAX_BARE_INGREDIENT_WORD_COUNT && !endsWithPunctuation(line.text)));

/** Where a heading is missing, the line's own wording moves the text on to the next section. */
const inferSection = (line: TextLine, section: Section, lookahead: Lookahead): Section => {
  if (section === 'steps' || section === 'notes' || (section === 'introduction' && lookahead.hasIngredientsHeading)) {
    return section;
  }
  const isInstruction = startsWithInstruction(line.text);
  if (!lookahead.hasStepsHeading && !line.isInline) {
    const isListedStep = line.marker === 'number' && !isProbableIngredient(line);
    const isProseStep =
      section === 'ingredients' && line.marker !== 'bullet' && (isSentence(line) || isShortStep(line));
    if (isInstruction || isListedStep || isProseStep) {
      return 'steps';
    }
  }
  return section === 'introduction' && !isInstruction && isProbableIngredient(line) ? 'ingredients' : section;
};

/** The figures of a line that states servings or times, rather than an ingredient or a step that mentions them. */
const readFigureLine = ({text, marker}: TextLine, section: Section): {figures: Figures; hasMore: boolean} | null => {
  const {figures, remainder} = extractFigures(text);
  const hasMore = hasWords(remainder.replace(/^(?:recette|recipe)\b/i, ''));
  if (Object.keys(figures).length === 0) {
    return null;
  }
  const isStep = /^cook (?!time)/i.test(text) || (section === 'steps' && marker === 'number');
  const isRemark = section === 'ingredients' && marker === null && !hasQuantity(text) && !startsWithInstruction(text);
  return section === 'introduction' || (!isStep && (!hasMore || isRemark)) ? {figures, hasMore} : null;
};

/** Sends each line to the figures, the description, the ingredients or the steps. */
export const classifyLines = (lines: TextLine[]): ClassifiedLines => {
  const result: ClassifiedLines = {figures: {}, descriptionLines: [], ingredientLines: [], stepLines: []};
  const headings = lines.map(({heading}) => heading);
  const lastIngredientsIndex = headings.lastIndexOf('ingredients');
  const lastStepsIndex = headings.lastIndexOf('steps');
  let section: Section = 'introduction';
  let subheading: string | null = null;

  const replaceSubheading = (text: string | null) => {
    if (subheading !== null) {
      result.descriptionLines.push(subheading);
    }
    subheading = text?.replace(/ ?:$/, '') ?? null;
  };

  lines.forEach((line, index) => {
    section = line.heading ?? section;
    // Utensils are listed between the ingredients and the steps, whose heading may be missing.
    if (section === 'notes' && line.listNumber === 1 && index > lastStepsIndex && result.stepLines.length === 0) {
      section = startsWithInstruction(line.text) ? 'steps' : section;
    }
    const figureLine = readFigureLine(line, section);
    const isRepeated = Object.keys(figureLine?.figures ?? {}).some((field) => field in result.figures);
    result.figures = {...line.figures, ...figureLine?.figures, ...result.figures};
    if (line.text === '' || (figureLine && !figureLine.hasMore && !isRepeated)) {
      return;
    }
    if (section === 'notes' || figureLine || isDescriptionLine(line)) {
      result.descriptionLines.push(line.text);
      return;
    }
    if (line.heading !== null || isSubheading(line) || isPlainSubheading(line, lines[index + 1])) {
      replaceSubheading(line.text);
      return;
    }
    section = inferSection(line, section, {
      hasIngredientsHeading: index < lastIngredientsIndex,
      hasStepsHeading: index < lastStepsIndex,
    });
    const isProse = line.marker === null && !line.isInline && isSentence(line) && endsWithPunctuation(line.text);
    if (section === 'introduction' || (section === 'ingredients' && isProse)) {
      replaceSubheading(null);
      result.descriptionLines.push(line.text);
      return;
    }
    (section === 'steps' ? result.stepLines : result.ingredientLines).push({...line, subheading});
    subheading = null;
  });
  replaceSubheading(null);
  return result;
};
