import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useAppDispatch} from '../../redux/hooks/storeHooks';
import {setScreenAwake} from '../../redux/thunks/deviceThunks';

/** Follows focus rather than mounting, because a stack keeps the screens under the top one mounted. */
export const useScreenAwake = () => {
  const dispatch = useAppDispatch();
  useFocusEffect(
    useCallback(() => {
      void dispatch(setScreenAwake(true));
      return () => void dispatch(setScreenAwake(false));
    }, [dispatch]),
  );
};
