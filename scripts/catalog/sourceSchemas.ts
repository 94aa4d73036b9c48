import * as z from 'zod';
import {AISLES} from '../../src/domain/glossary/glossary';
import {COUNT_UNITS, STANDARD_UNITS} from '../../src/domain/quantity/units';
import {CATEGORIES, COURSES, DIFFICULTIES, MOOD_TAGS} from '../../src/domain/recipe/recipe';
import {
  DURATION_MINUTES_RANGE,
  MAX_INGREDIENT_COUNT,
  MAX_STEP_COUNT,
  MAX_STEP_LENGTH,
  NAME_LENGTH_RANGE,
  SERVINGS_RANGE,
  TIMER_MINUTES_RANGE,
} from '../../src/domain/recipe/recipeLimits';

// Unlike the app's schema, these are strict: in a source file, an unknown key or value is a typing mistake.

const MAX_REGION_LENGTH = 28;
const UNITS = [
  ...STANDARD_UNITS,
  ...COUNT_UNITS.filter(({language}) => language === 'fr').map((unit) => unit.singular),
];

const createIntegerSchema = ({min, max}: {min: number; max: number}) => z.int().min(min).max(max);

const textSchema = z.string().trim().normalize('NFC').min(1);

const ingredientSchema = z
  .strictObject(
    {
      name: textSchema,
      quantity: z.number().positive().optional(),
      quantityMax: z.number().positive().optional(),
      unit: textSchema.pipe(z.enum(UNITS)).optional(),
    },
    {
      // Between braces, YAML reads "quantity: 1,5" as the quantity 1 followed by the key "5".
      error: (issue) =>
        issue.code === 'unrecognized_keys' && issue.keys.some((key) => /^\d+$/.test(key))
          ? 'A quantity takes a decimal point, not a comma'
          : undefined,
    },
  )
  .refine(({quantity, unit}) => unit === undefined || quantity !== undefined, {
    path: ['unit'],
    error: 'A unit requires a quantity',
  })
  .refine(({quantity = Infinity, quantityMax}) => quantityMax === undefined || quantityMax > quantity, {
    path: ['quantityMax'],
    error: 'quantityMax requires a smaller quantity',
  });

const stepSchema = z.strictObject({
  text: textSchema.max(MAX_STEP_LENGTH),
  timerMin: createIntegerSchema(TIMER_MINUTES_RANGE).optional(),
});

export const recipeSourceSchema = z.strictObject({
  name: textSchema.min(NAME_LENGTH_RANGE.min).max(NAME_LENGTH_RANGE.max),
  description: textSchema,
  aliases: z.array(textSchema),
  country: textSchema,
  region: textSchema.max(MAX_REGION_LENGTH).optional(),
  category: z.enum(CATEGORIES),
  course: z.enum(COURSES),
  moodTags: z.array(z.enum(MOOD_TAGS)).min(2).max(4),
  difficulty: z.literal(DIFFICULTIES),
  prepMin: createIntegerSchema(DURATION_MINUTES_RANGE),
  cookMin: createIntegerSchema(DURATION_MINUTES_RANGE),
  servings: createIntegerSchema(SERVINGS_RANGE),
  servedWith: z.array(textSchema),
  ingredients: z.array(ingredientSchema).min(1).max(MAX_INGREDIENT_COUNT),
  steps: z.array(stepSchema).min(1).max(MAX_STEP_COUNT),
});

export const glossarySourceSchema = z.array(
  z
    .strictObject({
      singular: textSchema,
      plural: textSchema,
      aisle: z.enum(AISLES),
      explanation: textSchema.optional(),
      substitute: textSchema.optional(),
    })
    .refine(({explanation, substitute}) => (explanation === undefined) === (substitute === undefined), {
      path: ['substitute'],
      error: 'Expected both explanation and substitute, or neither',
    }),
);

export const settingsSourceSchema = z.strictObject({version: z.int().positive(), featured: z.array(textSchema)});

export type SourceRecipe = {id: string} & z.output<typeof recipeSourceSchema>;

export interface CatalogSource extends z.output<typeof settingsSourceSchema> {
  recipes: SourceRecipe[];
  glossary: z.output<typeof glossarySourceSchema>;
  /** By path, such as `images/amiwo.webp`. */
  images: Map<string, Buffer>;
}
