import {useCallback, useRef} from 'react';
import {createId} from '../../device/createId';
import type {DatedSlot} from '../../domain/plan/planEntry';
import {addDish} from '../thunks/planThunks';
import {useAppDispatch, useSetting} from './storeHooks';

interface PlanRequest extends DatedSlot {
  recipeId: string;
  /** By default the household size, else the recipe's servings. */
  servings?: number;
}

/** The function resolves to whether the recipe was added, and shows the message of a refusal or a failure itself. */
export const useAddToPlan = (): ((request: PlanRequest) => Promise<boolean>) => {
  const dispatch = useAppDispatch();
  const householdSize = useSetting('householdSize');
  // The second tap of a double tap would otherwise be refused, with a message, as a duplicate.
  const isPendingRef = useRef(false);

  return useCallback(
    async ({recipeId, date, slot, servings}) => {
      if (isPendingRef.current) {
        return false;
      }
      isPendingRef.current = true;
      const isAdded = await dispatch(
        addDish({id: createId(), recipeId, date, slot, servings: servings ?? householdSize}),
      );
      isPendingRef.current = false;
      return isAdded;
    },
    [dispatch, householdSize],
  );
};
