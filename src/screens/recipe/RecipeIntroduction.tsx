import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {DifficultyDots} from '../../components/DifficultyDots';
import {formatDuration} from '../../domain/recipe/formatDuration';
import type {Recipe} from '../../domain/recipe/recipe';
import {useAppTheme} from '../../styles/theme';
import {radii, spacing} from '../../styles/tokens';

const Statistic = ({label, children}: {label: string; children: ReactNode}) => (
  <View accessible style={styles.statistic}>
    <View style={styles.statisticValue}>{children}</View>
    <AppText variant="bodySmall" color="onSurfaceVariant">
      {label}
    </AppText>
  </View>
);

const DurationStatistic = ({label, minutes}: {label: string; minutes: number}) => (
  <Statistic label={label}>
    <AppText variant="titleSmall">{minutes > 0 ? formatDuration(minutes) : '–'}</AppText>
  </Statistic>
);

/** Origin, name, description, times and difficulty. */
export const RecipeIntroduction = ({recipe}: {recipe: Recipe}) => {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const origin = recipe.source === 'catalog' ? recipe.country : t(`recipe.source.${recipe.source}`);
  return (
    <View style={styles.introduction}>
      <AppText variant="labelMedium" color="primary" style={styles.origin}>
        {[origin, recipe.region].filter(Boolean).join(' · ')}
      </AppText>
      <AppText role="heading" variant="headlineLarge">
        {recipe.name}
      </AppText>
      {recipe.description !== null && <AppText color="onSurfaceVariant">{recipe.description}</AppText>}
      <View style={[styles.statistics, {backgroundColor: colors.surfaceVariant}]}>
        <DurationStatistic label={t('recipe.prepTime')} minutes={recipe.prepMin} />
        <DurationStatistic label={t('recipe.cookTime')} minutes={recipe.cookMin} />
        <DurationStatistic label={t('recipe.totalTime')} minutes={recipe.totalMin} />
        <Statistic label={t(`difficulty.${recipe.difficulty}`)}>
          <DifficultyDots difficulty={recipe.difficulty} />
        </Statistic>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  introduction: {gap: spacing.xs},
  origin: {textTransform: 'uppercase', letterSpacing: 0.5},
  statistics: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginTop: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
  },
  statistic: {flexGrow: 1, alignItems: 'center', justifyContent: 'flex-end'},
  statisticValue: {minHeight: 20, justifyContent: 'center'},
});
