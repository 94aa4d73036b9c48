import * as z from 'zod/v3';
import {AISLES} from '../glossary/glossary';
import {CATEGORIES, COURSES, MOOD_TAGS, type MoodTag} from '../recipe/recipe';
import {DURATION_MINUTES_RANGE, SERVINGS_RANGE, TIMER_MINUTES_RANGE} from '../recipe/recipeLimits';
import {createIntegerSchema, difficultySchema, positiveIntegerSchema} from '../validation/schemas';
import {assertWithinLimit, validateContent} from './catalogError';
import {MAX_CATALOG_RECIPE_COUNT} from './catalogLimits';
import {CATALOG_PATH} from './manifest';

/** A later catalog may use values that this app does not know; they become `fallback`. */
const createOpenEnumSchema = <Value extends string>(values: readonly Value[], fallback: Value) =>
  z.string().transform((text) => values.find((value) => value === text) ?? fallback);

const isMoodTag = (text: string): text is MoodTag => MOOD_TAGS.some((moodTag) => moodTag === text);

const textSchema = z.string().min(1);
const optionalTextSchema = z.string().nullable().default(null);
const optionalQuantitySchema = z.number().finite().positive().nullable().default(null);
const textListSchema = z.array(z.string()).default(() => []);

const ingredientSchema = z.object({
  quantity: optionalQuantitySchema,
  quantityMax: optionalQuantitySchema,
  unit: optionalTextSchema,
  name: textSchema,
});

const stepSchema = z.object({
  text: textSchema,
  timerMin: createIntegerSchema(TIMER_MINUTES_RANGE).nullable().default(null),
});

const recipeSchema = z.object({
  id: textSchema,
  name: textSchema,
  description: optionalTextSchema,
  aliases: textListSchema,
  country: optionalTextSchema,
  region: optionalTextSchema,
  category: createOpenEnumSchema(CATEGORIES, 'other'),
  // An unknown course must not be suggested as a meal.
  course: createOpenEnumSchema(COURSES, 'side').default('main'),
  moodTags: textListSchema.transform((moodTags) => moodTags.filter(isMoodTag)),
  difficulty: difficultySchema,
  prepMin: createIntegerSchema(DURATION_MINUTES_RANGE),
  cookMin: createIntegerSchema(DURATION_MINUTES_RANGE),
  servings: createIntegerSchema(SERVINGS_RANGE),
  servedWith: textListSchema,
  ingredients: z.array(ingredientSchema).min(1),
  steps: z.array(stepSchema).min(1),
});

const glossaryEntrySchema = z.object({
  singular: textSchema,
  plural: textSchema,
  aisle: createOpenEnumSchema(AISLES, 'other'),
  explanation: optionalTextSchema,
  substitute: optionalTextSchema,
});

const catalogSchema = z.object({
  version: positiveIntegerSchema,
  recipes: z
    .array(recipeSchema)
    .min(1)
    .refine((recipes) => new Set(recipes.map(({id}) => id)).size === recipes.length, 'Recipe ids must be unique'),
  glossary: z.array(glossaryEntrySchema).default(() => []),
});

const recipeListSchema = z.object({recipes: z.array(z.unknown())});

/** catalog.json as it is published: a field without a value is left out. */
export type CatalogContent = z.input<typeof catalogSchema>;
export type CatalogRecipeContent = z.input<typeof recipeSchema>;

export type Catalog = z.output<typeof catalogSchema>;
export type CatalogRecipe = z.output<typeof recipeSchema>;

/** Validates the content of catalog.json and drops unknown fields. Throws a `CatalogError`. */
export const parseCatalog = (content: unknown): Catalog => {
  const {recipes} = validateContent(CATALOG_PATH, recipeListSchema, content);
  assertWithinLimit('The recipe count', recipes.length, MAX_CATALOG_RECIPE_COUNT);
  return validateContent(CATALOG_PATH, catalogSchema, content);
};
