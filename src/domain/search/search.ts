import type {Category, Difficulty, MoodTag, RecipeSummary} from '../recipe/recipe';

export const SEARCH_MODES = ['name', 'ingredient', 'craving'] as const;
export type SearchMode = (typeof SEARCH_MODES)[number];

export const SORT_ORDERS = ['relevance', 'totalTime', 'difficulty', 'name'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

/** `mine` is the user's own and imported recipes. */
export const SOURCE_FILTERS = ['catalog', 'mine'] as const;
type SourceFilter = (typeof SOURCE_FILTERS)[number];

/** The values of `maxTotalMin` that the filter sheet offers. */
export const MAX_TOTAL_MIN_OPTIONS = [30, 45, 60, 120] as const;
type MaxTotalMinOption = (typeof MAX_TOTAL_MIN_OPTIONS)[number];

/** Filters combine with AND, and the values of one filter with OR. An empty array is no filter. */
export interface SearchFilters {
  categories?: Category[];
  difficulties?: Difficulty[];
  /** Inclusive. */
  maxTotalMin?: number;
  sources?: SourceFilter[];
  favoritesOnly?: boolean;
}

/** Decides which recipes match. */
export interface SearchCriteria {
  query: string;
  searchMode: SearchMode;
  filters: SearchFilters;
}

/** Decides which recipes match, and in which order. */
export interface Search extends SearchCriteria {
  sortOrder: SortOrder;
}

export const DEFAULT_SEARCH: Search = {query: '', searchMode: 'name', sortOrder: 'relevance', filters: {}};

export interface SearchRequest extends Search {
  limit: number;
  offset: number;
}

export interface MatchReason {
  /** Ingredient mode: the matched names as written, in the recipe's order. */
  ingredientNames: string[];
  /** Name mode: the first matched alias, when the name itself does not match. */
  alias: string | null;
  /** Any mode: the recipe's tags that the query asks for. */
  moodTags: MoodTag[];
}

export interface SearchResult extends RecipeSummary {
  matchReason: MatchReason;
}

export interface SearchPage {
  recipes: SearchResult[];
  totalCount: number;
}

/** An option's count is that of the search with this option as its filter's only value, and the other filters kept. */
export interface FilterCounts {
  totalCount: number;
  categories: Record<Category, number>;
  difficulties: Record<Difficulty, number>;
  maxTotalMin: Record<MaxTotalMinOption, number>;
  sources: Record<SourceFilter, number>;
  favoritesOnly: number;
}

export interface IngredientCompletion {
  name: string;
  /** The whole query, with its last term replaced by `name`. */
  query: string;
}

/** Searches that have results under the same filters. */
export interface SearchSuggestions {
  spelling: {query: string; totalCount: number} | null;
  otherModes: {searchMode: SearchMode; totalCount: number}[];
}

/** The pause in typing after which a search runs. */
export const INPUT_DEBOUNCE_MS = 150;
