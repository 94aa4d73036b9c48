import type {RecipeTimer} from '../../domain/timer/timer';
import {timerApi} from '../endpoints/timerEndpoints';
import type {AppThunk} from './createAppThunk';

/** Ignores a notification whose timer is gone. Returns the function that unsubscribes. */
export const subscribeToTimerNotificationTaps =
  (onTap: (timer: RecipeTimer) => void): AppThunk<() => void> =>
  (dispatch, _getState, {notifications}) => {
    const reportTap = async (timerId: string) => {
      const {data: timers} = await dispatch(timerApi.endpoints.getTimers.initiate(undefined, {subscribe: false}));
      const timer = timers?.find(({id}) => id === timerId);
      if (timer) {
        onTap(timer);
      }
    };
    return notifications.subscribeToTaps((timerId) => void reportTap(timerId));
  };
