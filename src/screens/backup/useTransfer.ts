import {useEffect, useRef, useState} from 'react';
import type {TransferProgress} from '../../backup/processWithProgress';

interface DispatchedThunk<Result> {
  abort: () => void;
  unwrap: () => Promise<Result>;
}

/** Runs one thunk at a time, and aborts it when the screen closes. */
export const useTransfer = () => {
  const runningThunk = useRef<DispatchedThunk<unknown> | null>(null);
  const [isRunning, setIsRunning] = useState(false);
  const [progress, setProgress] = useState<TransferProgress | null>(null);
  useEffect(() => () => runningThunk.current?.abort(), []);

  /** Resolves to `null` when another thunk is running, or after a failure, which the snackbar already shows. */
  const runTransfer = async <Result>(
    dispatchThunk: (onProgress: (progress: TransferProgress) => void) => DispatchedThunk<Result>,
  ): Promise<Result | null> => {
    if (runningThunk.current) {
      return null;
    }
    const thunk = dispatchThunk(setProgress);
    runningThunk.current = thunk;
    setProgress(null);
    setIsRunning(true);
    const result = await thunk.unwrap().catch(() => null);
    runningThunk.current = null;
    setIsRunning(false);
    return result;
  };

  return {isRunning, progress, runTransfer};
};
