import debounce from 'lodash.debounce';
import {useCallback, useEffect, useMemo, useState} from 'react';
import {DEFAULT_SEARCH, INPUT_DEBOUNCE_MS, type Search, type SearchFilters} from '../../domain/search/search';

export type UpdateSearch = (changes: Partial<Search>) => void;

/** `inputText` follows each keystroke, and `search.query` follows it after a pause or with any `updateSearch`. */
export const useSearchState = (initialFilters: SearchFilters) => {
  const [state, setState] = useState({inputText: '', search: {...DEFAULT_SEARCH, filters: initialFilters}});

  const updateSearch = useCallback<UpdateSearch>(
    (changes) =>
      setState(({inputText, search}) => {
        const query = changes.query ?? inputText;
        return {inputText: query, search: {...search, ...changes, query}};
      }),
    [],
  );
  const scheduleSearch = useMemo(() => debounce(() => updateSearch({}), INPUT_DEBOUNCE_MS), [updateSearch]);
  useEffect(() => () => scheduleSearch.cancel(), [scheduleSearch]);

  const changeInputText = (inputText: string) => {
    setState(({search}) => ({inputText, search}));
    scheduleSearch();
  };

  return {...state, changeInputText, updateSearch};
};
