import {cleanLine, splitLines} from '../parsing/cleanText';
import {parseIngredientText} from '../parsing/parseIngredientLine';
import {parseQuantity, type QuantityError} from '../parsing/parseQuantity';
import {parseUnit} from '../parsing/parseUnit';
import {readAmount} from '../parsing/readAmount';
import type {Amount} from '../quantity/amount';
import type {Course, IngredientContent, RecipeInput, Step} from '../recipe/recipe';
import {
  DURATION_MINUTES_RANGE,
  MAX_INGREDIENT_COUNT,
  MAX_STEP_COUNT,
  MAX_STEP_LENGTH,
  NAME_LENGTH_RANGE,
  SERVINGS_RANGE,
  TIMER_MINUTES_RANGE,
} from '../recipe/recipeLimits';
import {countCodePoints} from '../text/countCodePoints';
import {removeBlankRows} from './compareContent';
import type {EditorDraft, FieldKey, IngredientRow, RecipeForm, RowListName, StepRow} from './recipeForm';

interface Range {
  min: number;
  max: number;
}

export interface FormError {
  fieldKey: FieldKey;
  reason:
    | QuantityError
    | 'nameLength'
    | 'prepMinRange'
    | 'cookMinRange'
    | 'servingsRange'
    | 'timerRange'
    | 'noIngredient'
    | 'noStep'
    | 'tooManyIngredients'
    | 'tooManySteps'
    | 'noIngredientName'
    | 'noStepText'
    | 'stepTooLong';
  /** The limits that were exceeded, and the length or count that exceeds them. */
  values?: Partial<Range> & {actual?: number};
}

type FormResult = {status: 'valid'; recipe: RecipeInput} | {status: 'invalid'; errors: FormError[]};

// Each reader appends to `errors`. What it returns after an error is never stored.

const readInteger = (text: string, range: Range, error: FormError, errors: FormError[]): number => {
  const digits = cleanLine(text);
  const value = Number(digits);
  if (!/^\d*$/.test(digits) || value < range.min || value > range.max) {
    errors.push({...error, values: range});
  }
  return value;
};

const cleanParagraphs = (text: string): string => splitLines(text).join('\n').trim();

const readName = (text: string, errors: FormError[]): string => {
  const name = cleanLine(text);
  const length = countCodePoints(name);
  if (length < NAME_LENGTH_RANGE.min || length > NAME_LENGTH_RANGE.max) {
    errors.push({fieldKey: 'name', reason: 'nameLength', values: NAME_LENGTH_RANGE});
  }
  return name;
};

const readRowAmount = (row: IngredientRow, errors: FormError[]): Amount => {
  const unit = parseUnit(row.unit);
  const result = parseQuantity(row.quantity, row.unit);
  if (result.status === 'parsed') {
    return {quantity: result.quantity, quantityMax: result.quantityMax, unit};
  }
  if (result.status === 'invalid') {
    // "500g" in the quantity field is unambiguous, unless the unit field names another unit.
    const token = readAmount(cleanLine(row.quantity));
    if (token?.rest === '' && token.notes.length === 0 && (unit === null || unit === token.amount.unit)) {
      return token.amount;
    }
    errors.push({fieldKey: `${row.id}.quantity`, reason: result.error});
  }
  return {quantity: null, quantityMax: null, unit};
};

const readIngredient = (row: IngredientRow, errors: FormError[]): IngredientContent => {
  const amount = readRowAmount(row, errors);
  const name = cleanLine(row.name);
  if (name === '') {
    errors.push({fieldKey: `${row.id}.name`, reason: 'noIngredientName'});
  }
  // A whole line typed in the name field would otherwise never be scaled.
  return amount.quantity === null && amount.unit === null ? parseIngredientText(name) : {...amount, name};
};

const readStep = (row: StepRow, errors: FormError[]): Step => {
  const text = cleanParagraphs(row.text);
  const length = countCodePoints(text);
  if (length === 0) {
    errors.push({fieldKey: `${row.id}.text`, reason: 'noStepText'});
  } else if (length > MAX_STEP_LENGTH) {
    errors.push({fieldKey: `${row.id}.text`, reason: 'stepTooLong', values: {max: MAX_STEP_LENGTH, actual: length}});
  }
  const timerError: FormError = {fieldKey: `${row.id}.timerMin`, reason: 'timerRange'};
  const timerMin =
    row.timerMin.trim() === '' ? null : readInteger(row.timerMin, TIMER_MINUTES_RANGE, timerError, errors);
  return {id: row.id, text, timerMin};
};

export const ROW_LIMITS = {
  ingredients: {max: MAX_INGREDIENT_COUNT, emptyReason: 'noIngredient', excessReason: 'tooManyIngredients'},
  steps: {max: MAX_STEP_COUNT, emptyReason: 'noStep', excessReason: 'tooManySteps'},
} as const;

const readRows = <Row extends IngredientRow | StepRow, Item>(
  fieldKey: RowListName,
  allRows: Row[],
  readRow: (row: Row, errors: FormError[]) => Item,
  errors: FormError[],
): Item[] => {
  const {max, emptyReason, excessReason} = ROW_LIMITS[fieldKey];
  const rows = removeBlankRows(allRows);
  if (rows.length === 0) {
    errors.push({fieldKey, reason: emptyReason});
  } else if (rows.length > max) {
    errors.push({fieldKey, reason: excessReason, values: {max, actual: rows.length}});
  }
  return rows.slice(0, max).map((row) => readRow(row, errors));
};

const getCourse = ({category, baseRecipe}: RecipeForm): Course => {
  if (baseRecipe?.category === category) {
    return baseRecipe.course;
  }
  return category === 'other' ? 'side' : 'main';
};

/** Applies the rules of Save. Blank rows are ignored, and `errors` is in the order of the fields on screen. */
export const parseRecipeForm = ({recipeId, photoPath, form, updatedAt}: EditorDraft): FormResult => {
  const errors: FormError[] = [];
  const recipe: RecipeInput = {
    name: readName(form.name, errors),
    prepMin: readInteger(form.prepMin, DURATION_MINUTES_RANGE, {fieldKey: 'prepMin', reason: 'prepMinRange'}, errors),
    cookMin: readInteger(form.cookMin, DURATION_MINUTES_RANGE, {fieldKey: 'cookMin', reason: 'cookMinRange'}, errors),
    servings: readInteger(form.servings, SERVINGS_RANGE, {fieldKey: 'servings', reason: 'servingsRange'}, errors),
    ingredients: readRows('ingredients', form.ingredients, readIngredient, errors),
    steps: readRows('steps', form.steps, readStep, errors),
    id: recipeId,
    source: form.originUrl === null ? 'user' : 'imported',
    category: form.category,
    course: getCourse(form),
    difficulty: form.difficulty,
    description: cleanParagraphs(form.description) || null,
    region: cleanLine(form.region) || null,
    moodTags: form.moodTags,
    country: form.baseRecipe?.country ?? null,
    servedWith: form.baseRecipe?.servedWith ?? [],
    aliases: [],
    originUrl: form.originUrl,
    photoPath,
    catalogVersion: null,
    archivedAt: null,
    updatedAt,
  };
  return errors.length === 0 ? {status: 'valid', recipe} : {status: 'invalid', errors};
};
