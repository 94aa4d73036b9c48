import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Chip, ChipGroup} from '../../components/Chip';
import {ChipScroller} from '../../components/ChipScroller';
import {LiveText} from '../../components/LiveText';
import {SEARCH_MODES, type Search, type SearchFilters} from '../../domain/search/search';
import {spacing} from '../../styles/tokens';
import {FilterButton} from './FilterButton';
import {listSelectedOptions} from './filterOptions';
import {IngredientCompletions} from './IngredientCompletions';
import {MoodTagChips} from './MoodTagChips';
import {SortButton} from './SortButton';
import type {UpdateSearch} from './useSearchState';

interface Props {
  search: Search;
  /** The search of the results on display. Secondary queries follow it, so they never delay the results. */
  displayedSearch: Search;
  totalCount: number;
  onSearchChange: UpdateSearch;
}

export const SearchControls = ({search, displayedSearch, totalCount, onSearchChange}: Props) => {
  const {t} = useTranslation();
  const selectedOptions = listSelectedOptions(t, search.filters);
  const changeQuery = (query: string) => onSearchChange({query});
  const changeFilters = (filters: SearchFilters) => onSearchChange({filters});
  const canComplete = displayedSearch.searchMode === 'ingredient' && displayedSearch.query !== '' && totalCount > 0;

  return (
    <View style={styles.controls}>
      <ChipScroller>
        {SEARCH_MODES.map((searchMode) => (
          <Chip
            key={searchMode}
            role="radio"
            label={t(`search.mode.${searchMode}`)}
            isSelected={searchMode === search.searchMode}
            onPress={() => onSearchChange({searchMode})}
          />
        ))}
      </ChipScroller>
      {search.searchMode === 'craving' && <MoodTagChips query={search.query} onQueryChange={changeQuery} />}
      {canComplete && (
        <IngredientCompletions
          query={displayedSearch.query}
          filters={displayedSearch.filters}
          onQueryChange={changeQuery}
        />
      )}
      <View style={styles.toolbar}>
        <LiveText variant="bodySmall" color="onSurfaceVariant" style={styles.count}>
          {t('search.resultCount', {count: totalCount})}
        </LiveText>
        <SortButton sortOrder={search.sortOrder} onSortOrderChange={(sortOrder) => onSearchChange({sortOrder})} />
        <FilterButton
          filters={search.filters}
          countedCriteria={displayedSearch}
          selectedCount={selectedOptions.length}
          totalCount={totalCount}
          onFiltersChange={changeFilters}
        />
      </View>
      {selectedOptions.length > 0 && (
        <View style={styles.selectedOptions}>
          <ChipGroup>
            {selectedOptions.map(({label, standaloneLabel = label, toggledFilters}) => (
              <Chip
                key={label}
                role="button"
                label={standaloneLabel}
                accessibilityLabel={t('search.filters.remove', {filter: standaloneLabel})}
                isSelected
                trailingIcon="close"
                onPress={() => changeFilters(toggledFilters)}
              />
            ))}
          </ChipGroup>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  controls: {paddingHorizontal: spacing.lg},
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
    marginRight: -spacing.xs,
  },
  count: {flexGrow: 1},
  selectedOptions: {marginBottom: spacing.sm},
});
