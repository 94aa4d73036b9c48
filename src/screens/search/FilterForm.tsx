import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Switch} from 'react-native-paper';
import {AppText} from '../../components/AppText';
import {Chip, ChipGroup} from '../../components/Chip';
import {Touchable} from '../../components/Touchable';
import type {SearchCriteria, SearchFilters} from '../../domain/search/search';
import {useGetFilterCountsQuery} from '../../redux/endpoints/searchEndpoints';
import {MIN_TOUCH_SIZE, spacing} from '../../styles/tokens';
import {getFavoritesOption, listFilterSections, type FilterOption} from './filterOptions';

interface Props {
  filters: SearchFilters;
  /** The search whose counts decide which options are disabled. */
  countedCriteria: SearchCriteria;
  onFiltersChange: (filters: SearchFilters) => void;
}

/** The content of the filter sheet. It is mounted, and its counts are read, only while the sheet is open. */
export const FilterForm = ({filters, countedCriteria, onFiltersChange}: Props) => {
  const {t} = useTranslation();
  const {data: counts} = useGetFilterCountsQuery(countedCriteria);
  // A selected option stays enabled, so that it can be removed.
  const isDisabled = ({isSelected, getCount}: FilterOption) =>
    !isSelected && counts !== undefined && getCount(counts) === 0;
  const favoritesOption = getFavoritesOption(t, filters);
  const isFavoritesDisabled = isDisabled(favoritesOption);

  return (
    <View style={styles.form}>
      {listFilterSections(t, filters).map(({title, role, options}) => (
        <View key={title} style={styles.section}>
          <AppText role="heading" variant="titleSmall">
            {title}
          </AppText>
          <ChipGroup>
            {options.map((option) => (
              <Chip
                key={option.label}
                role={role}
                label={option.label}
                isSelected={option.isSelected}
                disabled={isDisabled(option)}
                onPress={() => onFiltersChange(option.toggledFilters)}
              />
            ))}
          </ChipGroup>
        </View>
      ))}
      <Touchable
        role="switch"
        aria-label={favoritesOption.label}
        aria-checked={favoritesOption.isSelected}
        disabled={isFavoritesDisabled}
        onPress={() => onFiltersChange(favoritesOption.toggledFilters)}
        style={styles.switchRow}>
        <AppText
          variant="titleSmall"
          color={isFavoritesDisabled ? 'onSurfaceDisabled' : 'onSurface'}
          style={styles.label}>
          {favoritesOption.label}
        </AppText>
        <View aria-hidden style={styles.switch}>
          <Switch value={favoritesOption.isSelected} disabled={isFavoritesDisabled} />
        </View>
      </Touchable>
    </View>
  );
};

const styles = StyleSheet.create({
  form: {gap: spacing.md},
  section: {gap: spacing.xs},
  switchRow: {minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  label: {flex: 1},
  switch: {pointerEvents: 'none', paddingRight: spacing.xs},
});
