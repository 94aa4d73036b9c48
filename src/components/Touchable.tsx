import {Platform, Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle} from 'react-native';
import {useAppTheme} from '../styles/theme';

// Android draws a ripple instead.
const DIMS_WHEN_PRESSED = Platform.OS !== 'android';

/**
 * A button, unless `role` says otherwise, whose ripple is clipped to its own corners. Paper's TouchableRipple
 * computes its colors again on each render, and a screen has dozens of these.
 */
export const Touchable = ({
  style,
  ...pressableProps
}: Omit<PressableProps, 'style'> & {style?: StyleProp<ViewStyle>}) => {
  const {colors} = useAppTheme();
  return (
    <Pressable
      role="button"
      android_ripple={{color: colors.ripple, foreground: true}}
      style={
        DIMS_WHEN_PRESSED ? ({pressed}) => [styles.clipped, style, pressed && styles.dimmed] : [styles.clipped, style]
      }
      {...pressableProps}
    />
  );
};

const styles = StyleSheet.create({
  clipped: {overflow: 'hidden'},
  dimmed: {opacity: 0.6},
});
