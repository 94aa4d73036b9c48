import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {FavoriteButton} from '../../components/FavoriteButton';
import {IconButton} from '../../components/IconButton';
import {formatRecipeLabel, RecipeFacts} from '../../components/RecipeFacts';
import {RecipePicture} from '../../components/RecipePicture';
import {Touchable} from '../../components/Touchable';
import type {RecipeSummary} from '../../domain/recipe/recipe';
import {useFavorite} from '../../redux/hooks/useFavorite';
import {useAppTheme} from '../../styles/theme';
import {spacing} from '../../styles/tokens';

// In dp at the default text size. On a narrower screen the button's label would leave no room for the name.
const MIN_WIDTH_FOR_LABEL = 340;

interface Props {
  recipe: RecipeSummary;
  onPress: () => void;
  /** Absent when there is no other dish to draw. */
  onReshuffle?: () => void;
}

export const SuggestionCard = ({recipe, onPress, onReshuffle}: Props) => {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const {width, fontScale} = useWindowDimensions();
  const favoriteProps = useFavorite(recipe);
  return (
    <Card testID="suggestion-card">
      {/* The caption opens the recipe too, and is the one that screen readers reach. */}
      <Touchable aria-hidden tabIndex={-1} onPress={onPress}>
        <RecipePicture recipe={recipe} iconSize={64} style={styles.picture} />
      </Touchable>
      <FavoriteButton {...favoriteProps} />
      <View style={styles.footer}>
        <Touchable
          aria-label={formatRecipeLabel(t, recipe)}
          aria-live="polite"
          onPress={onPress}
          style={styles.caption}>
          <AppText variant="headlineSmall" numberOfLines={2}>
            {recipe.name}
          </AppText>
          <RecipeFacts recipe={recipe} />
        </Touchable>
        {onReshuffle &&
          (width / fontScale < MIN_WIDTH_FOR_LABEL ? (
            <IconButton
              icon="shuffle-variant"
              color="onPrimaryContainer"
              label={t('home.reshuffle')}
              onPress={onReshuffle}
              style={[styles.reshuffle, {backgroundColor: colors.primaryContainer}]}
            />
          ) : (
            <Button
              variant="tonal"
              icon="shuffle-variant"
              label={t('home.reshuffle')}
              onPress={onReshuffle}
              style={styles.reshuffle}
            />
          ))}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  picture: {width: '100%', aspectRatio: 1.75},
  footer: {flexDirection: 'row', alignItems: 'flex-start', paddingRight: spacing.md},
  caption: {flex: 1, gap: 2, paddingVertical: spacing.md, paddingLeft: spacing.lg, paddingRight: spacing.sm},
  // Anchored to the top, so that it stays under the thumb when a name takes two lines.
  reshuffle: {maxWidth: '50%', marginVertical: spacing.md},
});
