import {StyleSheet} from 'react-native';
import {radii, spacing} from '../styles/tokens';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Sheet} from './Sheet';
import {Touchable} from './Touchable';

export interface MenuItem {
  label: string;
  icon: IconName;
  onPress: () => void;
  isDestructive?: boolean;
  /** Makes the item a radio button. */
  isChecked?: boolean;
}

interface SheetProps {
  isVisible: boolean;
  onClose: () => void;
  title: string;
}

/** A sheet of actions. Choosing one closes it. */
export const MenuSheet = ({items, ...sheetProps}: SheetProps & {items: MenuItem[]}) => (
  <Sheet {...sheetProps}>
    {items.map(({label, icon, onPress, isDestructive = false, isChecked}) => (
      <Touchable
        key={label}
        role={isChecked === undefined ? 'button' : 'radio'}
        aria-label={label}
        aria-checked={isChecked}
        // A second tap during the closing animation must not repeat the action.
        disabled={!sheetProps.isVisible}
        onPress={() => {
          sheetProps.onClose();
          onPress();
        }}
        style={styles.item}>
        <Icon name={icon} color={isDestructive ? 'error' : 'primary'} />
        <AppText variant="bodyLarge" color={isDestructive ? 'error' : 'onSurface'} style={styles.label}>
          {label}
        </AppText>
      </Touchable>
    ))}
  </Sheet>
);

interface ChoiceSheetProps<Value> extends SheetProps {
  choices: {value: Value; label: string}[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

/** A sheet of radio buttons. Choosing one closes it. */
export const ChoiceSheet = <Value,>({choices, selectedValue, onSelect, ...sheetProps}: ChoiceSheetProps<Value>) => (
  <MenuSheet
    {...sheetProps}
    items={choices.map(({value, label}) => ({
      label,
      icon: value === selectedValue ? 'radiobox-marked' : 'radiobox-blank',
      isChecked: value === selectedValue,
      onPress: () => onSelect(value),
    }))}
  />
);

const styles = StyleSheet.create({
  item: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    marginHorizontal: -spacing.md,
    padding: spacing.md,
    borderRadius: radii.thumbnail,
  },
  label: {flex: 1},
});
