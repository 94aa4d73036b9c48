import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getBaseId} from '../domain/backup/mergeRecipes';
import {formatDuration} from '../domain/recipe/formatDuration';
import type {RecipeSummary} from '../domain/recipe/recipe';
import {spacing} from '../styles/tokens';
import {AppText} from './AppText';
import {DifficultyDots} from './DifficultyDots';
import {Icon} from './Icon';

/** Tells a recipe from another of the same name: the catalog's and its copy, or two versions that a restore kept. */
const formatStatus = (t: TFunction, {id, source, archivedAt}: RecipeSummary): string | null => {
  if (source === 'catalog') {
    return archivedAt === null ? null : t('recipe.archived');
  }
  return getBaseId(id) === id ? t(`recipe.source.${source}`) : t('recipe.restoredCopy');
};

/** What a screen reader says for a tile or card: "Gboma dessi, 40 min, Facile". */
export const formatRecipeLabel = (t: TFunction, recipe: RecipeSummary): string =>
  [
    recipe.name,
    recipe.totalMin > 0 && formatDuration(recipe.totalMin),
    t(`difficulty.${recipe.difficulty}`),
    formatStatus(t, recipe),
  ]
    .filter(Boolean)
    .join(', ');

/** Total time and difficulty, on the line under a recipe's name. */
export const RecipeFacts = ({recipe}: {recipe: RecipeSummary}) => {
  const {t} = useTranslation();
  const status = formatStatus(t, recipe);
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
      {status !== null && (
        <AppText variant="labelMedium" color="secondary">
          {status}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  facts: {minHeight: 18, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md},
  duration: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
});
