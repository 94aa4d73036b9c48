import {useEffect, useState} from 'react';

export const DOUBLE_TAP_INTERVAL_MS = 400;

/** False just after mount, while the second tap of a double tap could land on a control that has appeared under it. */
export const useIsPastDoubleTap = (): boolean => {
  const [isPast, setIsPast] = useState(false);
  useEffect(() => {
    const timeout = setTimeout(() => setIsPast(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeout);
  }, []);
  return isPast;
};
