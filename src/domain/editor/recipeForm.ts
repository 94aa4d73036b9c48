import * as z from 'zod/v3';
import {CATEGORIES, COURSES, MOOD_TAGS} from '../recipe/recipe';
import {createUniqueListSchema, difficultySchema} from '../validation/schemas';

const ingredientRowSchema = z.object({id: z.string(), quantity: z.string(), unit: z.string(), name: z.string()});
const stepRowSchema = z.object({id: z.string(), text: z.string(), timerMin: z.string()});

/**
 * The editor's fields as typed, which is the `form` JSON of a draft. It sets no length or count limit, because a draft
 * keeps whatever was typed or pasted: the limits apply at Save.
 */
export const recipeFormSchema = z.object({
  name: z.string(),
  category: z.enum(CATEGORIES),
  difficulty: difficultySchema,
  prepMin: z.string(),
  cookMin: z.string(),
  servings: z.string(),
  description: z.string(),
  region: z.string(),
  moodTags: z.array(z.enum(MOOD_TAGS)),
  ingredients: createUniqueListSchema(ingredientRowSchema, ({id}) => id),
  steps: createUniqueListSchema(stepRowSchema, ({id}) => id),
  originUrl: z.string().nullable(),
  /** Values of the edited or copied recipe that have no field; `category` is the one that `course` goes with. */
  baseRecipe: z
    .object({
      category: z.enum(CATEGORIES),
      course: z.enum(COURSES),
      country: z.string().nullable(),
      servedWith: z.array(z.string()),
    })
    .nullable(),
  /** Set while the camera or gallery is open, so that a draft can claim its photo after Android has killed the app. */
  isPickingPhoto: z.literal(true).optional(),
});

export type RecipeForm = z.infer<typeof recipeFormSchema>;
export type IngredientRow = z.infer<typeof ingredientRowSchema>;
export type StepRow = z.infer<typeof stepRowSchema>;

export type TextFieldName = 'name' | 'prepMin' | 'cookMin' | 'servings' | 'description' | 'region';
export type RowListName = 'ingredients' | 'steps';
export type RowFieldName = Exclude<keyof IngredientRow | keyof StepRow, 'id'>;

/** Identifies a field, or a whole list, for its error and its focus. */
export type FieldKey = TextFieldName | RowListName | `${string}.${RowFieldName}`;

/** Everything that the editor changes. */
export interface EditorContent {
  /** Relative to the documents directory. May be the file of the saved recipe. */
  photoPath: string | null;
  form: RecipeForm;
}

/** A row of `drafts`. */
export interface EditorDraft extends EditorContent {
  /** The id of the edited recipe, or the id that a new recipe will get. */
  recipeId: string;
  /** ISO timestamp. */
  updatedAt: string;
}
