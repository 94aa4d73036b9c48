import {useEffect, useState} from 'react';
import type {Services} from '../redux/services';
import {startSession, type Session} from './startSession';

type SessionState = {status: 'starting'} | {status: 'ready'; session: Session} | {status: 'failed'; error: unknown};

/** Starts a session, and closes it on unmount. */
export const useSession = (services: Services) => {
  const [state, setState] = useState<SessionState>({status: 'starting'});
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    const sessionPromise = startSession(services);
    sessionPromise.then(
      (session) => setState({status: 'ready', session}),
      (error: unknown) => setState({status: 'failed', error}),
    );
    return () => {
      sessionPromise.then(({close}) => close()).catch(() => undefined);
    };
  }, [services, attemptCount]);

  return {state, retry: () => setAttemptCount(attemptCount + 1)};
};
