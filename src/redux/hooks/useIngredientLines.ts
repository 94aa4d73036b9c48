import {useMemo} from 'react';
import {buildIngredientLines, type IngredientLine} from '../../domain/recipe/ingredientLines';
import type {Recipe} from '../../domain/recipe/recipe';
import {useLanguage} from '../../i18n/i18n';
import {useGlossary} from '../endpoints/recipeEndpoints';

export const useIngredientLines = (recipe: Recipe, servings: number): IngredientLine[] => {
  const glossary = useGlossary();
  const language = useLanguage();
  return useMemo(
    () => buildIngredientLines(recipe, {servings, glossary, language}),
    [recipe, servings, glossary, language],
  );
};
