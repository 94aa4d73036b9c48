import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {RecipeCarousel} from '../../components/RecipeCarousel';
import {SectionHeader} from '../../components/SectionHeader';
import type {Category} from '../../domain/recipe/recipe';
import {useGetCategoryRecipesQuery} from '../../redux/endpoints/recipeEndpoints';

interface Props {
  category: Category;
  onRecipePress: (recipeId: string) => void;
}

export const CategoryRow = ({category, onRecipePress}: Props) => {
  const {t} = useTranslation();
  const {data: recipes} = useGetCategoryRecipesQuery(category);
  if (!recipes?.length) {
    return null;
  }
  return (
    <View>
      <SectionHeader title={t(`category.${category}`)} />
      <RecipeCarousel recipes={recipes} onRecipePress={onRecipePress} />
    </View>
  );
};
