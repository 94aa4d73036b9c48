import * as z from 'zod/v3';
import {parseSettings, type Settings} from '../settings/settings';
import {getFirstIssue, positiveIntegerSchema} from '../validation/schemas';
import {assertWithinBackupLimit, BackupError} from './backupError';
import {personalRecordsSchema, timestampSchema, type PersonalRecords} from './personalRecords';
import {listRecordPhotoPaths} from './recordPhotos';

export const CONTENT_ENTRY_NAME = 'wadunu-backup.json';
export const BACKUP_MIME_TYPE = 'application/zip';

const FORMAT_NAME = 'wadunu-backup';
const FORMAT_VERSION = 1;
// One file directly in either directory, whose name needs no escaping in a file URL.
const PHOTO_PATH_PATTERN = /^(photos|catalog)\/[\w-][\w.-]{0,199}$/;

const formatSchema = z.object({format: z.literal(FORMAT_NAME)});
const versionSchema = z.object({version: positiveIntegerSchema});
const recipeListsSchema = z.object({recipes: z.array(z.unknown()), drafts: z.array(z.unknown())});
const contentSchema = personalRecordsSchema.extend({
  createdAt: timestampSchema,
  settings: z.record(z.unknown()).transform(parseSettings),
});

export type BackupContent = z.output<typeof contentSchema>;

const validateContent = <T>(schema: z.ZodType<T, z.ZodTypeDef, unknown>, json: unknown): T => {
  const {success, data, error} = schema.safeParse(json);
  if (!success) {
    const {location, message} = getFirstIssue(error);
    throw new BackupError('invalidContent', `${location} is invalid: ${message}`, location);
  }
  return data;
};

const assertRecipeCounts = ({recipes, drafts}: z.output<typeof recipeListsSchema>) =>
  assertWithinBackupLimit('tooManyRecipes', Math.max(recipes.length, drafts.length));

const assertValidReferences = (content: BackupContent) => {
  const recipeIds = new Set(content.recipes.map(({id}) => id));
  for (const listName of ['notes', 'favorites', 'planEntries'] as const) {
    const index = content[listName].findIndex(({recipeId}) => !recipeIds.has(recipeId));
    if (index >= 0) {
      const location = `${listName}[${index}].recipeId`;
      throw new BackupError('invalidContent', `${location} is not the id of a recipe in the backup`, location);
    }
  }
  const unsafePath = listRecordPhotoPaths(content).find((path) => !PHOTO_PATH_PATTERN.test(path));
  if (unsafePath !== undefined) {
    throw new BackupError('unsafePath', `photoPath "${unsafePath}" is outside the photo directories`, unsafePath);
  }
};

/** Throws a `BackupError` above the recipe limit. */
export const serializeBackupContent = (records: PersonalRecords, settings: Settings, createdAt: Date): string => {
  assertRecipeCounts(records);
  return JSON.stringify({format: FORMAT_NAME, version: FORMAT_VERSION, createdAt, settings, ...records});
};

/** Validates the JSON value of the content entry and drops unknown fields. Throws a `BackupError`. */
export const parseBackupContent = (json: unknown): BackupContent => {
  if (!formatSchema.safeParse(json).success) {
    throw new BackupError('foreign', `format is not "${FORMAT_NAME}"`);
  }
  const {version} = validateContent(versionSchema, json);
  if (version > FORMAT_VERSION) {
    throw new BackupError('newerVersion', `version ${version} is above the supported version ${FORMAT_VERSION}`);
  }
  assertRecipeCounts(validateContent(recipeListsSchema, json));
  const content = validateContent(contentSchema, json);
  assertValidReferences(content);
  return content;
};
