import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {useAppTheme} from '../styles/theme';
import {MIN_TOUCH_SIZE, radii, spacing} from '../styles/tokens';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {LiveText} from './LiveText';
import {Touchable} from './Touchable';

interface Props {
  icon: IconName;
  message: string;
  action?: {label: string; onPress: () => void};
  style?: StyleProp<ViewStyle>;
}

/** A notice that stays for as long as its cause does. */
export const Banner = ({icon, message, action, style}: Props) => {
  const {colors} = useAppTheme();
  return (
    <View style={[styles.banner, {backgroundColor: colors.tertiaryContainer}, style]}>
      <View style={styles.messageRow}>
        <Icon name={icon} size={22} color="onTertiaryContainer" />
        <LiveText role="alert" color="onTertiaryContainer" style={styles.message}>
          {message}
        </LiveText>
      </View>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <AppText variant="labelLarge" color="onTertiaryContainer" style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {borderRadius: radii.card, paddingHorizontal: spacing.lg, paddingVertical: spacing.md},
  messageRow: {flexDirection: 'row', gap: spacing.md},
  message: {flex: 1},
  action: {
    alignSelf: 'flex-end',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    marginRight: -spacing.sm,
    marginBottom: -spacing.sm,
    borderRadius: radii.sheet,
  },
  actionLabel: {textDecorationLine: 'underline'},
});
