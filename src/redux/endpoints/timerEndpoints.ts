import {deleteTimer, insertTimer, listTimers, updateTimer} from '../../database/timerRepository';
import {createId} from '../../device/createId';
import type {NotificationPermission} from '../../device/notificationScheduler';
import {startClock, type ActiveTimer, type RecipeTimer, type TimerCommand} from '../../domain/timer/timer';
import {baseApi, createQueryFn} from './baseApi';

type TimerRequest = Pick<ActiveTimer, 'recipeId' | 'stepId' | 'servings'> & {timerMin: number};

// These only touch the database. The timer listeners keep notifications in step with every read of getTimers.
export const timerApi = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    getTimers: builder.query<RecipeTimer[], void>({
      queryFn: createQueryFn(({database}) => listTimers(database, Date.now())),
      providesTags: ['Timer'],
    }),
    startTimer: builder.mutation<void, TimerRequest>({
      queryFn: createQueryFn(({database}, {timerMin, ...step}) =>
        insertTimer(database, {id: createId(), ...step, ...startClock(timerMin * 60, Date.now())}),
      ),
      invalidatesTags: ['Timer'],
    }),
    updateTimer: builder.mutation<void, {timerId: string; command: TimerCommand}>({
      queryFn: createQueryFn(({database}, {timerId, command}) => updateTimer(database, timerId, command, Date.now())),
      invalidatesTags: ['Timer'],
    }),
    deleteTimer: builder.mutation<void, string>({
      queryFn: createQueryFn(({database}, timerId) => deleteTimer(database, timerId)),
      invalidatesTags: ['Timer'],
    }),
    getNotificationPermission: builder.query<NotificationPermission, void>({
      queryFn: createQueryFn(({notifications}) => notifications.getPermission()),
      providesTags: ['NotificationPermission'],
    }),
  }),
});

export const {
  useStartTimerMutation,
  useUpdateTimerMutation,
  useDeleteTimerMutation,
  useGetNotificationPermissionQuery,
} = timerApi;

const NO_TIMERS: RecipeTimer[] = [];

export const useTimers = (): RecipeTimer[] =>
  timerApi.useGetTimersQuery(undefined, {selectFromResult: ({data}) => ({timers: data ?? NO_TIMERS})}).timers;
