import {useMemo} from 'react';
import {mergeIngredients} from '../../domain/shopping/mergeIngredients';
import {buildShoppingSections} from '../../domain/shopping/shoppingList';
import {useLanguage} from '../../i18n/i18n';
import {recipeApi} from '../../redux/endpoints/recipeEndpoints';
import {useGetShoppingRecordsQuery} from '../../redux/endpoints/shoppingEndpoints';

/** `sections` waits for the glossary too, or every line would first appear in the wrong aisle. */
export const useShoppingSections = (weekStart: string) => {
  const language = useLanguage();
  const recordsQuery = useGetShoppingRecordsQuery(weekStart);
  const glossaryQuery = recipeApi.useGetGlossaryQuery();
  const records = recordsQuery.currentData;
  const glossary = glossaryQuery.data;
  // The query keeps `ingredients` identical while they are equal, so checking a line does not merge them again.
  const ingredients = records?.ingredients;
  const mergedLines = useMemo(
    () => ingredients && glossary && mergeIngredients(ingredients, glossary),
    [ingredients, glossary],
  );
  const sections = useMemo(
    () => mergedLines && records && buildShoppingSections(mergedLines, records, language),
    [mergedLines, records, language],
  );
  return {sections, query: recordsQuery.isError ? recordsQuery : glossaryQuery};
};
