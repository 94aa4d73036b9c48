import type wtf from 'wtf_wikipedia';
import * as z from 'zod/v3';
import {parseWikitext} from './parseWikitext';

export interface WikiSection {
  title: string;
  depth: number;
  /** Plain text in page order. A list item starts with "• " or "1. ". */
  lines: string[];
  /** Table rows, with cells by lowercase column title. */
  rows: Record<string, string>[];
}

const tableSchema = z.array(z.record(z.string(), z.object({text: z.string()})));
const summarySchema = z.object({
  template: z.enum(['recipe summary', 'recipesummary']),
  servings: z.string().optional(),
  time: z.string().optional(),
});

const LIST_PREFIX = /^[*#:; ]+/;
// A common slip: an external link in double brackets, which would render as its address.
const DOUBLE_BRACKET_URL = /\[\[https?:\/\/[^\s\]]{1,300} ([^\]]{1,200})\]\]/g;

const renderLine = (line: string): string => {
  const prefix = LIST_PREFIX.exec(line)?.[0].trim() ?? '';
  const text = parseWikitext(line.replace(LIST_PREFIX, '')).text();
  if (text === '' || !/[*#]$/.test(prefix)) {
    return text;
  }
  return prefix === '#' ? `1. ${text}` : `• ${text}`;
};

const readRows = (section: wtf.Section): WikiSection['rows'] =>
  (section.tables() as wtf.Table[])
    .flatMap((table) => tableSchema.safeParse(table.json({})).data ?? [])
    .map((row) => Object.fromEntries(Object.entries(row).map(([title, {text}]) => [title.toLowerCase(), text])));

export const readWikitext = (wikitext: string): {sections: WikiSection[]; servings?: string; time?: string} => {
  const page = parseWikitext(wikitext.replace(DOUBLE_BRACKET_URL, '$1'));
  const summary = page
    .templates()
    .map((template) => summarySchema.safeParse(template.json()).data)
    .find((data) => data !== undefined);
  const sections = page.sections().map((section) => ({
    title: section.title(),
    depth: section.depth(),
    // `section.text()` moves lists after the prose, which would separate plain-line headings from their items.
    lines: section.wikitext().split('\n').map(renderLine),
    rows: readRows(section),
  }));
  return {sections, servings: summary?.servings, time: summary?.time};
};
