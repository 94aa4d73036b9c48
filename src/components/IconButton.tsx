import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {MIN_TOUCH_SIZE} from '../styles/tokens';
import type {ColorRole} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface Props {
  icon: IconName;
  /** For screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorRole;
  disabled?: boolean;
  /** Makes the button a switch. */
  isChecked?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const IconButton = ({icon, label, onPress, color, disabled = false, isChecked, style}: Props) => (
  <Touchable
    role={isChecked === undefined ? 'button' : 'switch'}
    aria-label={label}
    aria-checked={isChecked}
    disabled={disabled}
    onPress={onPress}
    style={[styles.button, style]}>
    <Icon name={icon} color={disabled ? 'onSurfaceDisabled' : color} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
