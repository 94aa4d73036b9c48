import {Vibration} from 'react-native';
import type {NotificationScheduler} from '../../device/notificationScheduler';
import {createTaskQueue} from '../../domain/concurrency/taskQueue';
import type {RecipeTimer} from '../../domain/timer/timer';
import {formatTimerStep} from '../../i18n/formatTimerStep';
import {getLanguage, i18n} from '../../i18n/i18n';
import {baseApi} from '../endpoints/baseApi';
import {timerApi} from '../endpoints/timerEndpoints';
import {appForegrounded} from '../slices/appStateSlice';
import type {StartListening} from './startListening';

const {getTimers, startTimer} = timerApi.endpoints;

const VIBRATION_PATTERN_MS = [0, 600, 300, 600, 300, 600];
// A timer that ended longer ago than this ended in the background, where its notification already rang.
const MAX_ANNOUNCEMENT_DELAY_MS = 5000;

const hasJustEnded = ({state, endsAt}: RecipeTimer) =>
  state === 'done' && Date.now() - Date.parse(endsAt) < MAX_ANNOUNCEMENT_DELAY_MS;

/**
 * Leaves one notification for each running timer. A done timer keeps its own while it is about to play its sound,
 * and in the background, where nothing else tells the user.
 */
const reconcileNotifications = async (
  notifications: NotificationScheduler,
  timers: RecipeTimer[],
  isForeground: boolean,
) => {
  const runningTimers = timers.filter(({state}) => state === 'running');
  const notifiedTimers = timers.filter(
    (timer) => timer.state === 'running' || hasJustEnded(timer) || (timer.state === 'done' && !isForeground),
  );
  const staleIds = (await notifications.listIds()).filter((id) => !notifiedTimers.some((timer) => timer.id === id));
  await Promise.all(staleIds.map((id) => notifications.cancel(id)));

  if (runningTimers.length > 0 && (await notifications.getPermission()) === 'granted') {
    const title = i18n.t('timer.doneTitle');
    await Promise.all(
      runningTimers.map((timer) =>
        notifications.schedule({id: timer.id, title, body: formatTimerStep(timer), date: new Date(timer.endsAt)}),
      ),
    );
  }
};

const findJustEndedTimers = (timers: RecipeTimer[], previousTimers: RecipeTimer[]) =>
  timers.filter(
    (timer) => hasJustEnded(timer) && previousTimers.some(({id, state}) => id === timer.id && state === 'running'),
  );

export const registerTimerListeners = (startListening: StartListening) => {
  const enqueueReconciliation = createTaskQueue();
  startListening({
    matcher: getTimers.matchFulfilled,
    effect: ({payload: timers}, {extra, getState}) =>
      enqueueReconciliation(() =>
        reconcileNotifications(extra.notifications, timers, getState().appState.isForeground),
      ),
  });

  // Reads the timers again when the next one ends, which is what marks it as done.
  startListening({
    matcher: getTimers.matchFulfilled,
    effect: async ({payload: timers}, {cancelActiveListeners, delay, dispatch}) => {
      cancelActiveListeners();
      const endTimes = timers.filter(({state}) => state === 'running').map(({endsAt}) => Date.parse(endsAt));
      if (endTimes.length > 0) {
        await delay(Math.min(...endTimes) - Date.now());
        dispatch(baseApi.util.invalidateTags(['Timer']));
      }
    },
  });

  startListening({
    matcher: getTimers.matchFulfilled,
    effect: async ({payload: timers}, {extra, getOriginalState, getState}) => {
      const endedTimers = findJustEndedTimers(timers, getTimers.select()(getOriginalState()).data ?? []);
      const {appState, settings} = getState();
      if (endedTimers.length > 0 && appState.isForeground) {
        Vibration.vibrate(VIBRATION_PATTERN_MS);
        const text = [i18n.t('timer.doneTitle'), ...endedTimers.map(formatTimerStep)].join('. ');
        await extra.speech.speak({text, language: getLanguage(), rate: settings.voiceRate});
      }
    },
  });

  // The timer is already running while the system asks.
  startListening({
    matcher: startTimer.matchFulfilled,
    effect: async (_action, {dispatch, extra}) => {
      if ((await extra.notifications.getPermission()) === 'undetermined') {
        await extra.notifications.requestPermission(i18n.t('timer.channelName'));
      }
      dispatch(baseApi.util.invalidateTags(['NotificationPermission', 'Timer']));
    },
  });

  // JavaScript timeouts do not run in the background, and the user may have changed the permission meanwhile.
  startListening({
    actionCreator: appForegrounded,
    effect: (_action, {dispatch}) => {
      dispatch(baseApi.util.invalidateTags(['NotificationPermission', 'Timer']));
    },
  });
};
