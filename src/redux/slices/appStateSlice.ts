import {createSlice} from '@reduxjs/toolkit';

export const appStateSlice = createSlice({
  name: 'appState',
  initialState: {isForeground: true},
  reducers: {
    appForegrounded: (state) => {
      state.isForeground = true;
    },
    appBackgrounded: (state) => {
      state.isForeground = false;
    },
  },
});

export const {appForegrounded, appBackgrounded} = appStateSlice.actions;
