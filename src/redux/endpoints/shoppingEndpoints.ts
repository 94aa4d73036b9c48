import {
  deleteShoppingItem,
  readShoppingRecords,
  saveShoppingItem,
  setLineChecked,
  type LineCheckChange,
} from '../../database/shoppingRepository';
import type {ShoppingItem, ShoppingRecords} from '../../domain/shopping/shoppingList';
import {baseApi, createQueryFn} from './baseApi';

// A check mark changes before the write. The invalidation that follows, on failure too, puts the true state back.
export const shoppingApi = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    getShoppingRecords: builder.query<ShoppingRecords, string>({
      queryFn: createQueryFn(({database}, weekStart) => readShoppingRecords(database, weekStart)),
      providesTags: ['ShoppingList', 'Plan', 'Recipe'],
    }),
    setLineChecked: builder.mutation<void, LineCheckChange>({
      queryFn: createQueryFn(({database}, change) => setLineChecked(database, change)),
      onQueryStarted: ({weekStart, lineKey, totals, isChecked}, {dispatch}) => {
        dispatch(
          shoppingApi.util.updateQueryData('getShoppingRecords', weekStart, (records) => {
            const otherChecks = records.checks.filter((check) => check.lineKey !== lineKey);
            records.checks = isChecked ? [...otherChecks, {lineKey, totals}] : otherChecks;
          }),
        );
      },
      invalidatesTags: ['ShoppingList'],
    }),
    saveShoppingItem: builder.mutation<void, ShoppingItem>({
      queryFn: createQueryFn(({database}, item) => saveShoppingItem(database, item)),
      onQueryStarted: (savedItem, {dispatch}) => {
        dispatch(
          shoppingApi.util.updateQueryData('getShoppingRecords', savedItem.weekStart, (records) => {
            records.items = records.items.map((item) => (item.id === savedItem.id ? savedItem : item));
          }),
        );
      },
      invalidatesTags: ['ShoppingList'],
    }),
    deleteShoppingItem: builder.mutation<void, string>({
      queryFn: createQueryFn(({database}, itemId) => deleteShoppingItem(database, itemId)),
      invalidatesTags: ['ShoppingList'],
    }),
  }),
});

export const {useGetShoppingRecordsQuery} = shoppingApi;
