import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/IconButton';
import {RecipePicture} from '../../components/RecipePicture';
import {Touchable} from '../../components/Touchable';
import type {PlannedDish} from '../../domain/plan/planEntry';
import {formatDuration} from '../../domain/recipe/formatDuration';
import {useAppTheme} from '../../styles/theme';
import {radii, spacing} from '../../styles/tokens';

interface Props {
  dish: PlannedDish;
  onPress: (dish: PlannedDish) => void;
  onLongPress: (dish: PlannedDish) => void;
  onMenuPress: (dish: PlannedDish) => void;
}

export const DishRow = ({dish, onPress, onLongPress, onMenuPress}: Props) => {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const {recipe, servings} = dish;
  const details = [
    t('servings.count', {count: servings}),
    recipe.totalMin > 0 && formatDuration(recipe.totalMin),
    recipe.archivedAt !== null && t('recipe.archived'),
  ].filter(Boolean);
  return (
    // Opaque, since a dragged row passes over the others.
    <View style={[styles.row, {backgroundColor: colors.surface}]}>
      <Touchable
        aria-label={[recipe.name, ...details].join(', ')}
        onPress={() => onPress(dish)}
        onLongPress={() => onLongPress(dish)}
        style={styles.dish}>
        <RecipePicture recipe={recipe} iconSize={24} style={styles.picture} />
        <View style={styles.caption}>
          <AppText variant="titleSmall" numberOfLines={2}>
            {recipe.name}
          </AppText>
          <AppText variant="bodySmall" color="onSurfaceVariant">
            {details.join(' · ')}
          </AppText>
        </View>
      </Touchable>
      <IconButton
        icon="dots-vertical"
        label={t('plan.dishActions', {recipeName: recipe.name})}
        onPress={() => onMenuPress(dish)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', borderRadius: radii.thumbnail},
  dish: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.thumbnail,
  },
  picture: {width: 48, height: 48, borderRadius: radii.control},
  caption: {flex: 1},
});
