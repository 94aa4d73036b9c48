import {createSlice, nanoid, type PayloadAction} from '@reduxjs/toolkit';
import {i18n} from '../../i18n/i18n';

interface SnackbarContent {
  message: string;
  /** The one value in the store that is not serializable; this slice is never persisted. */
  action?: {label: string; onPress: () => void};
}

export type SnackbarMessage = SnackbarContent & {id: string};

const initialState: {current: SnackbarMessage | null} = {current: null};

export const snackbarSlice = createSlice({
  name: 'snackbar',
  initialState,
  reducers: {
    snackbarShown: {
      prepare: (content: SnackbarContent) => ({payload: {...content, id: nanoid()}}),
      reducer: (state, {payload}: PayloadAction<SnackbarMessage>) => {
        state.current = payload;
      },
    },
    snackbarDismissed: (state) => {
      state.current = null;
    },
  },
});

export const {snackbarShown, snackbarDismissed} = snackbarSlice.actions;

export const showUndoSnackbar = (message: string, onUndo: () => void) =>
  snackbarShown({message, action: {label: i18n.t('common.undo'), onPress: onUndo}});
