import {skipToken} from '@reduxjs/toolkit/query';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {IconDisc} from '../../components/IconDisc';
import {formatDuration} from '../../domain/recipe/formatDuration';
import {QUICK_CRAVING} from '../../domain/search/cravingWords';
import {MAX_TOTAL_MIN_OPTIONS, type Search} from '../../domain/search/search';
import {normalizeText} from '../../domain/text/normalizeText';
import {useGetSearchSuggestionsQuery} from '../../redux/endpoints/searchEndpoints';
import {spacing} from '../../styles/tokens';
import {listSelectedOptions} from './filterOptions';
import type {UpdateSearch} from './useSearchState';

const [SHORTEST_MAX_TOTAL_MIN] = MAX_TOTAL_MIN_OPTIONS;

interface Props {
  search: Search;
  onSearchChange: UpdateSearch;
}

/** More compact than `MessageState`, whose title and buttons the open keyboard would cover. */
export const EmptyResults = ({search, onSearchChange}: Props) => {
  const {t} = useTranslation();
  const {currentData: suggestions} = useGetSearchSuggestionsQuery(search.query.trim() === '' ? skipToken : search);
  const spelling = suggestions?.spelling;
  const hasFilters = listSelectedOptions(t, search.filters).length > 0;
  return (
    <View style={styles.block}>
      <View style={styles.message}>
        <IconDisc icon="magnify" size={56} />
        <View style={styles.text}>
          <AppText role="heading" aria-live="polite" variant="headlineSmall">
            {t('search.noResult.title')}
          </AppText>
          <AppText color="onSurfaceVariant">
            {hasFilters ? t('search.noResult.withFilters') : t(`search.noResult.hint.${search.searchMode}`)}
          </AppText>
        </View>
      </View>
      {QUICK_CRAVING.test(normalizeText(search.query)) && (
        <Button
          label={t('search.filters.maxDuration', {duration: formatDuration(SHORTEST_MAX_TOTAL_MIN)})}
          onPress={() => onSearchChange({query: '', filters: {...search.filters, maxTotalMin: SHORTEST_MAX_TOTAL_MIN}})}
        />
      )}
      {spelling && (
        <Button
          label={t('search.noResult.spelling', {query: spelling.query})}
          onPress={() => onSearchChange({query: spelling.query})}
        />
      )}
      {suggestions?.otherModes.map(({searchMode, totalCount}) => (
        <Button
          key={searchMode}
          variant="tonal"
          label={t(`search.noResult.otherMode.${searchMode}`, {totalCount})}
          onPress={() => onSearchChange({searchMode})}
        />
      ))}
      <Button
        variant="outlined"
        label={t(hasFilters ? 'search.filters.clear' : 'search.noResult.showAll')}
        onPress={() => onSearchChange(hasFilters ? {filters: {}} : {query: ''})}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  block: {gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm},
  message: {flexDirection: 'row', alignItems: 'center', gap: spacing.lg, marginBottom: spacing.sm},
  text: {flex: 1},
});
