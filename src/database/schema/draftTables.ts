export const DRAFT_TABLES = `
  -- recipeId has no foreign key: the draft of a new recipe holds the id that the recipe will get.
  CREATE TABLE drafts (
    recipeId TEXT PRIMARY KEY NOT NULL,
    photoPath TEXT,
    form TEXT NOT NULL, -- JSON: the editor's fields as typed
    updatedAt TEXT NOT NULL
  );
`;
