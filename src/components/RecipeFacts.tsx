import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatDuration} from '../domain/recipe/formatDuration';
import type {RecipeSummary} from '../domain/recipe/recipe';
import {spacing} from '../styles/tokens';
import {AppText} from './AppText';
import {DifficultyDots} from './DifficultyDots';
import {Icon} from './Icon';

/** What a screen reader says for a tile or card: "Gboma dessi, 40 min, Facile". */
export const formatRecipeLabel = (t: TFunction, recipe: RecipeSummary): string =>
  [
    recipe.name,
    recipe.totalMin > 0 && formatDuration(recipe.totalMin),
    t(`difficulty.${recipe.difficulty}`),
    recipe.archivedAt !== null && t('recipe.archived'),
  ]
    .filter(Boolean)
    .join(', ');

/** Total time and difficulty, on the line under a recipe's name. */
export const RecipeFacts = ({recipe}: {recipe: RecipeSummary}) => {
  const {t} = useTranslation();
  return (
    <View style={styles.facts}>
      {recipe.totalMin > 0 && (
        <View style={styles.duration}>
          <Icon name="clock-outline" size={16} />
          <AppText variant="bodySmall" color="onSurfaceVariant">
            {formatDuration(recipe.totalMin)}
          </AppText>
        </View>
      )}
      <DifficultyDots difficulty={recipe.difficulty} />
      {recipe.archivedAt !== null && (
        <AppText variant="labelMedium" color="onSurfaceVariant">
          {t('recipe.archived')}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  facts: {minHeight: 18, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md},
  duration: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
});
