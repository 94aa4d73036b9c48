import {useEffect, useState} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {Portal} from 'react-native-paper';
import Animated, {FadeInDown} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '../../components/AppText';
import {LiveText} from '../../components/LiveText';
import {TIMER_STRIP_HEIGHT} from '../../components/TimerStrip';
import {Touchable} from '../../components/Touchable';
import {useTimers} from '../../redux/endpoints/timerEndpoints';
import {useAppDispatch, useAppSelector} from '../../redux/hooks/storeHooks';
import {snackbarDismissed, type SnackbarMessage} from '../../redux/slices/snackbarSlice';
import {useAppTheme} from '../../styles/theme';
import {MIN_TOUCH_SIZE, MOTION_DURATION_MS, radii, spacing} from '../../styles/tokens';

const DISPLAY_DURATION_MS = 6000;
// The action is last in the focus order.
const SCREEN_READER_DURATION_MS = 20_000;
// Clears the tab bar and the pinned footers.
const BOTTOM_OFFSET = 88;

const Snackbar = ({message, action}: SnackbarMessage) => {
  const dispatch = useAppDispatch();
  const {colors} = useAppTheme();
  const insets = useSafeAreaInsets();
  const stripHeight = useTimers().length > 0 ? TIMER_STRIP_HEIGHT : 0;
  const keyboardHeight = useKeyboardState(({isVisible, height}) => (isVisible ? height : 0));
  const [isScreenReaderEnabled, setIsScreenReaderEnabled] = useState(false);
  const durationMs = action && isScreenReaderEnabled ? SCREEN_READER_DURATION_MS : DISPLAY_DURATION_MS;

  useEffect(() => void AccessibilityInfo.isScreenReaderEnabled().then(setIsScreenReaderEnabled), []);
  useEffect(() => {
    const timeout = setTimeout(() => dispatch(snackbarDismissed()), durationMs);
    return () => clearTimeout(timeout);
  }, [dispatch, durationMs]);

  return (
    <Portal>
      <Animated.View
        entering={FadeInDown.duration(MOTION_DURATION_MS)}
        style={[styles.frame, {bottom: BOTTOM_OFFSET + stripHeight + Math.max(insets.bottom, keyboardHeight)}]}>
        <View style={[styles.snackbar, {backgroundColor: colors.inverseSurface}]}>
          <LiveText role="alert" numberOfLines={5} color="inverseOnSurface" style={styles.message}>
            {message}
          </LiveText>
          {action && (
            <Touchable
              onPress={() => {
                dispatch(snackbarDismissed());
                action.onPress();
              }}
              style={styles.action}>
              <AppText variant="labelLarge" color="inversePrimary">
                {action.label}
              </AppText>
            </Touchable>
          )}
        </View>
      </Animated.View>
    </Portal>
  );
};

/** Paper's own snackbar has a 40 dp action, and is announced on Android only. */
export const SnackbarHost = () => {
  const snackbar = useAppSelector((state) => state.snackbar.current);
  return snackbar && <Snackbar key={snackbar.id} {...snackbar} />;
};

const styles = StyleSheet.create({
  frame: {position: 'absolute', left: spacing.lg, right: spacing.lg},
  snackbar: {flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs, borderRadius: radii.thumbnail},
  message: {flex: 1, paddingVertical: 14, paddingLeft: spacing.lg, paddingRight: spacing.md},
  action: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '45%',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.thumbnail,
  },
});
