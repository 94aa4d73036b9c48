import type {RecipeSummary} from '../recipe/recipe';

export const MEAL_SLOTS = ['lunch', 'dinner'] as const;
export type MealSlot = (typeof MEAL_SLOTS)[number];

export const MAX_ENTRIES_PER_SLOT = 3;

export interface DatedSlot {
  /** Local `YYYY-MM-DD`. */
  date: string;
  slot: MealSlot;
}

export interface PlanEntry extends DatedSlot {
  id: string;
  /** Orders the entries of a slot; a removal leaves a gap. */
  position: number;
  recipeId: string;
  servings: number;
}

export interface PlannedDish extends PlanEntry {
  recipe: RecipeSummary;
}

export interface WeekPlan {
  weekStart: string;
  /** By date, slot and position. */
  dishes: PlannedDish[];
  canCopyPreviousWeek: boolean;
}

export type SlotRefusal = 'slotFull' | 'alreadyPlanned';

export interface PlacementResult {
  status: 'placed' | SlotRefusal;
}

export const isSameSlot = (first: DatedSlot, second: DatedSlot): boolean =>
  first.date === second.date && first.slot === second.slot;

export const filterBySlot = <Entry extends DatedSlot>(entries: Entry[], datedSlot: DatedSlot): Entry[] =>
  entries.filter((entry) => isSameSlot(entry, datedSlot));

/** Why a slot that holds `slotEntries` cannot take `recipeId`, or `null` if it can. */
export const findSlotRefusal = (slotEntries: Pick<PlanEntry, 'recipeId'>[], recipeId: string): SlotRefusal | null => {
  if (slotEntries.some((entry) => entry.recipeId === recipeId)) {
    return 'alreadyPlanned';
  }
  return slotEntries.length >= MAX_ENTRIES_PER_SLOT ? 'slotFull' : null;
};
