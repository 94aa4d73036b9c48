import {isRejected} from '@reduxjs/toolkit';
import {i18n} from '../../i18n/i18n';
import {toAppError} from '../appError';
import {baseApi} from '../endpoints/baseApi';
import {snackbarShown} from '../slices/snackbarSlice';
import type {StartListening} from './startListening';

const QUERY_REJECTED = `${baseApi.reducerPath}/executeQuery/rejected`;
const MUTATION_REJECTED = `${baseApi.reducerPath}/executeMutation/rejected`;

/** The one place where a failed mutation or thunk becomes a message. A failed query is its screen's error state. */
export const registerErrorListeners = (startListening: StartListening) => {
  startListening({
    predicate: (action) => isRejected(action) && action.type !== QUERY_REJECTED && !action.meta.aborted,
    effect: ({type, payload, error}, {dispatch}) => {
      const fallbackKey = type === MUTATION_REJECTED ? 'errors.writeFailed' : 'errors.unexpected';
      const isStorageFull = toAppError(payload ?? error).kind === 'storageFull';
      dispatch(snackbarShown({message: i18n.t(isStorageFull ? 'errors.storageFull' : fallbackKey)}));
    },
  });
};
