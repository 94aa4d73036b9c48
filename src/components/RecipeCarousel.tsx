import {FlatList, StyleSheet, View} from 'react-native';
import type {RecipeSummary} from '../domain/recipe/recipe';
import {spacing} from '../styles/tokens';
import {PictureTile} from './PictureTile';

interface Props {
  recipes: RecipeSummary[];
  onRecipePress: (recipeId: string) => void;
}

/** A row of tiles that scrolls sideways, through the page's padding to the screen's edges. */
export const RecipeCarousel = ({recipes, onRecipePress}: Props) => (
  <FlatList
    horizontal
    data={recipes}
    keyExtractor={({id}) => id}
    renderItem={({item}) => (
      <View style={styles.tile}>
        <PictureTile recipe={item} onPress={onRecipePress} pictureAspectRatio={1.2} />
      </View>
    )}
    initialNumToRender={3}
    windowSize={2}
    showsHorizontalScrollIndicator={false}
    style={styles.list}
    contentContainerStyle={styles.content}
  />
);

const styles = StyleSheet.create({
  list: {marginHorizontal: -spacing.lg},
  content: {paddingLeft: spacing.lg, paddingRight: spacing.xs},
  tile: {width: 156, marginRight: spacing.md},
});
