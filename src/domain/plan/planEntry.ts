export const MEAL_SLOTS = ['lunch', 'dinner'] as const;
export type MealSlot = (typeof MEAL_SLOTS)[number];

export const MAX_ENTRIES_PER_SLOT = 3;

export interface PlanEntry {
  id: string;
  /** Local `YYYY-MM-DD`. */
  date: string;
  slot: MealSlot;
  position: number;
  recipeId: string;
  servings: number;
}
