import {BENIN, type RecipeInput} from '../src/domain/recipe/recipe';
import {findCompleteMoodTags, findMoodTags} from '../src/domain/search/findMoodTags';
import type {SearchFilters, SearchRequest} from '../src/domain/search/search';
import {normalizeText, stemText} from '../src/domain/text/normalizeText';

// The search rules written word by word, as an oracle for the SQL. It shares only the normalization and the craving
// words with the app, and none of its patterns, parsing or stored columns.

const splitWords = (text: string): string[] => text.split(' ').filter((word) => word !== '');

/** The indexes of the words of `text` from which `term` follows, in either number. */
const findWordIndexes = (text: string, term: string, allowsPartialWord: boolean): number[] => {
  const words = splitWords(text);
  const termWords = splitWords(term);
  const matchesWord = (word: string, termIndex: number) => {
    const termWord = termWords[termIndex] ?? '';
    const isPartial = allowsPartialWord && termIndex === termWords.length - 1;
    return stemText(word) === stemText(termWord) || (isPartial && stemText(word).startsWith(termWord));
  };
  return [...words.keys()].filter(
    (start) =>
      start + termWords.length <= words.length && words.slice(start, start + termWords.length).every(matchesWord),
  );
};

const containsTerm = (text: string, term: string): boolean =>
  text.includes(term) || stemText(text).includes(term) || findWordIndexes(text, term, true).length > 0;

const getNameScore = (recipe: RecipeInput, query: string): number => {
  const name = normalizeText(recipe.name);
  const words = splitWords(query);
  if (words.length === 0) {
    return 0;
  }
  if (stemText(name) === stemText(query)) {
    return 3;
  }
  if (name.startsWith(query) || findWordIndexes(name, query, true).includes(0)) {
    return 2;
  }
  const names = [name, ...recipe.aliases.map(normalizeText)];
  return Number(names.some((text) => words.every((word) => containsTerm(text, word))));
};

const matchesFilters = (recipe: RecipeInput, filters: SearchFilters, favoriteIds: string[]): boolean => {
  const isSelected = <Value>(values: Value[] | undefined, value: Value) => !values?.length || values.includes(value);
  return (
    isSelected(filters.categories, recipe.category) &&
    isSelected(filters.difficulties, recipe.difficulty) &&
    isSelected(filters.sources, recipe.source === 'catalog' ? 'catalog' : 'mine') &&
    recipe.prepMin + recipe.cookMin <= (filters.maxTotalMin ?? Infinity) &&
    (!filters.favoritesOnly || favoriteIds.includes(recipe.id))
  );
};

type SortKey = (number | string)[];

const evaluateRecipe = (recipe: RecipeInput, {query, searchMode, sortOrder}: SearchRequest) => {
  const tags = searchMode === 'craving' ? findMoodTags(query) : findCompleteMoodTags(query);
  const tagCount = tags.filter((tag) => recipe.moodTags.includes(tag)).length;
  const nameScore = getNameScore(recipe, normalizeText(query));
  const terms = searchMode === 'ingredient' ? [...new Set(query.split(',').map(normalizeText))].filter(Boolean) : [];
  const ingredients = recipe.ingredients.map(({name}) => normalizeText(name));
  const wholeWordTerms = terms.filter((term) => ingredients.some((name) => findWordIndexes(name, term, false).length));
  const isMatch = {
    name: nameScore > 0,
    ingredient: terms.length > 0 && terms.every((term) => ingredients.some((name) => containsTerm(name, term))),
    craving: tagCount > 0,
  }[searchMode];
  const primaryKey: SortKey = {
    relevance: [-(nameScore + tagCount / 2), -wholeWordTerms.length],
    totalTime: [recipe.prepMin + recipe.cookMin],
    difficulty: [recipe.difficulty],
    name: [normalizeText(recipe.name)],
  }[sortOrder];
  return {
    id: recipe.id,
    isMatch: isMatch || query.trim() === '',
    sortKey: [...primaryKey, Number(recipe.country !== BENIN), normalizeText(recipe.name), recipe.id],
  };
};

const compareSortKeys = (first: SortKey, second: SortKey): number => {
  const index = first.findIndex((value, keyIndex) => value !== second[keyIndex]);
  return (first[index] ?? 0) < (second[index] ?? 0) ? -1 : 1;
};

/** The ids of all matches in order; `limit` and `offset` are not applied. */
export const scanRecipeIds = (recipes: RecipeInput[], favoriteIds: string[], request: SearchRequest): string[] =>
  recipes
    .filter((recipe) => recipe.archivedAt === null && matchesFilters(recipe, request.filters, favoriteIds))
    .map((recipe) => evaluateRecipe(recipe, request))
    .filter(({isMatch}) => isMatch)
    .sort((first, second) => compareSortKeys(first.sortKey, second.sortKey))
    .map(({id}) => id);
