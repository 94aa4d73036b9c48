import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {CheckableIngredients} from '../../components/CheckableIngredients';
import {Sheet} from '../../components/Sheet';
import type {Checklist} from '../../components/useChecklist';
import type {IngredientMention} from '../../domain/cooking/ingredientMentions';
import type {IngredientLine} from '../../domain/recipe/ingredientLines';
import {spacing} from '../../styles/tokens';

interface Props {
  /** All of the recipe's lines. */
  lines: IngredientLine[];
  mentionsByStep: IngredientMention[][];
  stepIndex: number;
  servings: number;
  checklist: Checklist;
}

export const StepIngredients = ({lines, mentionsByStep, stepIndex, servings, checklist}: Props) => {
  const {t} = useTranslation();
  const [isFullListVisible, setIsFullListVisible] = useState(false);
  const indexesByStep = mentionsByStep.map((mentions) => [
    ...new Set(mentions.map(({ingredientIndex}) => ingredientIndex)),
  ]);
  const stepLines = (indexesByStep[stepIndex] ?? [])
    .flatMap((ingredientIndex) => lines[ingredientIndex] ?? [])
    .map((line) => {
      // A step that adds "la moitié du sel" must not seem to ask for all of it.
      const isShared = indexesByStep.filter((indexes) => indexes.includes(line.ingredientIndex)).length > 1;
      return isShared && line.amountText !== '' ? {...line, name: t('ingredients.total', {name: line.name})} : line;
    });
  const servingsText = t('servings.count', {count: servings});
  return (
    <View style={styles.section}>
      {stepLines.length > 0 && (
        <>
          <AppText role="heading" variant="titleSmall">
            {t('cook.stepIngredients', {servings: servingsText})}
          </AppText>
          <CheckableIngredients lines={stepLines} checklist={checklist} />
        </>
      )}
      <Button
        variant="text"
        icon="format-list-checks"
        label={t('cook.allIngredients')}
        onPress={() => setIsFullListVisible(true)}
        style={styles.fullListButton}
      />
      <Sheet
        title={t('cook.allIngredientsTitle', {servings: servingsText})}
        isVisible={isFullListVisible}
        onClose={() => setIsFullListVisible(false)}>
        <CheckableIngredients lines={lines} checklist={checklist} />
      </Sheet>
    </View>
  );
};

const styles = StyleSheet.create({
  section: {gap: spacing.xs},
  fullListButton: {alignSelf: 'flex-start', marginLeft: -spacing.md + 2},
});
