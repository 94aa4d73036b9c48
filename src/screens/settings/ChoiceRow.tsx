import {useState} from 'react';
import type {IconName} from '../../components/Icon';
import {ChoiceSheet} from '../../components/MenuSheet';
import type {Settings} from '../../domain/settings/settings';
import {useAppDispatch, useSetting} from '../../redux/hooks/storeHooks';
import {settingsChanged} from '../../redux/slices/settingsSlice';
import {SettingsRow} from './SettingsRow';

interface Props<Key extends keyof Settings> {
  settingKey: Key;
  icon: IconName;
  label: string;
  values: readonly Settings[Key][];
  formatValue: (value: Settings[Key]) => string;
}

/** A row that shows one setting, and changes it in a sheet. */
export const ChoiceRow = <Key extends keyof Settings>({settingKey, icon, label, values, formatValue}: Props<Key>) => {
  const dispatch = useAppDispatch();
  const selectedValue = useSetting(settingKey);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <SettingsRow
        icon={icon}
        label={label}
        value={formatValue(selectedValue)}
        onPress={() => setIsSheetVisible(true)}
      />
      <ChoiceSheet
        title={label}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        choices={values.map((value) => ({value, label: formatValue(value)}))}
        selectedValue={selectedValue}
        onSelect={(value) => dispatch(settingsChanged({[settingKey]: value}))}
      />
    </>
  );
};
