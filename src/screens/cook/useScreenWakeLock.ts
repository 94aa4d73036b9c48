import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useAppDispatch} from '../../redux/hooks/storeHooks';
import {setScreenAwake} from '../../redux/thunks/deviceThunks';

/**
 * Follows focus, because a stack keeps covered screens mounted. Not `useFocusEffect`: when one Cook screen opens
 * another, it runs the old screen's cleanup after the new screen's effect.
 */
export const useScreenWakeLock = () => {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) {
      void dispatch(setScreenAwake(true));
      return () => void dispatch(setScreenAwake(false));
    }
  }, [dispatch, isFocused]);
};
