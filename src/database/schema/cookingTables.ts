export const COOKING_TABLES = `
  CREATE TABLE favorites (
    recipeId TEXT PRIMARY KEY NOT NULL REFERENCES recipes ON DELETE CASCADE,
    createdAt TEXT NOT NULL
  );

  CREATE TABLE notes (
    recipeId TEXT PRIMARY KEY NOT NULL REFERENCES recipes ON DELETE CASCADE,
    text TEXT NOT NULL CHECK (length(text) <= 2000),
    updatedAt TEXT NOT NULL
  );

  -- stepId has no foreign key: a timer keeps running when an edit or a catalog update removes its step.
  CREATE TABLE activeTimers (
    id TEXT PRIMARY KEY NOT NULL,
    recipeId TEXT NOT NULL REFERENCES recipes ON DELETE CASCADE,
    stepId TEXT NOT NULL,
    servings INTEGER NOT NULL,
    state TEXT NOT NULL CHECK (state IN ('running', 'paused', 'done')),
    endsAt TEXT NOT NULL,
    remainingSec INTEGER NOT NULL,
    UNIQUE (recipeId, stepId)
  );
`;
