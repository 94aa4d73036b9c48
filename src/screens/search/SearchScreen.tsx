import {useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/Screen';
import type {TabScreenProps} from '../../navigation/routes';
import {RecipeSearch} from './RecipeSearch';

export const SearchScreen = ({navigation, route}: TabScreenProps<'Search'>) => {
  const {t} = useTranslation();
  const openRecipe = useCallback((recipeId: string) => navigation.navigate('Recipe', {recipeId}), [navigation]);

  // Each `category` param remounts the search, which resets its query, filters and scroll position.
  const category = route.params?.category;
  const [previousCategory, setPreviousCategory] = useState(category);
  const [resetCount, setResetCount] = useState(0);
  if (category !== previousCategory) {
    setPreviousCategory(category);
    setResetCount(category ? resetCount + 1 : resetCount);
  }
  // The param is cleared once read, so that the same category counts as a change the next time.
  useEffect(() => {
    if (category) {
      navigation.setParams({category: undefined});
    }
  }, [category, navigation]);

  return (
    <Screen title={t('tabs.Search')} keyboardBehavior="resize">
      <RecipeSearch key={resetCount} initialFilters={category && {categories: [category]}} onRecipePress={openRecipe} />
    </Screen>
  );
};
