import {startOfTomorrow} from 'date-fns/startOfTomorrow';
import {useCallback, useSyncExternalStore} from 'react';
import {toLocalDate} from '../../domain/plan/planDates';
import {useAppSelector} from './storeHooks';

const getToday = () => toLocalDate(new Date());

const subscribeToMidnight = (onMidnight: () => void) => {
  let timeout: ReturnType<typeof setTimeout>;
  const scheduleNextMidnight = () => {
    timeout = setTimeout(() => {
      onMidnight();
      scheduleNextMidnight();
    }, startOfTomorrow().getTime() - Date.now());
  };
  scheduleNextMidnight();
  return () => clearTimeout(timeout);
};

/** The local date. Timeouts stop in the background, so a return to the foreground reads the clock again. */
export const useToday = (): string => {
  const isForeground = useAppSelector((state) => state.appState.isForeground);
  const subscribe = useCallback(
    (onChange: () => void) => (isForeground ? subscribeToMidnight(onChange) : () => undefined),
    [isForeground],
  );
  return useSyncExternalStore(subscribe, getToday);
};
