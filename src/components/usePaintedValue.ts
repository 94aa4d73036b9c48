import {startTransition, useEffect, useState} from 'react';

/**
 * `value` as of the last frame that reached the screen, and `undefined` before the first. It lets a slow phone draw
 * what the user can see at once, and what lies off screen afterwards.
 */
export const usePaintedValue = <Value extends string | number | boolean>(value: Value): Value | undefined => {
  const [paintedValue, setPaintedValue] = useState<Value>();
  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout>;
    // A timeout set in an animation frame runs after that frame is drawn.
    const frame = requestAnimationFrame(() => {
      timeout = setTimeout(() => startTransition(() => setPaintedValue(value)));
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timeout);
    };
  }, [value]);
  return paintedValue;
};

export const useHasPainted = (): boolean => usePaintedValue(true) === true;
