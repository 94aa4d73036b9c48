export interface OriginCredit {
  /** The site whose contributors wrote the recipe. */
  siteName: string;
  licenseName: string;
  licenseUrl: string;
}

const WIKIBOOKS_URL = /^https:\/\/(?:[a-z-]+\.){0,2}wikibooks\.org\//i;

const WIKIBOOKS_CREDIT: OriginCredit = {
  siteName: 'Wikibooks',
  licenseName: 'CC BY-SA 4.0',
  licenseUrl: 'https://creativecommons.org/licenses/by-sa/4.0/',
};

/** The credit that must be shown and shared with a recipe imported from `originUrl`, if its license requires one. */
export const getOriginCredit = (originUrl: string | null): OriginCredit | null =>
  originUrl !== null && WIKIBOOKS_URL.test(originUrl) ? WIKIBOOKS_CREDIT : null;
