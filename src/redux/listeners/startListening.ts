import type {TypedStartListening} from '@reduxjs/toolkit';
import type {AppDispatch, RootState} from '../rootReducer';
import type {StoreServices} from '../services';

export type StartListening = TypedStartListening<RootState, AppDispatch, StoreServices>;
