import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {RecipeSummary} from '../domain/recipe/recipe';
import {MAX_HEADING_FONT_SCALE, radii, spacing} from '../styles/tokens';
import {AppText} from './AppText';
import {formatRecipeLabel, RecipeFacts} from './RecipeFacts';
import {RecipePicture} from './RecipePicture';
import {Touchable} from './Touchable';

interface Props {
  recipe: RecipeSummary;
  onPress: (recipeId: string) => void;
  pictureAspectRatio: number;
}

/** A picture above its caption, as wide as its container. */
export const PictureTile = ({recipe, onPress, pictureAspectRatio}: Props) => {
  const {t} = useTranslation();
  return (
    <Touchable aria-label={formatRecipeLabel(t, recipe)} onPress={() => onPress(recipe.id)} style={styles.tile}>
      <RecipePicture recipe={recipe} style={[styles.picture, {aspectRatio: pictureAspectRatio}]} />
      <View style={styles.caption}>
        <AppText variant="titleSmall" numberOfLines={2} maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}>
          {recipe.name}
        </AppText>
        <RecipeFacts recipe={recipe} />
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  tile: {borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card},
  picture: {width: '100%', borderRadius: radii.card},
  caption: {gap: 2, paddingTop: spacing.sm, paddingBottom: spacing.xs},
});
