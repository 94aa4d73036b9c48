import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {NotePanel} from '../../components/NotePanel';
import {Screen} from '../../components/Screen';
import {TimerStrip} from '../../components/TimerStrip';
import {useAnnouncement} from '../../components/useAnnouncement';
import {useChecklist} from '../../components/useChecklist';
import {findIngredientMentions} from '../../domain/cooking/ingredientMentions';
import type {Recipe} from '../../domain/recipe/recipe';
import {createTimerStepAction, type StackScreenProps} from '../../navigation/routes';
import {useGetNoteQuery} from '../../redux/endpoints/noteEndpoints';
import {useTimers} from '../../redux/endpoints/timerEndpoints';
import {useIngredientLines} from '../../redux/hooks/useIngredientLines';
import {CookActions} from './CookActions';
import {CookFooter} from './CookFooter';
import {DonePage} from './DonePage';
import {Pager} from './Pager';
import {StepPage} from './StepPage';
import {StepProgress} from './StepProgress';
import {useScreenWakeLock} from './useScreenWakeLock';
import {useStepSpeech} from './useStepSpeech';

interface Props {
  recipe: Recipe;
  servings: number;
  /** A step's index, or the step count for the Done page. */
  pageIndex: number;
  checkedIndexes: number[] | undefined;
  navigation: StackScreenProps<'Cook'>['navigation'];
}

export const CookSession = ({recipe, servings, pageIndex, checkedIndexes, navigation}: Props) => {
  const {t} = useTranslation();
  const {steps, ingredients} = recipe;
  const isDone = pageIndex === steps.length;
  const timers = useTimers();
  const {data: note} = useGetNoteQuery(recipe.id);
  const ingredientLines = useIngredientLines(recipe, servings);
  const checklist = useChecklist(checkedIndexes);
  const mentionsByStep = useMemo(
    () =>
      findIngredientMentions(
        steps.map(({text}) => text),
        ingredients.map(({name}) => name),
      ),
    [steps, ingredients],
  );
  const title = isDone
    ? t('cook.doneTitle')
    : t('cook.stepTitle', {stepNumber: pageIndex + 1, stepCount: steps.length});
  useAnnouncement(title, {announcesOnMount: false});
  useScreenWakeLock();
  useStepSpeech(steps[pageIndex]);

  const showPage = (stepIndex: number) => navigation.setParams({stepIndex});
  const openNoteEditor = () => navigation.navigate('Note', {recipeId: recipe.id});

  const renderPage = (stepIndex: number) => {
    const step = steps[stepIndex];
    if (!step) {
      return <DonePage recipe={recipe} hasNote={Boolean(note)} onEditNote={openNoteEditor} />;
    }
    return (
      <>
        {note && stepIndex === 0 && <NotePanel text={note.text} onEdit={openNoteEditor} />}
        <StepPage
          recipeId={recipe.id}
          servings={servings}
          step={step}
          stepIndex={stepIndex}
          lines={ingredientLines}
          mentionsByStep={mentionsByStep}
          checklist={checklist}
        />
      </>
    );
  };

  return (
    <Screen
      title={title}
      onClose={navigation.goBack}
      actions={!isDone && <CookActions />}
      footer={
        <CookFooter pageIndex={pageIndex} isDone={isDone} onPageChange={showPage} onFinish={navigation.goBack} />
      }>
      <TimerStrip
        timers={timers}
        displayedRecipeId={recipe.id}
        onTimerPress={(timer) => navigation.dispatch(createTimerStepAction(timer))}
      />
      <StepProgress stepCount={steps.length} pageIndex={pageIndex} />
      <Pager pageCount={steps.length + 1} pageIndex={pageIndex} onPageChange={showPage} renderPage={renderPage} />
    </Screen>
  );
};
