import type {Language} from '../language/language';
import {SHARED_TEXT_LABELS} from './sharedTextLayout';

/** A message of bulleted sections, without the empty ones. Asterisks are bold in messaging apps. */
export const formatSectionsText = (
  title: string,
  sections: {heading: string; lines: string[]}[],
  language: Language,
): string =>
  [
    `*${title}*`,
    ...sections
      .filter(({lines}) => lines.length > 0)
      .map(({heading, lines}) => [`*${heading}*`, ...lines.map((line) => `• ${line}`)].join('\n')),
    SHARED_TEXT_LABELS[language].signature,
  ].join('\n\n');
