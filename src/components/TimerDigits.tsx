import {useEffect, useState, type ComponentProps} from 'react';
import {StyleSheet} from 'react-native';
import {formatCountdown, getRemainingSeconds, type ActiveTimer} from '../domain/timer/timer';
import {AppText} from './AppText';

interface Props extends Omit<ComponentProps<typeof AppText>, 'children'> {
  timer: ActiveTimer;
}

const Countdown = ({timer, style, ...textProps}: Props) => {
  const [now, setNow] = useState(Date.now);
  const {state, endsAt} = timer;
  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout>;
    // Wakes when the displayed second changes, so the digits neither drift nor skip.
    const scheduleTick = () => {
      const remainingMs = Math.max(0, Date.parse(endsAt) - Date.now());
      timeout = setTimeout(
        () => {
          setNow(Date.now());
          scheduleTick();
        },
        remainingMs % 1000 || 1000,
      );
    };
    if (state === 'running') {
      scheduleTick();
    }
    return () => clearTimeout(timeout);
  }, [state, endsAt]);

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
