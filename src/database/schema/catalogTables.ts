export const CATALOG_TABLES = `
  CREATE TABLE catalogMeta (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    version INTEGER NOT NULL,
    downloadedAt TEXT NOT NULL,
    imageCount INTEGER NOT NULL
  );

  CREATE TABLE glossary (
    nameKey TEXT PRIMARY KEY NOT NULL,
    singular TEXT NOT NULL,
    plural TEXT NOT NULL,
    aisle TEXT NOT NULL,
    explanation TEXT,
    substitute TEXT
  );
`;
