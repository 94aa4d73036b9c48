import {useTranslation} from 'react-i18next';
import {createId} from '../../device/createId';
import {buildBlankIngredientRow, buildBlankStepRow} from '../../domain/editor/buildForm';
import {isBlankRow} from '../../domain/editor/compareContent';
import type {RowListName} from '../../domain/editor/recipeForm';
import {useAppDispatch} from '../../redux/hooks/storeHooks';
import {showUndoSnackbar} from '../../redux/slices/snackbarSlice';
import {useEditorStore} from './editorContext';

const BLANK_ROW_BUILDERS = {ingredients: buildBlankIngredientRow, steps: buildBlankStepRow};

export const useRowActions = (listName: RowListName) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {actions, getState} = useEditorStore();

  const addRow = () => actions.rowAdded({listName, row: BLANK_ROW_BUILDERS[listName](createId())});

  /** Offers Undo when the row held text. */
  const removeRow = (rowId: string) => {
    const rows = getState().content.form[listName];
    const index = rows.findIndex(({id}) => id === rowId);
    const row = rows[index];
    if (!row) {
      return;
    }
    actions.rowRemoved({listName, index});
    if (!isBlankRow(row)) {
      dispatch(showUndoSnackbar(t(`editor.${listName}.removed`), () => actions.rowRestored({listName, row, index})));
    }
  };

  return {addRow, removeRow};
};
