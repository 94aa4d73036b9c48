export const NAME_LENGTH_RANGE = {min: 2, max: 80};
export const DURATION_MINUTES_RANGE = {min: 0, max: 1440};
export const SERVINGS_RANGE = {min: 1, max: 20};
export const TIMER_MINUTES_RANGE = {min: 1, max: 600};

export const MAX_INGREDIENT_COUNT = 100;
export const MAX_STEP_COUNT = 100;
export const MAX_STEP_LENGTH = 2000;
export const MAX_PASTED_TEXT_LENGTH = 50_000;
