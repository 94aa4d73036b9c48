import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {formatDuration} from '../../domain/recipe/formatDuration';
import type {Step} from '../../domain/recipe/recipe';
import {
  useGetNotificationPermissionQuery,
  useStartTimerMutation,
  useTimers,
} from '../../redux/endpoints/timerEndpoints';
import {useAppDispatch} from '../../redux/hooks/storeHooks';
import {openSystemSettings} from '../../redux/thunks/deviceThunks';
import {TimerCard} from './TimerCard';

interface Props {
  recipeId: string;
  servings: number;
  step: Step;
  stepIndex: number;
}

/** The step's timer or the button that starts it. The first step also shows timers whose own step was removed. */
export const StepTimers = ({recipeId, servings, step: {id: stepId, timerMin}, stepIndex}: Props) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [startTimer] = useStartTimerMutation();
  const {data: permission} = useGetNotificationPermissionQuery();
  const timers = useTimers().filter((timer) => timer.recipeId === recipeId && timer.stepIndex === stepIndex);
  const isStarted = timers.some((timer) => timer.stepId === stepId);
  return (
    <>
      {timerMin !== null && !isStarted && (
        <Button
          variant="outlined"
          icon="timer-outline"
          label={t('timer.start', {duration: formatDuration(timerMin)})}
          onPress={() => void startTimer({recipeId, stepId, servings, timerMin})}
          style={styles.startButton}
        />
      )}
      {timers.map((timer) => (
        <TimerCard key={timer.id} timer={timer} />
      ))}
      {timers.length > 0 && permission === 'denied' && (
        <Banner
          icon="bell-off-outline"
          message={t('timer.permissionRefused')}
          action={{label: t('common.openSystemSettings'), onPress: () => void dispatch(openSystemSettings())}}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  startButton: {minHeight: 56},
});
