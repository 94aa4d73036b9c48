import {createApi, fakeBaseQuery} from '@reduxjs/toolkit/query/react';
import {toAppError, type AppError} from '../appError';
import type {StoreServices} from '../services';

/** Every query that shows a recipe's name or picture provides `Recipe`, except that of the timers. */
export const ALL_TAGS = [
  'Recipe',
  'Catalog',
  'Favorite',
  'Note',
  'Plan',
  'ShoppingList',
  'Draft',
  'Timer',
  'NotificationPermission',
] as const;

/**
 * Endpoints read and write the database. Work that waits for the network or the user belongs in a thunk, because
 * RTK Query holds back every invalidation while any endpoint is pending.
 */
export const baseApi = createApi({
  baseQuery: fakeBaseQuery<AppError>(),
  tagTypes: ALL_TAGS,
  endpoints: () => ({}),
});

/** Builds an endpoint's `queryFn` from a function of the services and the endpoint's argument. */
export const createQueryFn =
  <Result, Argument>(runQuery: (services: StoreServices, argument: Argument) => Promise<Result>) =>
  async (argument: Argument, {extra}: {extra: unknown}): Promise<{data: Result} | {error: AppError}> => {
    try {
      const result = await runQuery(extra as StoreServices, argument);
      // RTK Query takes `undefined` for a missing result, and that is what a write without one resolves to.
      return {data: (result ?? null) as Result};
    } catch (error) {
      return {error: toAppError(error)};
    }
  };
