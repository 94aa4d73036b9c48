import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AlertDialog} from '../../components/AlertDialog';
import {Button} from '../../components/Button';
import type {RecipeTimer} from '../../domain/timer/timer';
import {formatTimerStep} from '../../i18n/formatTimerStep';
import {useDeleteTimerMutation, useTimers, useUpdateTimerMutation} from '../../redux/endpoints/timerEndpoints';

/** Shows the first done timer over whatever screen is open, until it is dismissed or extended. */
export const TimerAlert = ({onOpenStep}: {onOpenStep: (timer: RecipeTimer) => void}) => {
  const {t} = useTranslation();
  const [deleteTimer] = useDeleteTimerMutation();
  const [updateTimer] = useUpdateTimerMutation();
  // On a full disk the deletion fails, and the alert must not then block the whole app.
  const [undeletableIds, setUndeletableIds] = useState<string[]>([]);
  const timer = useTimers().find(({id, state}) => state === 'done' && !undeletableIds.includes(id));
  if (!timer) {
    return null;
  }

  const dismissTimer = () =>
    void deleteTimer(timer.id)
      .unwrap()
      .catch(() => setUndeletableIds((ids) => [...ids, timer.id]));
  return (
    <AlertDialog
      key={timer.id}
      icon="bell-ring-outline"
      title={t('timer.doneTitle')}
      message={formatTimerStep(timer)}
      onDismiss={dismissTimer}>
      <Button label={t('timer.dismiss')} onPress={dismissTimer} />
      <Button
        variant="tonal"
        label={t('timer.addMinuteLabel')}
        onPress={() => void updateTimer({timerId: timer.id, command: 'addMinute'})}
      />
      <Button
        variant="text"
        label={t('timer.openStep')}
        onPress={() => {
          dismissTimer();
          onOpenStep(timer);
        }}
      />
    </AlertDialog>
  );
};
