import {MOOD_TAGS, type MoodTag} from '../../domain/recipe/recipe';

/** One bit a tag. Masks are stored, so a new tag goes at the end of `MOOD_TAGS`. */
export const toMoodTagMask = (tags: MoodTag[]): number =>
  tags.reduce((mask, tag) => mask | (1 << MOOD_TAGS.indexOf(tag)), 0);
