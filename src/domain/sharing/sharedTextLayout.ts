import type {Language} from '../language/language';
import {getOriginCredit, type OriginCredit} from './originCredit';

export interface SharedTextLabels {
  formatServings: (servings: number) => string;
  prepTime: string;
  cookTime: string;
  ingredients: string;
  steps: string;
  source: string;
  formatCredit: (credit: OriginCredit) => string;
  signature: string;
}

export const TIMER_PREFIX = '⏰ ';

/**
 * These are not in the translation files because `parseSharedText` recognizes a message by them, in either language.
 * A message sent before a label changed is read as ordinary pasted text. Asterisks are bold in messaging apps.
 */
export const SHARED_TEXT_LABELS: Record<Language, SharedTextLabels> = {
  fr: {
    formatServings: (servings) => `Pour ${servings} ${servings > 1 ? 'personnes' : 'personne'}`,
    prepTime: 'Préparation : ',
    cookTime: 'Cuisson : ',
    ingredients: '*Ingrédients*',
    steps: '*Étapes*',
    source: 'Source : ',
    formatCredit: ({siteName, licenseName, licenseUrl}) =>
      `D’après les contributeurs de ${siteName}, texte éventuellement adapté. Licence ${licenseName} : ${licenseUrl}`,
    signature: 'Partagé depuis Wadunu',
  },
  en: {
    formatServings: (servings) => `Serves ${servings}`,
    prepTime: 'Prep: ',
    cookTime: 'Cook: ',
    ingredients: '*Ingredients*',
    steps: '*Steps*',
    source: 'Source: ',
    formatCredit: ({siteName, licenseName, licenseUrl}) =>
      `By ${siteName} contributors; the text may have been adapted. License ${licenseName}: ${licenseUrl}`,
    signature: 'Shared from Wadunu',
  },
};

export const formatCreditLines = (originUrl: string | null, labels: SharedTextLabels): string[] => {
  const credit = getOriginCredit(originUrl);
  return [...(originUrl === null ? [] : [labels.source + originUrl]), ...(credit ? [labels.formatCredit(credit)] : [])];
};
