import type {NewPlanEntry} from '../../database/planRepository';
import {
  MAX_ENTRIES_PER_SLOT,
  type DatedSlot,
  type PlacementResult,
  type PlanEntry,
  type PlannedDish,
  type SlotRefusal,
} from '../../domain/plan/planEntry';
import {i18n} from '../../i18n/i18n';
import {planApi} from '../endpoints/planEndpoints';
import {showUndoSnackbar, snackbarShown} from '../slices/snackbarSlice';
import type {AppThunk} from './createAppThunk';

const {addPlanEntry, deletePlanEntry, movePlanEntry} = planApi.endpoints;

export const showSlotRefusal = (refusal: SlotRefusal) =>
  snackbarShown({message: i18n.t(`plan.refusal.${refusal}`, {maxCount: MAX_ENTRIES_PER_SLOT})});

/** Resolves to whether the entry was placed. A failed write has no `data`, and has already shown its message. */
const reportPlacement =
  (mutation: Promise<{data?: PlacementResult}>): AppThunk<Promise<boolean>> =>
  async (dispatch) => {
    const {data} = await mutation;
    if (data && data.status !== 'placed') {
      dispatch(showSlotRefusal(data.status));
    }
    return data?.status === 'placed';
  };

export const addDish =
  (entry: NewPlanEntry): AppThunk<Promise<boolean>> =>
  (dispatch) =>
    dispatch(reportPlacement(dispatch(addPlanEntry.initiate(entry))));

export const moveDish =
  (entry: PlanEntry, destination: DatedSlot): AppThunk<Promise<boolean>> =>
  (dispatch) =>
    dispatch(reportPlacement(dispatch(movePlanEntry.initiate({entry, destination}))));

/** Offers Undo, which restores the position and the servings. */
export const removeDish =
  ({recipe, ...entry}: PlannedDish): AppThunk<Promise<void>> =>
  async (dispatch) => {
    const {error} = await dispatch(deletePlanEntry.initiate(entry.id));
    if (!error) {
      dispatch(
        showUndoSnackbar(i18n.t('plan.removed', {recipeName: recipe.name}), () => void dispatch(addDish(entry))),
      );
    }
  };
