import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {NotePanel} from '../../components/NotePanel';
import {RecipeCarousel} from '../../components/RecipeCarousel';
import {SectionHeader} from '../../components/SectionHeader';
import type {Recipe} from '../../domain/recipe/recipe';
import type {StackScreenProps} from '../../navigation/routes';
import {useGetNoteQuery} from '../../redux/endpoints/noteEndpoints';
import {useGetAccompanimentsQuery} from '../../redux/endpoints/recipeEndpoints';
import {RecipeCredit} from './RecipeCredit';
import {StepList} from './StepList';

interface Props {
  recipe: Recipe;
  /** Carried over to a side dish. */
  chosenServings: number | undefined;
  navigation: StackScreenProps<'Recipe'>['navigation'];
}

/** What follows the ingredients: note, steps, credit and side dishes. */
export const RecipeMethod = memo(function RecipeMethod({recipe, chosenServings, navigation}: Props) {
  const {t} = useTranslation();
  const {data: note} = useGetNoteQuery(recipe.id);
  const {data: accompaniments = []} = useGetAccompanimentsQuery(recipe.id);
  const openNoteEditor = () => navigation.navigate('Note', {recipeId: recipe.id});
  return (
    <>
      {note ? (
        <NotePanel text={note.text} onEdit={openNoteEditor} />
      ) : (
        <Button variant="outlined" icon="note-plus-outline" label={t('note.add')} onPress={openNoteEditor} />
      )}
      <StepList steps={recipe.steps} />
      {recipe.originUrl !== null && <RecipeCredit originUrl={recipe.originUrl} />}
      {accompaniments.length > 0 && (
        <View>
          <SectionHeader title={t('recipe.servedWith')} />
          <RecipeCarousel
            recipes={accompaniments}
            onRecipePress={(recipeId) => navigation.push('Recipe', {recipeId, servings: chosenServings})}
          />
        </View>
      )}
    </>
  );
});
