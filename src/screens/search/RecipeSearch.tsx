import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SearchField} from '../../components/SearchField';
import type {SearchFilters} from '../../domain/search/search';
import {useGetRecipeCountQuery} from '../../redux/endpoints/searchEndpoints';
import {spacing} from '../../styles/tokens';
import {NoRecipesState} from './NoRecipesState';
import {ResultList} from './ResultList';
import {useSearchState} from './useSearchState';

interface Props {
  initialFilters?: SearchFilters;
  /** Must keep its identity between renders, or every card renders again. */
  onRecipePress: (recipeId: string) => void;
}

/** The content of the Search tab and of the planner's picker. */
export const RecipeSearch = ({initialFilters = {}, onRecipePress}: Props) => {
  const {t} = useTranslation();
  const {inputText, search, changeInputText, updateSearch} = useSearchState(initialFilters);
  const {data: recipeCount} = useGetRecipeCountQuery();
  if (recipeCount === 0) {
    return <NoRecipesState />;
  }
  return (
    <>
      <View style={styles.field}>
        <SearchField
          value={inputText}
          onChangeText={changeInputText}
          label={t('search.fieldLabel')}
          placeholder={t(`search.placeholder.${search.searchMode}`)}
        />
      </View>
      <ResultList search={search} onSearchChange={updateSearch} onRecipePress={onRecipePress} />
    </>
  );
};

const styles = StyleSheet.create({
  field: {paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.sm},
});
