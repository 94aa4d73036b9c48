import type {RecipeSummary} from '../../domain/recipe/recipe';
import {useGetDraftsQuery} from '../../redux/endpoints/ownRecipeEndpoints';

/** Whether the editor holds unsaved changes to `recipe`. */
export const useHasDraft = ({id, source}: RecipeSummary): boolean =>
  useGetDraftsQuery(undefined, {
    skip: source === 'catalog',
    selectFromResult: ({data = []}) => ({hasDraft: data.some(({recipeId}) => recipeId === id)}),
  }).hasDraft;
