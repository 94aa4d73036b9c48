import {useScrollToTop} from '@react-navigation/native';
import {memo, useEffect, useMemo, useRef} from 'react';
import {FlatList, Keyboard, StyleSheet} from 'react-native';
import {usePaintedValue} from '../../components/usePaintedValue';
import {QueryPlaceholder} from '../../components/QueryPlaceholder';
import type {Search, SearchResult} from '../../domain/search/search';
import {useSearchRecipesInfiniteQuery} from '../../redux/endpoints/searchEndpoints';
import {spacing} from '../../styles/tokens';
import {EmptyResults} from './EmptyResults';
import {ResultCard} from './ResultCard';
import {SearchControls} from './SearchControls';
import type {UpdateSearch} from './useSearchState';

// One screenful.
const FIRST_CARD_COUNT = 5;

interface Props {
  search: Search;
  onSearchChange: UpdateSearch;
  onRecipePress: (recipeId: string) => void;
}

/** Memoized, so that a keystroke renders only the field. */
export const ResultList = memo(function ResultList({search, onSearchChange, onRecipePress}: Props) {
  const listRef = useRef<FlatList<SearchResult>>(null);
  useScrollToTop(listRef);
  // `data` holds the previous search's pages until the first page of `search` is read.
  const resultsQuery = useSearchRecipesInfiniteQuery(search);
  const {data, hasNextPage, isFetching, isError, fetchNextPage} = resultsQuery;
  const results = useMemo(() => data?.pages.flatMap(({recipes}) => recipes), [data]);
  const firstPage = data?.pages[0];

  // Compared by value: a refetch or a further page of the same search keeps the scroll position.
  const displayedSearchKey = JSON.stringify(firstPage?.search ?? null);
  const hasPainted = usePaintedValue(displayedSearchKey) === displayedSearchKey;
  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [displayedSearchKey]);

  if (!firstPage || isError) {
    return <QueryPlaceholder query={resultsQuery} />;
  }
  const {search: displayedSearch, totalCount} = firstPage;
  return (
    <FlatList
      ref={listRef}
      testID="search-results"
      data={hasPainted ? results : results?.slice(0, FIRST_CARD_COUNT)}
      keyExtractor={({id}) => id}
      renderItem={({item}) => <ResultCard result={item} query={displayedSearch.query} onPress={onRecipePress} />}
      // The controls scroll away: pinned, they would leave no room for results above a small phone's keyboard.
      ListHeaderComponent={
        <SearchControls
          search={search}
          displayedSearch={displayedSearch}
          totalCount={totalCount}
          onSearchChange={onSearchChange}
        />
      }
      ListEmptyComponent={<EmptyResults search={displayedSearch} onSearchChange={onSearchChange} />}
      onEndReached={hasPainted && hasNextPage && !isFetching ? () => void fetchNextPage() : undefined}
      onEndReachedThreshold={1.5}
      onScrollBeginDrag={Keyboard.dismiss}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={FIRST_CARD_COUNT}
      windowSize={5}
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  content: {paddingBottom: spacing.sm},
});
