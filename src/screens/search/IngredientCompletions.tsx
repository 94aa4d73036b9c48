import {useTranslation} from 'react-i18next';
import {Chip} from '../../components/Chip';
import {ChipScroller} from '../../components/ChipScroller';
import type {SearchFilters} from '../../domain/search/search';
import {useGetIngredientCompletionsQuery} from '../../redux/endpoints/searchEndpoints';

interface Props {
  query: string;
  filters: SearchFilters;
  onQueryChange: (query: string) => void;
}

export const IngredientCompletions = ({query, filters, onQueryChange}: Props) => {
  const {t} = useTranslation();
  const {data: completions} = useGetIngredientCompletionsQuery({query, filters});
  if (!completions?.length) {
    return null;
  }
  return (
    // The key resets the horizontal offset, so that the best completion is in view.
    <ChipScroller key={completions[0]?.query}>
      {completions.map((completion) => (
        <Chip
          key={completion.name}
          role="button"
          label={completion.name}
          accessibilityLabel={t('search.completionLabel', {name: completion.name})}
          trailingIcon="plus"
          // The comma ends the term, so the next keystroke starts another ingredient.
          onPress={() => onQueryChange(`${completion.query}, `)}
        />
      ))}
    </ChipScroller>
  );
};
