import {useRef, useState} from 'react';
import {useAppDispatch} from '../../redux/hooks/storeHooks';
import {searchOnline, type OnlineSearchResult} from '../../redux/thunks/ownRecipeThunks';

type SearchState = {text: string} & (OnlineSearchResult | {status: 'searching'});

/** `search` is `null` before the first submission. A reply to an earlier submission is dropped. */
export const useOnlineSearch = () => {
  const dispatch = useAppDispatch();
  const [search, setSearch] = useState<SearchState | null>(null);
  const pendingText = useRef<string | null>(null);

  const submitSearch = async (typedText: string) => {
    const text = typedText.trim();
    if (text === '' || text === pendingText.current) {
      return;
    }
    pendingText.current = text;
    setSearch({text, status: 'searching'});
    const result = await dispatch(searchOnline(text));
    if (pendingText.current === text) {
      pendingText.current = null;
      setSearch({text, ...result});
    }
  };

  return {search, submitSearch};
};
