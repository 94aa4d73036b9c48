import type {Language} from '../../domain/language/language';
import {buildDraft} from '../../domain/parsing/buildDraft';
import {foldText} from '../../domain/parsing/cleanText';
import {matchHeading, readTextLines, type TextLine} from '../../domain/parsing/readTextLines';
import type {Section} from '../../domain/parsing/recipeVocabulary';
import type {RecipeDraft} from '../../domain/recipe/recipe';
import {MAX_PASTED_TEXT_LENGTH} from '../../domain/recipe/recipeLimits';
import {readWikitext, type WikiSection} from './readWikitext';
import {TITLE_PREFIXES} from './searchRequest';

interface WikibooksPage {
  title: string;
  wikitext: string;
  url: string;
  language: Language;
}

const SKIPPED_SECTION =
  /^(?:ustensiles?|materiel|(?:special )?equipment|references?|notes et references|sources?|voir aussi|see also|liens? externes?|external links?|gallery|galerie)\b/;
const NAVIGATION_LINE = /\|\s*(?:$|\w+\s*\|)|^Techniques$/;
const NAME_COLUMN = /^(?:ingr[ée]dients?|name|nom)/;
/** In order of preference. Other columns, such as the baker's percentage, are ignored. */
const AMOUNT_COLUMNS = [/^(?:count|nombre)/, /^(?:weight|poids)/, /^volume/, /^(?:quantit|amount)/];

const findCell = (row: Record<string, string>, column: RegExp): string | undefined =>
  Object.entries(row).find(([title, text]) => column.test(title) && !/^[-–—]?$/.test(text))?.[1];

/** Writes a table row as an ingredient line: "2 tbsp, sliced" and "Utazi" give "2 tbsp Utazi, sliced". */
const formatRow = (row: Record<string, string>): string => {
  const name = findCell(row, NAME_COLUMN) ?? Object.values(row)[0] ?? '';
  const cell = AMOUNT_COLUMNS.map((column) => findCell(row, column)).find((text) => text !== undefined) ?? '';
  const [amount = '', ...notes] = /^[\d½¼¾⅓⅔⅛]/.test(cell) ? cell.split(', ') : ['', cell];
  return /^total$/i.test(name) ? '' : [`• ${amount} ${name}`, ...notes.filter((note) => note !== '')].join(', ');
};

const buildHeadingLine = (heading: Section, text: string): TextLine => ({
  text,
  heading,
  marker: null,
  listNumber: null,
  isEmphasized: false,
  isAfterBlankLine: true,
  isInline: false,
  figures: {},
});

/** A subsection with an unknown title belongs to its parent; any other unknown section is a note. */
const readSectionLines = (sections: WikiSection[]): TextLine[] => {
  let parent: {section: Section; depth: number} = {section: 'notes', depth: Infinity};
  return sections
    .filter(({title}) => !SKIPPED_SECTION.test(foldText(title)))
    .flatMap(({title, depth, lines, rows}) => {
      if (title === '') {
        return readTextLines(lines.filter((line) => !NAVIGATION_LINE.test(line)));
      }
      const heading = matchHeading(title);
      if (heading || depth <= parent.depth) {
        parent = {section: heading?.section ?? 'notes', depth};
      }
      const tableLines = parent.section === 'ingredients' ? rows.map(formatRow) : [];
      const contentLines = readTextLines([...tableLines, ...lines]);
      if (heading && heading.section !== 'notes') {
        return [...readTextLines([title]), ...contentLines];
      }
      return [buildHeadingLine(parent.section, contentLines.length > 0 ? title : ''), ...contentLines];
    });
};

/** Returns `null` for a page that lacks an ingredient list or steps, such as an index, or whose link is not HTTPS. */
export const parseWikibooksPage = ({title, wikitext, url, language}: WikibooksPage): RecipeDraft | null => {
  if (!url.startsWith('https://') || wikitext.length > MAX_PASTED_TEXT_LENGTH) {
    return null;
  }
  const {sections, servings, time} = readWikitext(wikitext);
  // The summary gives one total time, which is neither the preparation nor the cooking time.
  const summaryLines = [...(servings ? [`Servings: ${servings}`] : []), ...(time ? [`Total time: ${time}`] : [])];
  const lines = [...readTextLines(summaryLines), ...readSectionLines(sections)];
  const draft = buildDraft(lines);
  const hasIngredientList = lines.some(({heading}) => heading === 'ingredients') && draft.ingredients.length > 0;
  if (!hasIngredientList || draft.steps.length === 0) {
    return null;
  }
  const name = title.replace(TITLE_PREFIXES[language], '').split('/').at(-1) ?? title;
  return {name, ...draft, originUrl: url};
};
