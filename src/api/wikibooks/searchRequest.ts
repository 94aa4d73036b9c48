import type {Language} from '../../domain/language/language';
import {cleanLine} from '../../domain/parsing/cleanText';

export const TITLE_PREFIXES: Record<Language, string> = {fr: 'Livre de cuisine/', en: 'Cookbook:'};

// The English cookbook has its own namespace; the French one is a book among the others.
const NAMESPACES: Record<Language, number> = {fr: 0, en: 102};
const MAX_RESULT_COUNT = 10;

export const removeSearchOperators = (text: string): string =>
  cleanLine(
    cleanLine(text)
      .replace(/[:"*?~\\!]/g, ' ')
      .replace(/(^| )-+/g, ' '),
  );

export const buildSearchUrl = (apiUrl: string, query: string, language: Language): string => {
  const parameters = {
    action: 'query',
    format: 'json',
    formatversion: 2,
    generator: 'search',
    gsrlimit: MAX_RESULT_COUNT,
    gsrnamespace: NAMESPACES[language],
    // `prefix:` takes the rest of the query as its value, so it comes last.
    gsrsearch: language === 'fr' ? `${query} prefix:${TITLE_PREFIXES.fr}` : query,
    prop: 'info|revisions',
    inprop: 'url',
    rvprop: 'ids|content',
    rvslots: 'main',
  };
  const pairs = Object.entries(parameters).map(([name, value]) => `${name}=${encodeURIComponent(value)}`);
  return `${apiUrl}?${pairs.join('&')}`;
};
