import {createAsyncThunk, type ThunkAction, type UnknownAction} from '@reduxjs/toolkit';
import type {AppDispatch, RootState} from '../rootReducer';
import type {StoreServices} from '../services';

/** The services are `extra`. A rejection shows a snackbar, so callers handle only the outcomes that they expect. */
export const createAppThunk = createAsyncThunk.withTypes<{
  state: RootState;
  dispatch: AppDispatch;
  extra: StoreServices;
}>();

export type AppThunk<Result = void> = ThunkAction<Result, RootState, StoreServices, UnknownAction>;
