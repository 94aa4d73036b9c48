import type {PersonalRecords} from './personalRecords';

/** Without duplicates: a draft may show the file of its recipe. */
export const listRecordPhotoPaths = ({recipes, drafts}: Pick<PersonalRecords, 'recipes' | 'drafts'>): string[] => [
  ...new Set([...recipes, ...drafts].flatMap(({photoPath}) => photoPath ?? [])),
];

/** Sets `photoPath` to `null` wherever `isAvailable` is false for it. */
export const omitMissingPhotos = <Records extends PersonalRecords>(
  records: Records,
  isAvailable: (photoPath: string) => boolean,
): Records => {
  const omitPhoto = <Owner extends {photoPath: string | null}>(owner: Owner): Owner =>
    owner.photoPath === null || isAvailable(owner.photoPath) ? owner : {...owner, photoPath: null};
  return {...records, recipes: records.recipes.map(omitPhoto), drafts: records.drafts.map(omitPhoto)};
};
