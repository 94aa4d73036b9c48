import {MOOD_TAGS} from '../domain/recipe/recipe';
import {findMoodTags} from '../domain/search/findMoodTags';
import {TRANSLATIONS} from './translations';

it.each(['fr', 'en'] as const)('reads each %s chip label back as exactly its own tag', (language) => {
  const labels = TRANSLATIONS[language].moodTag;

  const parsedTags = MOOD_TAGS.map((tag) => findMoodTags(labels[tag]));

  expect(parsedTags).toEqual(MOOD_TAGS.map((tag) => [tag]));
});
