import type {RecipeDraft} from '../domain/recipe/recipe';

export interface RecipeSource {
  /** Sends only `text`. Resolves to an empty list when nothing matches, and rejects when the source is unreachable. */
  search(text: string): Promise<RecipeDraft[]>;
}
