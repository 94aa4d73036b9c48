import type {EditorDraft} from '../../domain/editor/recipeForm';
import type {RecipeSummary} from '../../domain/recipe/recipe';

type SectionName = 'drafts' | 'recipes' | 'archived';

export type ListItem = {key: string} & (
  | {type: 'heading'; sectionName: SectionName}
  | {type: 'draft'; draft: EditorDraft}
  | {type: 'recipe'; recipe: RecipeSummary; hasDraft: boolean}
);

interface ListContent {
  drafts: EditorDraft[];
  ownRecipes: RecipeSummary[];
  archivedRecipes: RecipeSummary[];
}

const buildSection = (sectionName: SectionName, items: ListItem[]): ListItem[] =>
  items.length === 0 ? [] : [{type: 'heading', key: `heading:${sectionName}`, sectionName}, ...items];

/** The draft of a saved recipe is a mark on that recipe, not a row of its own. */
export const buildListItems = ({drafts, ownRecipes, archivedRecipes}: ListContent): ListItem[] => {
  const savedIds = new Set(ownRecipes.map(({id}) => id));
  const draftIds = new Set(drafts.map(({recipeId}) => recipeId));
  const toRecipeItem = (recipe: RecipeSummary): ListItem => ({
    type: 'recipe',
    key: `recipe:${recipe.id}`,
    recipe,
    hasDraft: draftIds.has(recipe.id),
  });
  const draftItems = drafts
    .filter(({recipeId}) => !savedIds.has(recipeId))
    .map((draft): ListItem => ({type: 'draft', key: `draft:${draft.recipeId}`, draft}));
  return [
    ...buildSection('drafts', draftItems),
    ...buildSection('recipes', ownRecipes.map(toRecipeItem)),
    ...buildSection('archived', archivedRecipes.map(toRecipeItem)),
  ];
};
