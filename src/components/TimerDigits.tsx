import {useEffect, useState, type ComponentProps} from 'react';
import {StyleSheet} from 'react-native';
import {formatCountdown, getRemainingSeconds, type ActiveTimer} from '../domain/timer/timer';
import {AppText} from './AppText';

interface Props extends Omit<ComponentProps<typeof AppText>, 'children'> {
  timer: ActiveTimer;
}

const Countdown = ({timer, style, ...textProps}: Props) => {
  const [now, setNow] = useState(Date.now);
  const remainingMs = Date.parse(timer.endsAt) - now;
  const isTicking = timer.state === 'running' && remainingMs > 0;
  useEffect(() => {
    if (!isTicking) {
      return;
    }
    // Wakes when the displayed second changes, so the digits neither drift nor skip.
    const timeout = setTimeout(() => setNow(Date.now()), remainingMs % 1000 || 1000);
    return () => clearTimeout(timeout);
  }, [isTicking, remainingMs]);

  return (
    <AppText {...textProps} style={[styles.digits, style]}>
      {formatCountdown(getRemainingSeconds(timer, now))}
    </AppText>
  );
};

/** The only component that renders on a tick. The key makes it read the clock again when the timer changes. */
export const TimerDigits = (props: Props) => <Countdown key={`${props.timer.state}${props.timer.endsAt}`} {...props} />;

const styles = StyleSheet.create({
  digits: {fontVariant: ['tabular-nums']},
});
