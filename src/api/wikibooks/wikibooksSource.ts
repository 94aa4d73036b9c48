import * as z from 'zod/v3';
import {LANGUAGES, type Language} from '../../domain/language/language';
import type {RecipeDraft} from '../../domain/recipe/recipe';
import type {RecipeSource} from '../recipeSource';
import {parseWikibooksPage} from './parseWikibooksPage';
import {buildSearchUrl, removeSearchOperators, TITLE_PREFIXES} from './searchRequest';

interface WikibooksSourceOptions {
  appVersion: string;
  /** The publisher's page. Wikimedia allows more requests to a client that gives one. */
  contactUrl?: string;
  getApiUrl?: (language: Language) => string;
  timeoutMs?: number;
}

const DEFAULT_TIMEOUT_MS = 20_000;

const pageSchema = z.object({
  title: z.string(),
  index: z.number(),
  fullurl: z.string(),
  revisions: z.array(z.object({slots: z.object({main: z.object({content: z.string().optional()})})})).optional(),
});

// An API error is an HTTP 200 with neither key, and a search without a match has no `query`.
const responseSchema = z.union([
  z.object({query: z.object({pages: z.array(pageSchema)})}),
  z.object({batchcomplete: z.literal(true), query: z.undefined().optional()}),
]);

const getWikibooksApiUrl = (language: Language): string => `https://${language}.wikibooks.org/w/api.php`;

/** The timeout covers the body as well as the headers. */
const fetchJson = async (url: string, userAgent: string, timeoutMs: number): Promise<unknown> => {
  const controller = new AbortController();
  const timeoutId = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const response = await fetch(url, {
      headers: {'User-Agent': userAgent},
      credentials: 'omit',
      signal: controller.signal,
    });
    if (!response.ok) {
      throw new Error(`Wikibooks search failed with HTTP status ${response.status}`);
    }
    return await response.json();
  } finally {
    clearTimeout(timeoutId);
  }
};

const parseResponse = (body: unknown, language: Language): RecipeDraft[] => {
  const pages = responseSchema.parse(body).query?.pages ?? [];
  return pages
    .filter(({title}) => title.startsWith(TITLE_PREFIXES[language]))
    .sort((first, second) => first.index - second.index)
    .flatMap(({title, fullurl, revisions}) => {
      const wikitext = revisions?.[0]?.slots.main.content ?? '';
      return parseWikibooksPage({title, wikitext, url: fullurl, language}) ?? [];
    });
};

/** Searches the French and English cookbooks of Wikibooks, and lists the French results first. */
export const createWikibooksSource = ({
  appVersion,
  contactUrl,
  getApiUrl = getWikibooksApiUrl,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: WikibooksSourceOptions): RecipeSource => {
  const userAgent = contactUrl ? `Wadunu/${appVersion} (${contactUrl})` : `Wadunu/${appVersion}`;

  const searchLanguage = async (query: string, language: Language) =>
    parseResponse(
      await fetchJson(buildSearchUrl(getApiUrl(language), query, language), userAgent, timeoutMs),
      language,
    );

  return {
    search: async (text) => {
      const query = removeSearchOperators(text);
      if (query === '') {
        return [];
      }
      const results = await Promise.allSettled(LANGUAGES.map((language) => searchLanguage(query, language)));
      const drafts = results.flatMap((result) => (result.status === 'fulfilled' ? result.value : []));
      const failure = results.find((result) => result.status === 'rejected');
      // The language that failed may have had a match, so this is not an empty result.
      if (failure && drafts.length === 0) {
        throw new Error('Wikibooks search failed', {cause: failure.reason});
      }
      return drafts;
    },
  };
};
