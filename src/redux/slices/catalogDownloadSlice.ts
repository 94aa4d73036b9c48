import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {CatalogSyncProgress, CatalogSyncResult} from '../../catalogSync/syncStatus';

export interface CatalogDownloadState {
  isRunning: boolean;
  /** Of the current or last run; `null` until it has something to download. */
  progress: CatalogSyncProgress | null;
  /** Of the last run; `null` while one is running. */
  result: CatalogSyncResult | null;
}

const initialState: CatalogDownloadState = {isRunning: false, progress: null, result: null};

export const catalogDownloadSlice = createSlice({
  name: 'catalogDownload',
  initialState,
  reducers: {
    downloadStarted: () => ({...initialState, isRunning: true}),
    downloadProgressed: (state, {payload}: PayloadAction<CatalogSyncProgress>) => {
      state.progress = payload;
    },
    downloadEnded: (state, {payload}: PayloadAction<CatalogSyncResult>) => {
      state.isRunning = false;
      state.result = payload;
    },
  },
});

export const {downloadStarted, downloadProgressed, downloadEnded} = catalogDownloadSlice.actions;
