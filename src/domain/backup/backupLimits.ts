const MEGABYTE = 1_000_000;

/** Keyed by the reason for which a backup above the limit is refused. */
export const BACKUP_LIMITS = {
  /** Applies to recipes and to drafts separately. */
  tooManyRecipes: 5000,
  jsonTooLarge: 50 * MEGABYTE,
  photoTooLarge: 5 * MEGABYTE,
  /** Applies to the zip file and to its extracted content. */
  fileTooLarge: 2000 * MEGABYTE,
};

export type BackupLimit = keyof typeof BACKUP_LIMITS;
