export interface MarkedLine {
  /** The line without its bullet, number, emphasis markers and leading emoji. */
  text: string;
  marker: 'bullet' | 'emoji' | 'number' | null;
  /** The value of a `number` marker. */
  listNumber: number | null;
  /** The whole line is bold, or is a Markdown heading. */
  isEmphasized: boolean;
}

// Arrows, shapes, dingbats and emoji, with their modifiers. "°", "½" and "×" are outside these ranges.
const SYMBOL =
  '[\\u2022\\u2023\\u2043\\u00b7\\u2190-\\u21ff\\u2219\\u2300-\\u23ff\\u25a0-\\u27bf\\u2b00-\\u2bff\\uf0b7\\ufe0f\\u200d\\ud800-\\udfff]';
const BULLET = new RegExp(`^(?:${SYMBOL}|[-–—*+>=_ ]|[.o] |\\[[ x]?\\])+`);
// An emoji may decorate a title, whereas these only start list items.
const PLAIN_BULLET = /^(?:[-–—•·▪◦]|\* )/;
const TRAILING_SYMBOLS = new RegExp(`(?:${SYMBOL}| ){1,40}$`);
// WhatsApp and Markdown emphasis. A marker opens before a word and closes after one, so "2 * 3" and "a_b" stay.
const EMPHASIS =
  /(^|[^\w*])(\*{1,3}|_{1,2}|~|`{1,3})([^\s*_~`](?:[^*~`]{0,300}?[^\s*~`])??|[^\s*][^*]{0,300}?:) ?\2(?![\w*])/g;
const EMPHASIZED_LINE = /^(?:#{1,6} |[^\w*]{0,12}\*{1,3}[^\s*][^*]*\*{1,3}[^\w*]{0,12}$)/;
const CIRCLED_NUMBERS = ['①②③④⑤⑥⑦⑧⑨⑩', '❶❷❸❹❺❻❼❽❾❿'];

const NUMBER_MARKERS = [
  /^(?:[ée]tape|step) ?(?:n° ?)?(\d{1,3})(?!\d)(?: ?[-–—:.)])? ?/i,
  /^(\d{1,2})(?:[èe]re|[èe]me|e|st|nd|rd|th) (?:[ée]tape|step)(?: ?[-–—:.)])? ?/i,
  /^\(?(\d{1,3}) ?(?:°?\)|\.-|\.(?!\d)|°(?= )|[-–—:/](?! ?[\d½¼¾]|inch|pound|ounce)) ?/,
];

/** Rewrites keycap emoji and circled digits at the start of a line as "1. ". */
const expandNumberSymbols = (line: string): string => {
  const circledIndex = Math.max(...CIRCLED_NUMBERS.map((symbols) => symbols.indexOf(line.charAt(0) || ' ')));
  return (circledIndex >= 0 ? `${circledIndex + 1}\u20e3${line.slice(1)}` : line)
    .replace(/^🔟/, '10\u20e3')
    .replace(/^(?:\d{1,2}\ufe0f?\u20e3){1,3}[ .)-]{0,3}/, (keycaps) => `${keycaps.replace(/\D/g, '')}. `);
};

// Twice, for bold inside italics.
const removeEmphasis = (line: string): string => line.replace(EMPHASIS, '$1$3').replace(EMPHASIS, '$1$3');

export const removeTrailingSymbols = (text: string): string => text.replace(TRAILING_SYMBOLS, '');

/** Separates a clean line from the list and emphasis markers of messaging apps, Markdown and recipe sites. */
export const readLineMarkers = (line: string): MarkedLine => {
  const isEmphasized = EMPHASIZED_LINE.test(line);
  const plainLine = expandNumberSymbols(removeEmphasis(line.replace(/^#{1,6} /, '')));
  const text = plainLine.replace(BULLET, '');
  const numberMatch = NUMBER_MARKERS.map((pattern) => pattern.exec(text)).find((match) => match !== null);
  if (numberMatch) {
    const numberedText = text.slice(numberMatch[0].length).replace(BULLET, '');
    return {text: numberedText, marker: 'number', listNumber: Number(numberMatch[1]), isEmphasized};
  }
  const marker = PLAIN_BULLET.test(plainLine) ? 'bullet' : 'emoji';
  return {text, marker: text === plainLine ? null : marker, listNumber: null, isEmphasized};
};
