import {findNote, saveNote} from '../../database/noteRepository';
import type {Note} from '../../domain/note/note';
import {baseApi, createQueryFn} from './baseApi';

export const noteApi = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    getNote: builder.query<Note | null, string>({
      queryFn: createQueryFn(({database}, recipeId) => findNote(database, recipeId)),
      providesTags: ['Note'],
    }),
    saveNote: builder.mutation<void, Note>({
      queryFn: createQueryFn(({database}, note) => saveNote(database, note)),
      invalidatesTags: ['Note'],
    }),
  }),
});

export const {useGetNoteQuery} = noteApi;
