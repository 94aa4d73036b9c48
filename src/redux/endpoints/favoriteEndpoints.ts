import {deleteFavorite, insertFavorite, listFavorites} from '../../database/favoriteRepository';
import type {FavoriteRecipe} from '../../domain/recipe/favorite';
import {baseApi, createQueryFn} from './baseApi';

// The heart changes before the write. The invalidation that follows, on failure too, puts the true state back.
export const favoriteApi = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    getFavorites: builder.query<FavoriteRecipe[], void>({
      queryFn: createQueryFn(({database}) => listFavorites(database)),
      providesTags: ['Favorite', 'Recipe'],
    }),
    addFavorite: builder.mutation<void, FavoriteRecipe>({
      queryFn: createQueryFn(({database}, {id, createdAt}) => insertFavorite(database, {recipeId: id, createdAt})),
      onQueryStarted: (favorite, {dispatch}) => {
        dispatch(
          favoriteApi.util.updateQueryData('getFavorites', undefined, (favorites) =>
            [favorite, ...favorites.filter(({id}) => id !== favorite.id)].sort(
              (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
            ),
          ),
        );
      },
      invalidatesTags: ['Favorite'],
    }),
    removeFavorite: builder.mutation<void, string>({
      queryFn: createQueryFn(({database}, recipeId) => deleteFavorite(database, recipeId)),
      onQueryStarted: (recipeId, {dispatch}) => {
        dispatch(
          favoriteApi.util.updateQueryData('getFavorites', undefined, (favorites) =>
            favorites.filter(({id}) => id !== recipeId),
          ),
        );
      },
      invalidatesTags: ['Favorite'],
    }),
  }),
});

export const {useGetFavoritesQuery} = favoriteApi;
export const {addFavorite, removeFavorite} = favoriteApi.endpoints;
