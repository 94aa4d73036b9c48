import {erasePersonalData} from '../../backup/erasePersonalData';
import {DEFAULT_SETTINGS} from '../../domain/settings/settings';
import {ALL_TAGS, baseApi} from '../endpoints/baseApi';
import {settingsChanged} from '../slices/settingsSlice';
import {createAppThunk} from './createAppThunk';

/** Keeps the catalog. Invalidating `Timer` is what cancels the scheduled notifications. */
export const deleteAllPersonalData = createAppThunk('personalData/deleteAll', (_: void, {dispatch, extra}) =>
  erasePersonalData(extra, () => {
    dispatch(settingsChanged(DEFAULT_SETTINGS));
    dispatch(baseApi.util.invalidateTags([...ALL_TAGS]));
  }),
);
