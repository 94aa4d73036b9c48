import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {ChipScroller} from '../../components/ChipScroller';
import {drawSuggestion} from '../../domain/recipe/drawSuggestion';
import {matchesMoment, MOMENTS, type Moment} from '../../domain/recipe/moment';
import type {Recipe, RecipeSummary} from '../../domain/recipe/recipe';
import {spacing} from '../../styles/tokens';
import {SuggestionCard} from './SuggestionCard';

interface Props {
  mainCourses: (RecipeSummary & Pick<Recipe, 'course'>)[];
  onRecipePress: (recipeId: string) => void;
}

export const MomentSuggestion = ({mainCourses, onRecipePress}: Props) => {
  const {t} = useTranslation();
  const [moment, setMoment] = useState<Moment>('lunch');
  const [drawnIdsByMoment, setDrawnIdsByMoment] = useState<Partial<Record<Moment, string[]>>>({});
  const [firstRandomValue] = useState(Math.random);

  const candidates = useMemo(
    () => mainCourses.filter((recipe) => matchesMoment(recipe, moment)),
    [mainCourses, moment],
  );
  const drawnIds = drawnIdsByMoment[moment] ?? [];
  const suggestion = candidates.find(({id}) => id === drawnIds.at(-1));
  const drawNextSuggestion = (randomValue: number) =>
    setDrawnIdsByMoment({...drawnIdsByMoment, [moment]: drawSuggestion(candidates, drawnIds, randomValue)});

  // The first draw of a moment, or the suggested recipe has just been deleted.
  if (!suggestion && candidates.length > 0) {
    drawNextSuggestion(firstRandomValue);
  }

  return (
    <View style={styles.section}>
      <AppText role="heading" variant="headlineMedium">
        {t('home.question')}
      </AppText>
      <ChipScroller>
        {MOMENTS.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={t(`home.moment.${option}`)}
            isSelected={option === moment}
            onPress={() => setMoment(option)}
          />
        ))}
      </ChipScroller>
      {suggestion ? (
        <SuggestionCard
          recipe={suggestion}
          onPress={() => onRecipePress(suggestion.id)}
          onReshuffle={candidates.length > 1 ? () => drawNextSuggestion(Math.random()) : undefined}
        />
      ) : (
        <Card style={styles.emptyCard}>
          <AppText color="onSurfaceVariant">{t('home.noSuggestion')}</AppText>
        </Card>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  section: {gap: spacing.sm},
  emptyCard: {alignItems: 'center', padding: spacing.xl},
});
