import {countPersonalData} from '../../database/personalDataRepository';
import type {PersonalDataCounts} from '../../domain/backup/personalDataCounts';
import {baseApi, createQueryFn} from './baseApi';

const personalDataApi = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    getPersonalDataCounts: builder.query<PersonalDataCounts, void>({
      queryFn: createQueryFn(({database}) => countPersonalData(database)),
      providesTags: ['Recipe', 'Draft', 'Note', 'Favorite', 'Plan', 'ShoppingList'],
    }),
  }),
});

export const {useGetPersonalDataCountsQuery} = personalDataApi;
