import {useDispatch, useSelector} from 'react-redux';
import type {Settings} from '../../domain/settings/settings';
import type {AppDispatch, RootState} from '../rootReducer';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export const useSetting = <Key extends keyof Settings>(key: Key): Settings[Key] =>
  useAppSelector((state) => state.settings[key]);
