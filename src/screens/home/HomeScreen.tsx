import {useScrollToTop} from '@react-navigation/native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {AppBarAction} from '../../components/AppBar';
import {QueryPlaceholder} from '../../components/QueryPlaceholder';
import {Screen} from '../../components/Screen';
import {usePaintedValue} from '../../components/usePaintedValue';
import {HOME_CATEGORIES} from '../../domain/recipe/recipe';
import type {TabScreenProps} from '../../navigation/routes';
import {useGetMainCoursesQuery} from '../../redux/endpoints/recipeEndpoints';
import {spacing} from '../../styles/tokens';
import {CatalogStatus} from './CatalogStatus';
import {CategoryRow} from './CategoryRow';
import {MomentSuggestion} from './MomentSuggestion';
import {TodayMeals} from './TodayMeals';

export const HomeScreen = ({navigation}: TabScreenProps<'Home'>) => {
  const {t} = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  const mainCoursesQuery = useGetMainCoursesQuery();
  const mainCourses = mainCoursesQuery.data;
  // The other rows start below the fold.
  const areAllRowsShown = usePaintedValue(mainCourses !== undefined);
  const openRecipe = (recipeId: string) => navigation.navigate('Recipe', {recipeId});

  return (
    <Screen
      title={t('app.name')}
      actions={
        <AppBarAction
          icon="cog-outline"
          label={t('home.openSettings')}
          onPress={() => navigation.navigate('Settings')}
        />
      }>
      {mainCourses ? (
        <ScrollView ref={scrollRef} contentContainerStyle={styles.page}>
          <CatalogStatus />
          {mainCourses.length > 0 && <MomentSuggestion mainCourses={mainCourses} onRecipePress={openRecipe} />}
          <TodayMeals navigation={navigation} />
          {HOME_CATEGORIES.slice(0, areAllRowsShown ? undefined : 1).map((category) => (
            <CategoryRow
              key={category}
              category={category}
              onRecipePress={openRecipe}
              onSeeAll={() => navigation.navigate('Search', {category})}
            />
          ))}
        </ScrollView>
      ) : (
        <QueryPlaceholder query={mainCoursesQuery} />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  page: {gap: spacing.md, padding: spacing.lg},
});
