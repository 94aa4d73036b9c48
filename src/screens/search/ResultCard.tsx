import type {TFunction} from 'i18next';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {RecipeCard} from '../../components/RecipeCard';
import {highlightMatches, type TextSegment} from '../../domain/search/highlightMatches';
import type {MatchReason, SearchResult} from '../../domain/search/search';
import {spacing} from '../../styles/tokens';

interface Props {
  result: SearchResult;
  query: string;
  onPress: (recipeId: string) => void;
}

const SEPARATOR: TextSegment = {text: ' · ', isHighlighted: false};

const getReasonSegments = (t: TFunction, {alias, ingredientNames, moodTags}: MatchReason, query: string) => {
  const reasons: TextSegment[][] = [
    ...(alias === null
      ? []
      : [[{text: t('search.aliasPrefix'), isHighlighted: false}, ...highlightMatches(alias, query)]]),
    ...ingredientNames.map((name) => highlightMatches(name, query)),
    ...moodTags.map((tag) => [{text: t(`moodTag.${tag}`), isHighlighted: true}]),
  ];
  return reasons.flatMap((segments) => [SEPARATOR, ...segments]).slice(1);
};

/** A recipe, with the alias, ingredients or tags that made it match. */
export const ResultCard = memo(function ResultCard({result, query, onPress}: Props) {
  const {t} = useTranslation();
  const segments = getReasonSegments(t, result.matchReason, query);
  const selectRecipe = (recipeId: string) => {
    Keyboard.dismiss();
    onPress(recipeId);
  };
  return (
    <View style={styles.row}>
      <RecipeCard recipe={result} onPress={selectRecipe} accessibilityHint={segments.map(({text}) => text).join('')}>
        {segments.length > 0 && (
          <AppText variant="bodySmall" color="onSurfaceVariant" numberOfLines={2}>
            {segments.map(({text, isHighlighted}, index) =>
              isHighlighted ? (
                <AppText key={index} variant="labelMedium" color="primary">
                  {text}
                </AppText>
              ) : (
                text
              ),
            )}
          </AppText>
        )}
      </RecipeCard>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {paddingHorizontal: spacing.lg, paddingBottom: spacing.sm},
});
