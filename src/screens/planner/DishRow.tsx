import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/IconButton';
import {RecipePicture} from '../../components/RecipePicture';
import {Touchable} from '../../components/Touchable';
import type {PlannedDish} from '../../domain/plan/planEntry';
import {formatDuration} from '../../domain/recipe/formatDuration';
import {radii, spacing} from '../../styles/tokens';

const listDetails = (t: TFunction, {recipe, servings}: PlannedDish) =>
  [
    t('servings.count', {count: servings}),
    recipe.totalMin > 0 && formatDuration(recipe.totalMin),
    recipe.archivedAt !== null && t('recipe.archived'),
  ].filter(Boolean);

export const DishSummary = ({dish}: {dish: PlannedDish}) => {
  const {t} = useTranslation();
  return (
    <View style={styles.summary}>
      <RecipePicture recipe={dish.recipe} iconSize={24} style={styles.picture} />
      <View style={styles.caption}>
        <AppText variant="titleSmall" numberOfLines={2}>
          {dish.recipe.name}
        </AppText>
        <AppText variant="bodySmall" color="onSurfaceVariant">
          {listDetails(t, dish).join(' · ')}
        </AppText>
      </View>
    </View>
  );
};

export interface DishHandlers {
  onDishPress: (dish: PlannedDish) => void;
  onMenuPress: (dish: PlannedDish) => void;
}

interface Props extends DishHandlers {
  dish: PlannedDish;
  onLongPress: () => void;
}

export const DishRow = ({dish, onDishPress, onLongPress, onMenuPress}: Props) => {
  const {t} = useTranslation();
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={[dish.recipe.name, ...listDetails(t, dish)].join(', ')}
        onPress={() => onDishPress(dish)}
        onLongPress={onLongPress}
        style={styles.dish}>
        <DishSummary dish={dish} />
      </Touchable>
      <IconButton
        icon="dots-vertical"
        label={t('plan.dishActions', {recipeName: dish.recipe.name})}
        onPress={() => onMenuPress(dish)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  dish: {flex: 1, flexDirection: 'row', paddingLeft: spacing.md, borderRadius: radii.thumbnail},
  summary: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xs},
  picture: {width: 48, height: 48, borderRadius: radii.control},
  caption: {flex: 1},
});
