export const SETTINGS_FILE = 'catalog.yaml';
export const GLOSSARY_FILE = 'ingredients.yaml';

export const getRecipeFile = (recipeId: string): string => `recipes/${recipeId}.yaml`;

export interface SourceIssue {
  /** Relative to the source directory. */
  file: string;
  /** Such as `steps[2].timerMin`; absent when the issue concerns the whole file. */
  field?: string;
  message: string;
}

/** Throws one error that lists all `issues`, one a line. */
export const assertNoIssues = (issues: SourceIssue[]): void => {
  if (issues.length > 0) {
    const lines = issues.map(({file, field, message}) => [file, field, message].filter(Boolean).join(': '));
    throw new Error(['The catalog is invalid:', ...lines].join('\n'));
  }
};
