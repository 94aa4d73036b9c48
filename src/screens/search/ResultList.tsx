import {useScrollToTop} from '@react-navigation/native';
import {memo, useEffect, useMemo, useRef} from 'react';
import {FlatList, Keyboard, StyleSheet} from 'react-native';
import {QueryPlaceholder} from '../../components/QueryPlaceholder';
import type {Search, SearchResult} from '../../domain/search/search';
import {useSearchRecipesInfiniteQuery} from '../../redux/endpoints/searchEndpoints';
import {spacing} from '../../styles/tokens';
import {EmptyResults} from './EmptyResults';
import {ResultCard} from './ResultCard';
import {SearchControls} from './SearchControls';
import type {UpdateSearch} from './useSearchState';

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
  const displayedSearchKey = JSON.stringify(firstPage?.search);
  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [displayedSearchKey]);

  if (!firstPage || isError) {
    return <QueryPlaceholder query={resultsQuery} />;
  }
  const {search: displayedSearch, totalCount} = firstPage;
  return (
    // FlashList recycles rows, which leaves their focus order different from the sort order.
    <FlatList
      ref={listRef}
      testID="search-results"
      data={results}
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
      onEndReached={hasNextPage && !isFetching ? () => void fetchNextPage() : undefined}
      onEndReachedThreshold={1.5}
      onScrollBeginDrag={Keyboard.dismiss}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={7}
      windowSize={5}
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  content: {paddingBottom: spacing.sm},
});
