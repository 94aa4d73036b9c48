import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {LiveText} from '../../components/LiveText';
import {TimerDigits} from '../../components/TimerDigits';
import {formatClockTime, type RecipeTimer, type TimerCommand} from '../../domain/timer/timer';
import {useLanguage} from '../../i18n/i18n';
import {useDeleteTimerMutation, useUpdateTimerMutation} from '../../redux/endpoints/timerEndpoints';
import {useAppTheme} from '../../styles/theme';
import {MAX_BAR_FONT_SCALE, spacing} from '../../styles/tokens';

export const TimerCard = ({timer}: {timer: RecipeTimer}) => {
  const {t} = useTranslation();
  const language = useLanguage();
  const {colors} = useAppTheme();
  const [updateTimer] = useUpdateTimerMutation();
  const [deleteTimer] = useDeleteTimerMutation();
  const sendCommand = (command: TimerCommand) => void updateTimer({timerId: timer.id, command});
  const toggleCommand = timer.state === 'paused' ? 'resume' : 'pause';

  return (
    <Card style={[styles.card, {borderColor: colors.primary}]}>
      <View style={styles.clock}>
        <TimerDigits timer={timer} role="timer" variant="displayMedium" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} />
        <LiveText variant="bodySmall" color="onSurfaceVariant">
          {t(`timer.status.${timer.state}`, {time: formatClockTime(new Date(timer.endsAt), language)})}
        </LiveText>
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
  clock: {flexGrow: 100, paddingLeft: spacing.xs},
  controls: {flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  addMinuteButton: {flexGrow: 1, paddingHorizontal: spacing.md},
  cancelButton: {borderWidth: 1},
});
