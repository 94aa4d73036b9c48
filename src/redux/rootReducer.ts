import {combineSlices, type ThunkDispatch, type UnknownAction} from '@reduxjs/toolkit';
import {baseApi} from './endpoints/baseApi';
import type {StoreServices} from './services';
import {appStateSlice} from './slices/appStateSlice';
import {catalogDownloadSlice} from './slices/catalogDownloadSlice';
import {settingsSlice} from './slices/settingsSlice';
import {snackbarSlice} from './slices/snackbarSlice';

export const rootReducer = combineSlices(baseApi, appStateSlice, catalogDownloadSlice, settingsSlice, snackbarSlice);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, StoreServices, UnknownAction>;
