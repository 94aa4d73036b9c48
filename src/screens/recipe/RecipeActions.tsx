import {CommonActions, type NavigationState} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AlertDialog} from '../../components/AlertDialog';
import {AppBarAction} from '../../components/AppBar';
import {Button} from '../../components/Button';
import {MenuSheet, type MenuItem} from '../../components/MenuSheet';
import type {Recipe} from '../../domain/recipe/recipe';
import {formatRecipeText} from '../../domain/sharing/formatRecipeText';
import {useLanguage} from '../../i18n/i18n';
import type {StackScreenProps} from '../../navigation/routes';
import {useGetNoteQuery} from '../../redux/endpoints/noteEndpoints';
import {useDeleteOwnRecipeMutation} from '../../redux/endpoints/ownRecipeEndpoints';
import {useGlossary} from '../../redux/endpoints/recipeEndpoints';
import {useAppDispatch} from '../../redux/hooks/storeHooks';
import {snackbarShown} from '../../redux/slices/snackbarSlice';
import {shareText} from '../../redux/thunks/deviceThunks';
import {copyRecipeToDraft} from '../../redux/thunks/ownRecipeThunks';
import {useHasDraft} from './useHasDraft';

const removeRecipeRoutes = (state: NavigationState, recipeId: string) => {
  const routes = state.routes.filter(({params}) => !(params && 'recipeId' in params && params.recipeId === recipeId));
  return CommonActions.reset({...state, routes, index: routes.length - 1});
};

interface Props {
  recipe: Recipe;
  servings: number;
  navigation: StackScreenProps<'Recipe'>['navigation'];
}

/** The app bar's Share and menu. */
export const RecipeActions = ({recipe, servings, navigation}: Props) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const glossary = useGlossary();
  const recipeId = recipe.id;
  const isOwnRecipe = recipe.source !== 'catalog';
  const {data: note} = useGetNoteQuery(recipeId);
  const hasDraft = useHasDraft(recipe);
  const [deleteOwnRecipe] = useDeleteOwnRecipeMutation();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [isDeleteDialogVisible, setIsDeleteDialogVisible] = useState(false);

  const makeOwnCopy = async () => {
    const action = await dispatch(copyRecipeToDraft(recipe));
    if (copyRecipeToDraft.fulfilled.match(action) && action.payload !== null) {
      navigation.navigate('RecipeEditor', {recipeId: action.payload});
    }
  };

  const deleteRecipe = async () => {
    setIsDeleteDialogVisible(false);
    const {error} = await deleteOwnRecipe(recipeId);
    if (!error) {
      navigation.dispatch((state) => removeRecipeRoutes(state, recipeId));
      dispatch(snackbarShown({message: t('recipeActions.deleted')}));
    }
  };

  const noteItem: MenuItem = {
    icon: note ? 'note-edit-outline' : 'note-plus-outline',
    label: t(note ? 'note.edit' : 'note.add'),
    onPress: () => navigation.navigate('Note', {recipeId}),
  };
  const ownRecipeItems: MenuItem[] = [
    {
      icon: 'pencil-outline',
      label: t(hasDraft ? 'recipeActions.resumeEditing' : 'recipeActions.edit'),
      onPress: () => navigation.navigate('RecipeEditor', {recipeId}),
    },
    {
      icon: 'trash-can-outline',
      label: t('common.delete'),
      isDestructive: true,
      onPress: () => setIsDeleteDialogVisible(true),
    },
  ];
  const copyItem: MenuItem = {
    icon: 'notebook-plus-outline',
    label: t('recipeActions.makeItMine'),
    onPress: () => void makeOwnCopy(),
  };

  return (
    <>
      <AppBarAction
        icon="share-variant-outline"
        label={t('common.share')}
        onPress={() => void dispatch(shareText(formatRecipeText(recipe, {servings, language, glossary})))}
      />
      <AppBarAction icon="dots-vertical" label={t('common.moreActions')} onPress={() => setIsMenuVisible(true)} />
      <MenuSheet
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        title={recipe.name}
        items={[noteItem, ...(isOwnRecipe ? ownRecipeItems : [copyItem])]}
      />
      {isDeleteDialogVisible && (
        <AlertDialog
          icon="trash-can-outline"
          title={t('recipeActions.deleteTitle', {name: recipe.name})}
          message={t('recipeActions.deleteMessage')}
          onDismiss={() => setIsDeleteDialogVisible(false)}>
          <Button
            variant="destructive"
            icon="trash-can-outline"
            label={t('recipeActions.delete')}
            onPress={() => void deleteRecipe()}
          />
          <Button variant="text" label={t('common.cancel')} onPress={() => setIsDeleteDialogVisible(false)} />
        </AlertDialog>
      )}
    </>
  );
};
