import {MissingRecipeState} from '../../components/MissingRecipeState';
import {QueryPlaceholder} from '../../components/QueryPlaceholder';
import {Screen} from '../../components/Screen';
import type {StackScreenProps} from '../../navigation/routes';
import {useGetRecipeQuery} from '../../redux/endpoints/recipeEndpoints';
import {CookSession} from './CookSession';

export const CookScreen = ({navigation, route}: StackScreenProps<'Cook'>) => {
  const {recipeId, servings, stepIndex, checkedIndexes} = route.params;
  const recipeQuery = useGetRecipeQuery(recipeId);
  const recipe = recipeQuery.currentData;
  if (recipe) {
    // A catalog update may have removed steps.
    const pageIndex = Math.min(stepIndex, recipe.steps.length);
    return (
      <CookSession
        recipe={recipe}
        servings={servings}
        pageIndex={pageIndex}
        checkedIndexes={checkedIndexes}
        navigation={navigation}
      />
    );
  }
  return (
    <Screen title="" onClose={navigation.goBack}>
      {recipe === null ? <MissingRecipeState onBack={navigation.goBack} /> : <QueryPlaceholder query={recipeQuery} />}
    </Screen>
  );
};
