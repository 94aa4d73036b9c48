import {useMemo, useState} from 'react';
import {toggleValue} from '../domain/search/toggleValue';

export interface Checklist {
  checkedIndexes: number[];
  toggleIndex: (ingredientIndex: number) => void;
}

/** Held by the screen, so that several lists of one recipe share their check marks. */
export const useChecklist = (initialIndexes: number[] = []): Checklist => {
  const [checkedIndexes, setCheckedIndexes] = useState(initialIndexes);
  return useMemo(
    () => ({
      checkedIndexes,
      toggleIndex: (ingredientIndex) => setCheckedIndexes((indexes) => toggleValue(indexes, ingredientIndex)),
    }),
    [checkedIndexes],
  );
};
