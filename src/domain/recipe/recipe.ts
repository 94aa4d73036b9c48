export const RECIPE_SOURCES = ['catalog', 'user', 'imported'] as const;
type RecipeSourceKind = (typeof RECIPE_SOURCES)[number];

export const HOME_CATEGORIES = ['sauce', 'grill', 'festive', 'everyday'] as const;
export const CATEGORIES = [...HOME_CATEGORIES, 'other'] as const;
export type Category = (typeof CATEGORIES)[number];

export const COURSES = ['main', 'side', 'snack', 'drink', 'condiment'] as const;
export type Course = (typeof COURSES)[number];

export const DIFFICULTIES = [1, 2, 3] as const;
export type Difficulty = (typeof DIFFICULTIES)[number];

export const MOOD_TAGS = [
  'spicy',
  'mild',
  'light',
  'hearty',
  'comforting',
  'fresh',
  'smoky',
  'crispy',
  'creamy',
  'tangy',
  'sweet',
  'vegetarian',
  'budget',
  'streetFood',
] as const;
export type MoodTag = (typeof MOOD_TAGS)[number];

/** The `country` of the dishes that lists put first. */
export const BENIN = 'Bénin';

export interface IngredientContent {
  quantity: number | null;
  /** Upper end of a range such as "2 à 3". */
  quantityMax: number | null;
  /** A standard unit (`g kg ml cl dl l tbsp tsp`), or any other unit as it was typed. */
  unit: string | null;
  name: string;
}

export interface StepContent {
  text: string;
  timerMin: number | null;
}

export interface Step extends StepContent {
  id: string;
}

/** What a tile, card or row needs. */
export interface RecipeSummary {
  id: string;
  source: RecipeSourceKind;
  name: string;
  category: Category;
  difficulty: Difficulty;
  totalMin: number;
  /** Relative to the documents directory. */
  photoPath: string | null;
  /** ISO timestamp of the catalog update that removed the recipe. */
  archivedAt: string | null;
}

export interface Recipe extends RecipeSummary {
  description: string | null;
  aliases: string[];
  country: string | null;
  region: string | null;
  course: Course;
  moodTags: MoodTag[];
  prepMin: number;
  cookMin: number;
  servings: number;
  /** Recipe ids. */
  servedWith: string[];
  originUrl: string | null;
  catalogVersion: number | null;
  /** ISO timestamp. */
  updatedAt: string;
  ingredients: IngredientContent[];
  steps: Step[];
}

/** A recipe to store; the database computes `totalMin`. */
export type RecipeInput = Omit<Recipe, 'totalMin'>;

/** An unvalidated recipe read from pasted text or an online source. `null` means that the text does not say. */
export interface RecipeDraft {
  name: string;
  /** Lines that are neither an ingredient nor a step. */
  description: string | null;
  servings: number | null;
  prepMin: number | null;
  cookMin: number | null;
  ingredients: IngredientContent[];
  steps: StepContent[];
  originUrl: string | null;
}
