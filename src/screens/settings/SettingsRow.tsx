import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon, type IconName} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {spacing} from '../../styles/tokens';

interface Props {
  icon: IconName;
  label: string;
  value?: string;
  trailingIcon?: IconName;
  isDestructive?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export const SettingsRow = ({
  icon,
  label,
  value,
  trailingIcon = 'chevron-right',
  isDestructive = false,
  disabled,
  onPress,
}: Props) => {
  const color = isDestructive ? 'error' : 'onSurface';
  return (
    <Touchable
      aria-label={value ? `${label}, ${value}` : label}
      disabled={disabled}
      onPress={onPress}
      style={styles.row}>
      <Icon name={icon} color={color} />
      <View style={styles.texts}>
        <AppText variant="bodyLarge" color={color} style={styles.text}>
          {label}
        </AppText>
        {value && (
          <AppText color="onSurfaceVariant" style={styles.text}>
            {value}
          </AppText>
        )}
      </View>
      <Icon name={trailingIcon} size={22} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginLeft: spacing.lg,
    marginRight: spacing.xs,
  },
  text: {flexShrink: 1},
});
