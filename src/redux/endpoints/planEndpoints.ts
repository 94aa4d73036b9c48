import {listCandidates} from '../../database/planCandidateRepository';
import {
  addPlanEntry,
  copyPreviousWeek,
  deletePlanEntry,
  fillEmptySlots,
  movePlanEntry,
  readWeekPlan,
  reorderPlanEntries,
  updatePlanServings,
  type NewPlanEntry,
} from '../../database/planRepository';
import {createId} from '../../device/createId';
import type {DatedSlot, PlacementResult, PlanEntry, WeekPlan} from '../../domain/plan/planEntry';
import type {Candidate} from '../../domain/plan/proposeMeals';
import {baseApi, createQueryFn} from './baseApi';

export const planApi = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    getWeekPlan: builder.query<WeekPlan, string>({
      queryFn: createQueryFn(({database}, weekStart) => readWeekPlan(database, weekStart)),
      providesTags: ['Plan', 'Recipe'],
    }),
    getCandidates: builder.query<Candidate[], void>({
      queryFn: createQueryFn(({database}) => listCandidates(database)),
      providesTags: ['Recipe', 'Favorite'],
    }),
    addPlanEntry: builder.mutation<PlacementResult, NewPlanEntry>({
      queryFn: createQueryFn(({database}, entry) => addPlanEntry(database, entry)),
      invalidatesTags: ['Plan'],
    }),
    movePlanEntry: builder.mutation<PlacementResult, {entry: PlanEntry; destination: DatedSlot}>({
      queryFn: createQueryFn(({database}, {entry, destination}) => movePlanEntry(database, entry, destination)),
      invalidatesTags: ['Plan'],
    }),
    reorderPlanEntries: builder.mutation<void, string[]>({
      queryFn: createQueryFn(({database}, entryIds) => reorderPlanEntries(database, entryIds)),
      invalidatesTags: ['Plan'],
    }),
    updatePlanServings: builder.mutation<void, {entryId: string; servings: number}>({
      queryFn: createQueryFn(({database}, {entryId, servings}) => updatePlanServings(database, entryId, servings)),
      invalidatesTags: ['Plan'],
    }),
    deletePlanEntry: builder.mutation<void, string>({
      queryFn: createQueryFn(({database}, entryId) => deletePlanEntry(database, entryId)),
      invalidatesTags: ['Plan'],
    }),
    copyPreviousWeek: builder.mutation<void, string>({
      queryFn: createQueryFn(({database}, weekStart) => copyPreviousWeek(database, weekStart, createId)),
      invalidatesTags: ['Plan'],
    }),
    fillEmptySlots: builder.mutation<void, {weekStart: string; entries: Omit<PlanEntry, 'id'>[]}>({
      queryFn: createQueryFn(({database}, {weekStart, entries}) =>
        fillEmptySlots(
          database,
          weekStart,
          entries.map((entry) => ({...entry, id: createId()})),
        ),
      ),
      invalidatesTags: ['Plan'],
    }),
  }),
});

export const {useGetWeekPlanQuery, useGetCandidatesQuery, useFillEmptySlotsMutation} = planApi;
