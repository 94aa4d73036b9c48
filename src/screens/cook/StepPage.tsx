import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import type {Checklist} from '../../components/useChecklist';
import type {IngredientMention} from '../../domain/cooking/ingredientMentions';
import type {IngredientLine} from '../../domain/recipe/ingredientLines';
import type {Step} from '../../domain/recipe/recipe';
import {useAppDispatch} from '../../redux/hooks/storeHooks';
import {speakText} from '../../redux/thunks/speechThunks';
import {StepIngredients} from './StepIngredients';
import {StepText} from './StepText';
import {StepTimers} from './StepTimers';

interface Props {
  recipeId: string;
  servings: number;
  step: Step;
  stepIndex: number;
  lines: IngredientLine[];
  mentionsByStep: IngredientMention[][];
  checklist: Checklist;
}

/** Memoized, so that turning to a page that is already mounted renders nothing in it. */
export const StepPage = memo(function StepPage({recipeId, servings, step, stepIndex, ...ingredientProps}: Props) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <>
      <StepText text={step.text} mentions={ingredientProps.mentionsByStep[stepIndex] ?? []} />
      <StepTimers recipeId={recipeId} servings={servings} step={step} stepIndex={stepIndex} />
      <Button
        variant="tonal"
        icon="replay"
        label={t('cook.repeat')}
        onPress={() => void dispatch(speakText(step.text))}
        style={styles.repeatButton}
      />
      <StepIngredients stepIndex={stepIndex} servings={servings} {...ingredientProps} />
    </>
  );
});

const styles = StyleSheet.create({
  repeatButton: {alignSelf: 'flex-start'},
});
