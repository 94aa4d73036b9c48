import * as z from 'zod/v3';
import {recipeFormSchema} from '../editor/recipeForm';
import {MAX_NOTE_LENGTH} from '../note/note';
import {MEAL_SLOTS} from '../plan/planEntry';
import {CATEGORIES, COURSES, MOOD_TAGS, RECIPE_SOURCES} from '../recipe/recipe';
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
import {createIntegerSchema, createUniqueListSchema, difficultySchema} from '../validation/schemas';

// Counting code points allocates, so it is left for the texts that UTF-16 length does not decide.
const isWithinLength = (text: string, maxLength: number) =>
  text.length <= maxLength || (text.length <= 2 * maxLength && countCodePoints(text) <= maxLength);

/** Converted to UTC, because lists sort timestamps as text. */
export const timestampSchema = z
  .string()
  .datetime({offset: true})
  .transform((text) => new Date(text).toISOString());

const textSchema = z.string().min(1);
const optionalTextSchema = z.string().nullable();
const quantitySchema = z.number().finite().nonnegative().nullable();
const servingsSchema = createIntegerSchema(SERVINGS_RANGE);

const recipeSchema = z
  .object({
    id: textSchema,
    source: z.enum(RECIPE_SOURCES),
    name: textSchema,
    description: optionalTextSchema,
    aliases: z.array(z.string()),
    country: optionalTextSchema,
    region: optionalTextSchema,
    category: z.enum(CATEGORIES),
    course: z.enum(COURSES),
    moodTags: z.array(z.enum(MOOD_TAGS)),
    difficulty: difficultySchema,
    prepMin: createIntegerSchema(DURATION_MINUTES_RANGE),
    cookMin: createIntegerSchema(DURATION_MINUTES_RANGE),
    servings: servingsSchema,
    servedWith: z.array(z.string()),
    photoPath: optionalTextSchema,
    originUrl: optionalTextSchema,
    catalogVersion: z.number().int().safe().nullable(),
    updatedAt: timestampSchema,
    archivedAt: timestampSchema.nullable(),
    ingredients: z
      .array(
        z.object({quantity: quantitySchema, quantityMax: quantitySchema, unit: optionalTextSchema, name: textSchema}),
      )
      .min(1),
    steps: createUniqueListSchema(
      z.object({id: textSchema, text: textSchema, timerMin: createIntegerSchema(TIMER_MINUTES_RANGE).nullable()}),
      ({id}) => id,
    ).refine((steps) => steps.length > 0, 'A recipe needs a step'),
  })
  .refine(
    ({source, name, ingredients, steps, archivedAt}) =>
      source === 'catalog' ||
      (archivedAt === null &&
        isWithinLength(name, NAME_LENGTH_RANGE.max) &&
        ingredients.length <= MAX_INGREDIENT_COUNT &&
        steps.length <= MAX_STEP_COUNT &&
        steps.every(({text}) => isWithinLength(text, MAX_STEP_LENGTH))),
    'An own recipe must be unarchived and within the limits of the editor',
  );

const draftSchema = z.object({
  recipeId: textSchema,
  photoPath: optionalTextSchema,
  form: recipeFormSchema,
  updatedAt: timestampSchema,
});

const noteSchema = z.object({
  recipeId: textSchema,
  text: z.string().refine((text) => text.trim() !== '' && isWithinLength(text, MAX_NOTE_LENGTH)),
  updatedAt: timestampSchema,
});

const planEntrySchema = z.object({
  id: textSchema,
  date: z.string().date(),
  slot: z.enum(MEAL_SLOTS),
  position: z.number().int().nonnegative().safe(),
  recipeId: textSchema,
  servings: servingsSchema,
});

const shoppingItemSchema = z.object({
  id: textSchema,
  weekStart: z.string().date(),
  name: textSchema,
  isChecked: z.boolean(),
  createdAt: timestampSchema,
});

const shoppingCheckSchema = z.object({
  weekStart: z.string().date(),
  lineKey: z.string(),
  checkedAmounts: z.record(z.number().finite()),
});

export const personalRecordsSchema = z.object({
  /** Own and imported recipes, and the catalog recipes that the other records refer to. */
  recipes: createUniqueListSchema(recipeSchema, ({id}) => id),
  drafts: createUniqueListSchema(draftSchema, ({recipeId}) => recipeId),
  notes: createUniqueListSchema(noteSchema, ({recipeId}) => recipeId),
  favorites: z.array(z.object({recipeId: textSchema, createdAt: timestampSchema})),
  planEntries: createUniqueListSchema(planEntrySchema, ({id}) => id),
  shoppingItems: createUniqueListSchema(shoppingItemSchema, ({id}) => id),
  shoppingChecks: z.array(shoppingCheckSchema),
});

export type PersonalRecords = z.output<typeof personalRecordsSchema>;
