import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {RecipeSummary} from '../domain/recipe/recipe';
import {radii, spacing} from '../styles/tokens';
import {AppText} from './AppText';
import {Card} from './Card';
import {formatRecipeLabel, RecipeFacts} from './RecipeFacts';
import {RecipePicture} from './RecipePicture';
import {Touchable} from './Touchable';

interface Props {
  recipe: RecipeSummary;
  onPress: (recipeId: string) => void;
  /** A line between the name and the facts. */
  children?: ReactNode;
  /** What `children` says, for screen readers. */
  accessibilityHint?: string;
}

/** A list row: picture, name, total time and difficulty. */
export const RecipeCard = ({recipe, onPress, children, accessibilityHint}: Props) => {
  const {t} = useTranslation();
  return (
    <Card>
      <Touchable
        aria-label={formatRecipeLabel(t, recipe)}
        accessibilityHint={accessibilityHint}
        onPress={() => onPress(recipe.id)}
        style={styles.row}>
        <RecipePicture recipe={recipe} iconSize={32} style={styles.picture} />
        <View style={styles.caption}>
          <AppText variant="titleMedium" numberOfLines={2}>
            {recipe.name}
          </AppText>
          {children}
          <RecipeFacts recipe={recipe} />
        </View>
      </Touchable>
    </Card>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.sm},
  picture: {width: 96, height: 88, borderRadius: radii.thumbnail},
  caption: {flex: 1, gap: spacing.xs},
});
