import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {TimerDigits} from '../../components/TimerDigits';
import type {RecipeTimer, TimerCommand} from '../../domain/timer/timer';
import {useDeleteTimerMutation, useUpdateTimerMutation} from '../../redux/endpoints/timerEndpoints';
import {useAppTheme} from '../../styles/theme';
import {MAX_BAR_FONT_SCALE, spacing} from '../../styles/tokens';

export const TimerCard = ({timer}: {timer: RecipeTimer}) => {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const [updateTimer] = useUpdateTimerMutation();
  const [deleteTimer] = useDeleteTimerMutation();
  const sendCommand = (command: TimerCommand) => void updateTimer({timerId: timer.id, command});
  const toggleCommand = timer.state === 'paused' ? 'resume' : 'pause';
  const endDate = new Date(timer.endsAt);

  return (
    <Card style={[styles.card, {borderColor: colors.primary}]}>
      <View style={styles.clock}>
        <TimerDigits timer={timer} role="timer" variant="displayMedium" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} />
        <AppText variant="bodySmall" color="onSurfaceVariant" aria-live="polite">
          {t(`timer.status.${timer.state}`, {
            hours: endDate.getHours(),
            minutes: String(endDate.getMinutes()).padStart(2, '0'),
          })}
        </AppText>
      </View>
      <View style={styles.controls}>
        <Button
          variant="tonal"
          label={t('timer.addMinute')}
          accessibilityLabel={t('timer.addMinuteLabel')}
          onPress={() => sendCommand('addMinute')}
          style={styles.addMinuteButton}
        />
        {timer.state !== 'done' && (
          <IconButton
            icon={toggleCommand === 'resume' ? 'play' : 'pause'}
            color="onPrimary"
            label={t(`timer.${toggleCommand}`)}
            onPress={() => sendCommand(toggleCommand)}
            style={{backgroundColor: colors.primary}}
          />
        )}
        <IconButton
          icon="close"
          color="onSurface"
          label={t('timer.cancel')}
          onPress={() => void deleteTimer(timer.id)}
          style={[styles.cancelButton, {borderColor: colors.outline}]}
        />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: 2,
  },
  clock: {flexGrow: 1, paddingLeft: spacing.xs},
  controls: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  addMinuteButton: {paddingHorizontal: spacing.md},
  cancelButton: {borderWidth: 1},
});
