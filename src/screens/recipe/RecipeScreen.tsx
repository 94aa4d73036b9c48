import {MissingRecipeState} from '../../components/MissingRecipeState';
import {QueryPlaceholder} from '../../components/QueryPlaceholder';
import {Screen} from '../../components/Screen';
import type {StackScreenProps} from '../../navigation/routes';
import {useGetRecipeQuery} from '../../redux/endpoints/recipeEndpoints';
import {RecipeContent} from './RecipeContent';

export const RecipeScreen = ({navigation, route}: StackScreenProps<'Recipe'>) => {
  const {recipeId, servings} = route.params;
  const recipeQuery = useGetRecipeQuery(recipeId);
  const recipe = recipeQuery.currentData;
  if (recipe) {
    return <RecipeContent key={recipe.id} recipe={recipe} plannedServings={servings} navigation={navigation} />;
  }
  return (
    <Screen title="" onBack={navigation.goBack}>
      {recipe === null ? <MissingRecipeState onBack={navigation.goBack} /> : <QueryPlaceholder query={recipeQuery} />}
    </Screen>
  );
};
