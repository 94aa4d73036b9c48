export const CATALOG_TABLES = `
  CREATE TABLE catalogMeta (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    version INTEGER NOT NULL,
    downloadedAt TEXT NOT NULL,
    imageCount INTEGER NOT NULL
  );

  -- The pictures of the stored version. A recipe's photoPath points to one only once the file is verified.
  CREATE TABLE catalogImages (
    recipeId TEXT PRIMARY KEY NOT NULL REFERENCES recipes ON DELETE CASCADE,
    path TEXT NOT NULL, -- on the host
    byteCount INTEGER NOT NULL,
    sha256 TEXT NOT NULL,
    fileName TEXT NOT NULL -- on the phone
  );
  CREATE INDEX catalogImagesByFileName ON catalogImages (fileName);

  CREATE TABLE glossary (
    nameKey TEXT PRIMARY KEY NOT NULL,
    singular TEXT NOT NULL,
    plural TEXT NOT NULL,
    aisle TEXT NOT NULL,
    explanation TEXT,
    substitute TEXT
  );
`;
