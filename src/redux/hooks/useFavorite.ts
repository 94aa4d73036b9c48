import {useTranslation} from 'react-i18next';
import type {RecipeSummary} from '../../domain/recipe/recipe';
import {addFavorite, removeFavorite, useGetFavoritesQuery} from '../endpoints/favoriteEndpoints';
import {showUndoSnackbar} from '../slices/snackbarSlice';
import {useAppDispatch} from './storeHooks';

/** The props of a `FavoriteButton` for `recipe`. Removing a favorite offers Undo, which keeps its date. */
export const useFavorite = (recipe: RecipeSummary) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {favorite} = useGetFavoritesQuery(undefined, {
    selectFromResult: ({data}) => ({favorite: data?.find(({id}) => id === recipe.id)}),
  });

  const toggleFavorite = async () => {
    if (!favorite) {
      await dispatch(addFavorite.initiate({...recipe, createdAt: new Date().toISOString()}));
      return;
    }
    const {error} = await dispatch(removeFavorite.initiate(recipe.id));
    if (!error) {
      dispatch(
        showUndoSnackbar(
          t('favorites.removed', {recipeName: recipe.name}),
          () => void dispatch(addFavorite.initiate(favorite)),
        ),
      );
    }
  };

  return {recipeName: recipe.name, isFavorite: favorite !== undefined, onPress: () => void toggleFavorite()};
};
