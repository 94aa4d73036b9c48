import {skipToken} from '@reduxjs/toolkit/query';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {IconDisc} from '../../components/IconDisc';
import type {Search} from '../../domain/search/search';
import {useGetSearchSuggestionsQuery} from '../../redux/endpoints/searchEndpoints';
import {spacing} from '../../styles/tokens';
import {listSelectedOptions} from './filterOptions';
import type {UpdateSearch} from './useSearchState';

interface Props {
  search: Search;
  onSearchChange: UpdateSearch;
}

/** More compact than `MessageBlock`, whose title and buttons the open keyboard would cover. */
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
