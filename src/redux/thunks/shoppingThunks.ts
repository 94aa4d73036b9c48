import {createId} from '../../device/createId';
import type {ShoppingItem, ShoppingLine} from '../../domain/shopping/shoppingList';
import {capitalizeText} from '../../domain/text/capitalizeText';
import {i18n} from '../../i18n/i18n';
import {shoppingApi} from '../endpoints/shoppingEndpoints';
import {showUndoSnackbar} from '../slices/snackbarSlice';
import type {AppThunk} from './createAppThunk';

const {deleteShoppingItem, saveShoppingItem, setLineChecked} = shoppingApi.endpoints;

export const toggleShoppingLine =
  (weekStart: string, {key, isChecked, origin}: ShoppingLine): AppThunk =>
  (dispatch) => {
    if (origin.kind === 'item') {
      void dispatch(saveShoppingItem.initiate({...origin.item, isChecked: !isChecked}));
    } else {
      void dispatch(setLineChecked.initiate({weekStart, lineKey: key, totals: origin.totals, isChecked: !isChecked}));
    }
  };

/** Resolves to whether the item was saved. */
export const addShoppingItem =
  (weekStart: string, name: string): AppThunk<Promise<boolean>> =>
  async (dispatch) => {
    const createdAt = new Date().toISOString();
    const {error} = await dispatch(
      saveShoppingItem.initiate({id: createId(), weekStart, name: capitalizeText(name), isChecked: false, createdAt}),
    );
    return !error;
  };

/** Offers Undo. */
export const removeShoppingItem =
  (item: ShoppingItem): AppThunk<Promise<void>> =>
  async (dispatch) => {
    const {error} = await dispatch(deleteShoppingItem.initiate(item.id));
    if (!error) {
      dispatch(
        showUndoSnackbar(
          i18n.t('shopping.itemRemoved', {name: item.name}),
          () => void dispatch(saveShoppingItem.initiate(item)),
        ),
      );
    }
  };
