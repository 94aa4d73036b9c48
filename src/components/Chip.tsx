import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAppTheme} from '../styles/theme';
import {MIN_TOUCH_SIZE, radii, spacing} from '../styles/tokens';
import {AppText, type ColorRole} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  /** `radio` for one choice among several, `checkbox` for any number, `button` for an action. */
  role: 'radio' | 'checkbox' | 'button';
  isSelected?: boolean;
  disabled?: boolean;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
}

const getContentColor = (isSelected: boolean, disabled: boolean): ColorRole => {
  if (disabled) {
    return 'onSurfaceDisabled';
  }
  return isSelected ? 'onPrimaryContainer' : 'onSurfaceVariant';
};

/** The visible chip is 40 dp high inside a 48 dp touch target, which also spaces wrapped rows. */
export const Chip = ({
  label,
  onPress,
  role,
  isSelected = false,
  disabled = false,
  trailingIcon,
  accessibilityLabel,
}: Props) => {
  const {colors} = useAppTheme();
  const contentColor = getContentColor(isSelected, disabled);
  const isToggle = role !== 'button';
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel ?? label}
      aria-checked={isToggle ? isSelected : undefined}
      disabled={disabled}
      onPress={onPress}
      style={styles.target}>
      <View
        style={[
          styles.chip,
          isSelected
            ? {backgroundColor: colors.primaryContainer, borderColor: colors.primaryContainer}
            : {borderColor: disabled ? colors.outlineVariant : colors.outline},
        ]}>
        {isToggle && isSelected && <Icon name="check" size={18} color={contentColor} />}
        <AppText variant="labelLarge" color={contentColor} style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={18} color={contentColor} />}
      </View>
    </Touchable>
  );
};

/** Lays chips out in wrapping rows. */
export const ChipGroup = ({children}: {children: ReactNode}) => <View style={styles.group}>{children}</View>;

const styles = StyleSheet.create({
  target: {maxWidth: '100%', paddingVertical: spacing.xs, borderRadius: radii.control},
  chip: {
    minHeight: MIN_TOUCH_SIZE - 2 * spacing.xs,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  label: {flexShrink: 1},
  group: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
});
