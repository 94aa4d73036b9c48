import {useEffect, useRef} from 'react';
import {getDefaultWeekStart, getWeekStart} from '../../domain/plan/planDates';
import type {TabScreenProps} from '../../navigation/routes';
import {useAppDispatch, useSetting} from '../../redux/hooks/storeHooks';
import {settingsChanged} from '../../redux/slices/settingsSlice';

/** The Monday of the week on display: the route's `weekStart`, else the last week viewed unless that is past. */
export const useDisplayedWeek = ({route, navigation}: TabScreenProps<'Planner'>, today: string): string => {
  const dispatch = useAppDispatch();
  const lastWeekViewed = useSetting('lastWeekViewed');
  const requestedWeekStart = route.params?.weekStart;

  useEffect(() => {
    if (requestedWeekStart !== undefined) {
      dispatch(settingsChanged({lastWeekViewed: requestedWeekStart}));
    }
  }, [dispatch, requestedWeekStart]);

  // A planner left open into a new week moves on, as it would after a restart.
  const currentWeekStart = getWeekStart(today);
  const knownWeekStartRef = useRef(currentWeekStart);
  useEffect(() => {
    if (knownWeekStartRef.current !== currentWeekStart) {
      knownWeekStartRef.current = currentWeekStart;
      navigation.setParams({weekStart: undefined});
    }
  }, [navigation, currentWeekStart]);

  return requestedWeekStart ?? getDefaultWeekStart(lastWeekViewed, today);
};
