export const RECIPE_TABLES = `
  CREATE TABLE recipes (
    id TEXT PRIMARY KEY NOT NULL,
    source TEXT NOT NULL CHECK (source IN ('catalog', 'user', 'imported')),
    name TEXT NOT NULL,
    nameNormalized TEXT NOT NULL,
    moodTagMask INTEGER NOT NULL,
    searchName TEXT NOT NULL,
    searchNames TEXT NOT NULL, -- JSON array: the search text of the name, then of each alias
    searchIngredients TEXT NOT NULL,
    category TEXT NOT NULL CHECK (category IN ('sauce', 'grill', 'festive', 'everyday', 'other')),
    course TEXT NOT NULL,
    difficulty INTEGER NOT NULL CHECK (difficulty BETWEEN 1 AND 3),
    prepMin INTEGER NOT NULL CHECK (prepMin BETWEEN 0 AND 1440),
    cookMin INTEGER NOT NULL CHECK (cookMin BETWEEN 0 AND 1440),
    -- Not a generated column: SQLite never treats an index as covering a query that reads one.
    totalMin INTEGER NOT NULL CHECK (totalMin = prepMin + cookMin),
    servings INTEGER NOT NULL CHECK (servings BETWEEN 1 AND 20),
    country TEXT,
    isBeninese INTEGER NOT NULL,
    region TEXT,
    photoPath TEXT,
    originUrl TEXT,
    catalogVersion INTEGER,
    updatedAt TEXT NOT NULL,
    archivedAt TEXT,
    moodTags TEXT NOT NULL, -- JSON array
    aliases TEXT NOT NULL, -- JSON array
    servedWith TEXT NOT NULL, -- JSON array of recipe ids
    description TEXT
  );
  CREATE INDEX recipesByCategory ON recipes (category, isBeninese DESC) WHERE archivedAt IS NULL;
  -- Covers every column that a search filters or sorts on, in the order that breaks ties.
  CREATE INDEX recipesForSearch ON recipes (
    isBeninese DESC, nameNormalized, id,
    category, source, difficulty, totalMin, moodTagMask, searchNames, searchIngredients, searchName
  ) WHERE archivedAt IS NULL;

  CREATE TABLE ingredients (
    id INTEGER PRIMARY KEY,
    recipeId TEXT NOT NULL REFERENCES recipes ON DELETE CASCADE,
    position INTEGER NOT NULL,
    quantity REAL,
    quantityMax REAL,
    unit TEXT,
    name TEXT NOT NULL,
    nameNormalized TEXT NOT NULL,
    searchName TEXT NOT NULL,
    UNIQUE (recipeId, position)
  );

  CREATE TABLE steps (
    id TEXT NOT NULL,
    recipeId TEXT NOT NULL REFERENCES recipes ON DELETE CASCADE,
    position INTEGER NOT NULL,
    text TEXT NOT NULL,
    timerMin INTEGER CHECK (timerMin BETWEEN 1 AND 600),
    PRIMARY KEY (recipeId, position)
  );
`;
