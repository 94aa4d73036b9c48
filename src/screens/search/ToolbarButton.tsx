import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon, type IconName} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {useAppTheme} from '../../styles/theme';
import {MIN_TOUCH_SIZE, radii, spacing} from '../../styles/tokens';

interface Props {
  icon: IconName;
  label: string;
  accessibilityLabel: string;
  badgeCount?: number;
  onPress: () => void;
}

/** Narrower than a text `Button`, so that two fit beside the result count. */
export const ToolbarButton = ({icon, label, accessibilityLabel, badgeCount = 0, onPress}: Props) => {
  const {colors} = useAppTheme();
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.button}>
      <Icon name={icon} size={18} color="primary" />
      <AppText variant="labelLarge" color="primary">
        {label}
      </AppText>
      {badgeCount > 0 && (
        <AppText variant="labelSmall" color="onPrimary" style={[styles.badge, {backgroundColor: colors.primary}]}>
          {badgeCount}
        </AppText>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
  },
  badge: {
    minWidth: 20,
    paddingHorizontal: spacing.xs,
    paddingVertical: 2,
    borderRadius: radii.control,
    overflow: 'hidden',
    textAlign: 'center',
  },
});
