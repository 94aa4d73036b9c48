import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {RecipeCarousel} from '../../components/RecipeCarousel';
import {SectionHeader, SectionLink} from '../../components/SectionHeader';
import type {Category} from '../../domain/recipe/recipe';
import {useGetCategoryRecipesQuery} from '../../redux/endpoints/recipeEndpoints';

interface Props {
  category: Category;
  onRecipePress: (recipeId: string) => void;
  onSeeAll: () => void;
}

export const CategoryRow = ({category, onRecipePress, onSeeAll}: Props) => {
  const {t} = useTranslation();
  const {data: recipes} = useGetCategoryRecipesQuery(category);
  if (!recipes?.length) {
    return null;
  }
  const title = t(`category.${category}`);
  return (
    <View>
      <SectionHeader title={title}>
        <SectionLink
          label={t('home.seeAll')}
          accessibilityLabel={t('home.seeAllLabel', {category: title})}
          onPress={onSeeAll}
        />
      </SectionHeader>
      <RecipeCarousel recipes={recipes} onRecipePress={onRecipePress} />
    </View>
  );
};
