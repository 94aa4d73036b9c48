export const PLAN_TABLES = `
  CREATE TABLE planEntries (
    id TEXT PRIMARY KEY NOT NULL,
    date TEXT NOT NULL,
    slot TEXT NOT NULL CHECK (slot IN ('lunch', 'dinner')),
    position INTEGER NOT NULL,
    recipeId TEXT NOT NULL REFERENCES recipes ON DELETE CASCADE,
    servings INTEGER NOT NULL CHECK (servings BETWEEN 1 AND 20),
    UNIQUE (date, slot, recipeId) -- Its index also serves the reads by date.
  );
  CREATE INDEX planEntriesByRecipe ON planEntries (recipeId);

  -- Lines that the user added to a week's shopping list.
  CREATE TABLE shoppingItems (
    id TEXT PRIMARY KEY NOT NULL,
    weekStart TEXT NOT NULL,
    name TEXT NOT NULL,
    isChecked INTEGER NOT NULL,
    createdAt TEXT NOT NULL
  );
  CREATE INDEX shoppingItemsByWeek ON shoppingItems (weekStart);

  -- Checked lines of the list that is derived from the plan.
  CREATE TABLE shoppingChecks (
    weekStart TEXT NOT NULL,
    lineKey TEXT NOT NULL,
    checkedAmounts TEXT NOT NULL, -- JSON: what the line asked for when it was checked
    PRIMARY KEY (weekStart, lineKey)
  );
`;
