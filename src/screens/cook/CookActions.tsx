import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppBarAction} from '../../components/AppBar';
import {ChoiceSheet} from '../../components/MenuSheet';
import {COOK_TEXT_SIZES} from '../../domain/settings/settings';
import {useAppDispatch, useSetting} from '../../redux/hooks/storeHooks';
import {settingsChanged} from '../../redux/slices/settingsSlice';

/** The app bar's text size and read-aloud controls. Both are remembered. */
export const CookActions = () => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const isReadAloudEnabled = useSetting('isReadAloudEnabled');
  const textSize = useSetting('cookTextSize');
  const [isSizeSheetVisible, setIsSizeSheetVisible] = useState(false);
  return (
    <>
      <AppBarAction icon="format-size" label={t('cook.textSize')} onPress={() => setIsSizeSheetVisible(true)} />
      <AppBarAction
        icon={isReadAloudEnabled ? 'volume-high' : 'volume-off'}
        label={t('cook.readAloud')}
        isChecked={isReadAloudEnabled}
        onPress={() => dispatch(settingsChanged({isReadAloudEnabled: !isReadAloudEnabled}))}
      />
      <ChoiceSheet
        title={t('cook.textSize')}
        isVisible={isSizeSheetVisible}
        onClose={() => setIsSizeSheetVisible(false)}
        choices={COOK_TEXT_SIZES.map((size) => ({value: size, label: t(`cook.textSizes.${size}`)}))}
        selectedValue={textSize}
        onSelect={(cookTextSize) => dispatch(settingsChanged({cookTextSize}))}
      />
    </>
  );
};
