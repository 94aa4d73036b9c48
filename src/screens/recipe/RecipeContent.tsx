import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {CheckableIngredients} from '../../components/CheckableIngredients';
import {FavoriteButton} from '../../components/FavoriteButton';
import {RecipePicture} from '../../components/RecipePicture';
import {Screen} from '../../components/Screen';
import {SectionHeader} from '../../components/SectionHeader';
import {ServingsStepper} from '../../components/ServingsStepper';
import {useChecklist} from '../../components/useChecklist';
import {useHasPainted} from '../../components/usePaintedValue';
import type {Recipe} from '../../domain/recipe/recipe';
import type {StackScreenProps} from '../../navigation/routes';
import {useTimers} from '../../redux/endpoints/timerEndpoints';
import {useSetting} from '../../redux/hooks/storeHooks';
import {useFavorite} from '../../redux/hooks/useFavorite';
import {useIngredientLines} from '../../redux/hooks/useIngredientLines';
import {spacing} from '../../styles/tokens';
import {AddToPlanButton} from './AddToPlanButton';
import {RecipeActions} from './RecipeActions';
import {RecipeIntroduction} from './RecipeIntroduction';
import {RecipeMethod} from './RecipeMethod';
import {useHasDraft} from './useHasDraft';

const PICTURE_ASPECT_RATIO = 1.45;
const PLACEHOLDER_ASPECT_RATIO = 2.6;
// As many ingredients as can show under the picture without scrolling.
const FIRST_LINE_COUNT = 4;
// How far below the picture the name ends.
const NAME_OFFSET = 64;

interface Props {
  recipe: Recipe;
  plannedServings: number | undefined;
  navigation: StackScreenProps<'Recipe'>['navigation'];
}

export const RecipeContent = ({recipe, plannedServings, navigation}: Props) => {
  const {t} = useTranslation();
  const recipeId = recipe.id;
  const householdSize = useSetting('householdSize');
  const [chosenServings, setChosenServings] = useState(plannedServings);
  const servings = chosenServings ?? householdSize ?? recipe.servings;
  const ingredientLines = useIngredientLines(recipe, servings);
  const checklist = useChecklist();
  const hasDraft = useHasDraft(recipe);
  const latestTimer = useTimers().findLast((timer) => timer.recipeId === recipeId);
  const favoriteProps = useFavorite(recipe);
  const hasPainted = useHasPainted();

  const pictureHeight =
    useWindowDimensions().width / (recipe.photoPath === null ? PLACEHOLDER_ASPECT_RATIO : PICTURE_ASPECT_RATIO);
  const [isNameScrolledOut, setIsNameScrolledOut] = useState(false);
  // A timer means that cooking has started, so Cook mode resumes at that timer's step.
  const startCooking = () =>
    navigation.navigate('Cook', {
      recipeId,
      servings,
      stepIndex: latestTimer?.stepIndex ?? 0,
      checkedIndexes: checklist.checkedIndexes,
    });

  return (
    <Screen
      title={isNameScrolledOut ? recipe.name : ''}
      onBack={navigation.goBack}
      actions={<RecipeActions recipe={recipe} servings={servings} navigation={navigation} />}
      footer={
        <>
          <AddToPlanButton recipe={recipe} servings={servings} navigation={navigation} />
          <Button icon="chef-hat" label={t('recipe.startCooking')} onPress={startCooking} style={styles.cookButton} />
        </>
      }>
      <ScrollView
        onScroll={({nativeEvent}) => setIsNameScrolledOut(nativeEvent.contentOffset.y > pictureHeight + NAME_OFFSET)}
        scrollEventThrottle={16}>
        <RecipePicture recipe={recipe} iconSize={64} style={{height: pictureHeight}} />
        <FavoriteButton {...favoriteProps} />
        <View style={styles.content}>
          {recipe.archivedAt !== null && <Banner icon="archive-outline" message={t('recipe.archivedBanner')} />}
          {hasDraft && (
            <Banner
              icon="history"
              message={t('draft.pending')}
              action={{
                label: t('recipeActions.resumeEditing'),
                onPress: () => navigation.navigate('RecipeEditor', {recipeId}),
              }}
            />
          )}
          <RecipeIntroduction recipe={recipe} />
          <View style={styles.section}>
            <SectionHeader title={t('ingredients.title')}>
              <ServingsStepper servings={servings} onChange={setChosenServings} />
            </SectionHeader>
            <CheckableIngredients
              lines={hasPainted ? ingredientLines : ingredientLines.slice(0, FIRST_LINE_COUNT)}
              checklist={checklist}
            />
          </View>
          {hasPainted && <RecipeMethod recipe={recipe} chosenServings={chosenServings} navigation={navigation} />}
        </View>
      </ScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {gap: spacing.lg, padding: spacing.lg},
  section: {gap: spacing.xs},
  cookButton: {flexGrow: 1},
});
