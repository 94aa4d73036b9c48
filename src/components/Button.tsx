import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {useAppTheme} from '../styles/theme';
import {MIN_TOUCH_SIZE, radii, spacing} from '../styles/tokens';
import {AppText, type ColorRole} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

type Variant = 'filled' | 'tonal' | 'outlined' | 'text' | 'destructive';

interface Props {
  label: string;
  onPress: () => void;
  variant?: Variant;
  icon?: IconName;
  trailingIcon?: IconName;
  disabled?: boolean;
  /** For screen readers, when `label` does not say what the button acts on. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const VARIANT_COLORS: Record<Variant, {container?: ColorRole; content: ColorRole}> = {
  filled: {container: 'primary', content: 'onPrimary'},
  tonal: {container: 'primaryContainer', content: 'onPrimaryContainer'},
  outlined: {content: 'primary'},
  text: {content: 'primary'},
  destructive: {content: 'error'},
};

/** Paper's own button is 40 dp high and truncates its label; this one is 48 dp and wraps at large text sizes. */
export const Button = ({
  label,
  onPress,
  variant = 'filled',
  icon,
  trailingIcon,
  disabled = false,
  accessibilityLabel,
  style,
}: Props) => {
  const {colors} = useAppTheme();
  const {container, content} = VARIANT_COLORS[variant];
  const contentColor = disabled ? 'onSurfaceDisabled' : content;
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled}
      aria-label={accessibilityLabel ?? label}
      style={[
        styles.button,
        container && {backgroundColor: colors[disabled ? 'surfaceDisabled' : container]},
        variant === 'outlined' && [styles.outlined, {borderColor: disabled ? colors.outlineVariant : colors.outline}],
        variant === 'destructive' && [styles.outlined, {borderColor: colors.error}],
        variant === 'text' && styles.text,
        style,
      ]}>
      {icon && <Icon name={icon} size={20} color={contentColor} />}
      <AppText variant="labelLarge" color={contentColor} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={20} color={contentColor} />}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet,
  },
  outlined: {borderWidth: 1},
  text: {paddingHorizontal: spacing.md},
  label: {flexShrink: 1, textAlign: 'center'},
});
